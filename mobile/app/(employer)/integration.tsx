import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IntegrationView } from '@/components/integration/IntegrationView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/navigation/goBack';
import { useCurrentUser } from '@/stores/session';

export default function IntegrationScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'employer_admin';

  return (
    <Screen
      scroll={!isAdmin}
      header={<Header title={t('integration.title')} subtitle={t('integration.subtitle')} />}
    >
      {isAdmin ? (
        <IntegrationView />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('integration.adminOnlyTitle')}
          message={t('integration.adminOnlyMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
