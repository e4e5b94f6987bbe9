import { useUnreadMessageCount } from '@spotlit/common/queries/chat';
import { useUpcomingInvites } from '@spotlit/common/queries/invitations';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseCarousel } from '@/components/courses/CourseCarousel';
import { HomeHeader } from '@/components/home/HomeHeader';
import { NextActionCard } from '@/components/home/NextActionCard';
import { PendingConsents } from '@/components/home/PendingConsents';
import { RecentReports } from '@/components/home/RecentReports';
import { UpcomingInvites } from '@/components/invitations/UpcomingInvites';
import { DestinationTiles } from '@/components/navigation/DestinationTiles';
import { CheckInRow } from '@/components/points/CheckInRow';
import { PointsChip } from '@/components/points/PointsChip';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  const queryClient = useQueryClient();
  const hasInvites = !!useUpcomingInvites().data?.pages[0]?.items.length;
  return (
    <Screen
      glow
      header={<HomeHeader eyebrow={t('home.greeting')} actions={<PointsChip />} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <NextActionCard />
      <PendingConsents />
      <DestinationTiles
        names={['positions', 'reports', 'courses', 'resume', 'chat', 'invite']}
        badgeCounts={{ chat: unreadMessageCount }}
      />
      {hasInvites && <UpcomingInvites />}
      <CheckInRow />
      <RecentReports />
      <CourseCarousel />
    </Screen>
  );
}
