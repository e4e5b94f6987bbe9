import { usePoints, useReward } from '@spotlit/common/queries/points';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RedeemButton } from '@/components/points/RedeemButton';
import { RewardArt } from '@/components/points/RewardArt';
import { Column, Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

export default function RewardScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const rewardQuery = useReward(useLocalSearchParams<{ id: string }>().id);
  const pointsQuery = usePoints();

  return (
    <Screen
      header={<Header title={t('points.rewards.title')} />}
      onRefresh={() => Promise.all([rewardQuery.refetch(), pointsQuery.refetch()])}
      footer={
        rewardQuery.data &&
        pointsQuery.data && (
          <RedeemButton reward={rewardQuery.data} balance={pointsQuery.data.balance} />
        )
      }
    >
      <QueryState query={rewardQuery}>
        {(reward) => (
          <>
            <RewardArt reward={reward} height={190} />
            <Column>
              <Text variant="title" role="heading">
                {reward.name[language]}
              </Text>
              <Row gap="sm" wrap>
                <StatusChip
                  icon="star"
                  tone="warning"
                  label={t('points.amount', { count: reward.cost })}
                />
                <StatusChip
                  tone="neutral"
                  label={t('points.rewards.remaining', { count: reward.stock })}
                />
              </Row>
              <Text color="secondary">{reward.description[language]}</Text>
            </Column>
            <QueryState compact query={pointsQuery}>
              {({ balance }) => (
                <Column gap="sm">
                  <Text variant="label">{t('points.rewards.youHave', { count: balance })}</Text>
                  <ProgressBar
                    tone="warning"
                    label={t('points.balance')}
                    progress={Math.min(1, balance / reward.cost)}
                  />
                </Column>
              )}
            </QueryState>
            <Notice message={t(`points.rewards.${reward.kind}`)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
