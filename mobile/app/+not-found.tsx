import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
