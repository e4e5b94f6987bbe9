import { useMyCompany } from '@spotlit/common/queries/accounts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SuspendedCompany } from '@/components/company/SuspendedCompany';
import { HiringHero } from '@/components/home/HiringHero';
import { HomeHeader } from '@/components/home/HomeHeader';
import { DestinationTiles } from '@/components/navigation/DestinationTiles';
import { OpenPositions } from '@/components/openings/OpenPositions';
import { Recommendations } from '@/components/pool/Recommendations';
import { Screen } from '@/components/ui/Screen';

export default function EmployerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: company } = useMyCompany();
  return (
    <Screen
      glow
      header={<HomeHeader eyebrow={company?.name ?? t('home.greeting')} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {company?.suspendedAt ? (
        <SuspendedCompany name={company.name} />
      ) : (
        <>
          <HiringHero />
          <DestinationTiles names={['sharedReports', 'services', 'askExpert']} />
          <OpenPositions />
          <Recommendations />
        </>
      )}
    </Screen>
  );
}
