import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function AskExpertButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="create-outline"
      variant="brand"
      label={t('chat.askExpert')}
      onPress={() => router.push('/threads/new')}
    />
  );
}
