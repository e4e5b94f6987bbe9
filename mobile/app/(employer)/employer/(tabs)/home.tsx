import { useMyCompany } from '@spotlit/common/queries/accounts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewReports } from '@/components/applications/NewReports';
import { SuspendedCompany } from '@/components/company/SuspendedCompany';
import { InboxButton } from '@/components/notifications/InboxButton';
import { OpenPositions } from '@/components/openings/OpenPositions';
import { QuickActions } from '@/components/openings/QuickActions';
import { Recommendations } from '@/components/pool/Recommendations';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function EmployerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { displayName } = useCurrentUser();
  const { data: company } = useMyCompany();
  return (
    <Screen
      glow
      header={
        <TabHeader
          title={t('openings.home.greeting', { name: displayName })}
          subtitle={company?.name}
          actions={<InboxButton />}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {company?.suspendedAt ? (
        <SuspendedCompany name={company.name} />
      ) : (
        <>
          <QuickActions />
          <OpenPositions />
          <NewReports />
          <Recommendations />
        </>
      )}
    </Screen>
  );
}
