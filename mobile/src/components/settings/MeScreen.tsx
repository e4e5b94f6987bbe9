import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationRow } from '@/components/navigation/DestinationRow';
import { DestinationTiles } from '@/components/navigation/DestinationTiles';
import { PointsRow } from '@/components/points/PointsRow';
import { usePendingConsents } from '@/components/services/usePendingConsents';
import { TabHeader } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

import { ProfileCard } from './ProfileCard';

function CandidateLinks() {
  const { t } = useTranslation();
  const pendingConsents = usePendingConsents();
  return (
    <>
      <DestinationTiles names={['resume', 'myApplications', 'progress']} />
      <RowGroup>
        <DestinationRow name="pool" subtitle={t('pool.intro.title')} />
        <DestinationRow name="receivedConsents" badgeCount={pendingConsents.length} />
        <DestinationRow name="myCourses" />
        <PointsRow />
      </RowGroup>
    </>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <Screen header={<TabHeader title={t('common.tabs.me')} subtitle={t(`labels.role.${role}`)} />}>
      <ProfileCard />
      {role === 'candidate' && <CandidateLinks />}
      <RowGroup>
        <DestinationRow name="settings" subtitle={t('settings.summary')} />
      </RowGroup>
    </Screen>
  );
}
