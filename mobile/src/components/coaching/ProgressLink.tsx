import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function ProgressLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="trending-up"
      tone="success"
      title={t('coaching.progress.title')}
      subtitle={t('coaching.progress.hint')}
      onPress={() => router.push('/progress')}
    />
  );
}
