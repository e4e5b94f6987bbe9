import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { NextActionCard } from '@/components/home/NextActionCard';
import { RecentReports } from '@/components/home/RecentReports';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  return (
    <Screen
      glow
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <NextActionCard />
      <HomeTiles />
      <RecentReports />
    </Screen>
  );
}
