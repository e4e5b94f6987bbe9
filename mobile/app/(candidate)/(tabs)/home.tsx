import { useUpcomingInvites } from '@spotlit/common/queries/invitations';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CourseCarousel } from '@/components/courses/CourseCarousel';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { NextActionCard } from '@/components/home/NextActionCard';
import { RecentReports } from '@/components/home/RecentReports';
import { UpcomingInvites } from '@/components/invitations/UpcomingInvites';
import { CheckInCard } from '@/components/points/CheckInCard';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const hasInvites = !!useUpcomingInvites().data?.pages[0]?.items.length;
  return (
    <Screen
      glow
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <NextActionCard />
      <HomeTiles />
      {hasInvites && <UpcomingInvites />}
      <CheckInCard />
      <RecentReports />
      <CourseCarousel />
    </Screen>
  );
}
