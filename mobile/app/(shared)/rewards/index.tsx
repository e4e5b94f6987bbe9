import { usePoints, useRewards } from '@spotlit/common/queries/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RewardCard } from '@/components/points/RewardCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const balance = usePoints().data?.balance;
  const subtitle =
    balance === undefined ? undefined : t('points.rewards.youHave', { count: balance });
  return (
    <Screen
      scroll={false}
      header={<Header title={t('points.rewards.title')} subtitle={subtitle} />}
    >
      <PagedList
        grid
        query={useRewards()}
        extraData={balance}
        keyExtractor={({ id }) => id}
        renderItem={(reward) => <RewardCard reward={reward} balance={balance} />}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('points.rewards.emptyTitle')}
            message={t('points.rewards.emptyMessage')}
            action={{ label: t('points.earn.title'), onPress: () => router.dismissTo('/points') }}
          />
        }
      />
    </Screen>
  );
}
