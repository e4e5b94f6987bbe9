import type { Company } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationRow } from '@/components/navigation/DestinationRow';
import { DestinationTiles } from '@/components/navigation/DestinationTiles';
import { PointsRow } from '@/components/points/PointsRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentUser } from '@/stores/session';

import { useAdminTasks } from './useAdminTasks';

export function CompanyLinks({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isAdmin = useCurrentUser().role === 'employer_admin';
  const { joinRequestCount, unpaidOrderCount } = useAdminTasks();
  return (
    <>
      <DestinationTiles
        names={['openings', 'team', 'orders']}
        badgeCounts={{ team: joinRequestCount, orders: unpaidOrderCount }}
      />
      <Section title={t('company.groups.hiring')}>
        <RowGroup>
          <DestinationRow name="savedCandidates" />
          <DestinationRow name="quota" value={formatNumber(company.downloadQuota)} />
          <DestinationRow name="services" />
          {isAdmin && <DestinationRow name="integration" />}
        </RowGroup>
      </Section>
      <Section title={t('company.groups.personal')}>
        <RowGroup>
          <DestinationRow name="employerCourses" />
          <PointsRow />
          <DestinationRow name="settings" />
        </RowGroup>
      </Section>
    </>
  );
}
