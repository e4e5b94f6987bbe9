import { usePoints, useRewards } from '@spotlit/common/queries/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

/** Progress to the first reward that costs more than `balance`. The list is sorted by cost. */
function NextReward({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const rewards = useRewards().data?.pages[0]?.items;
  const reward = rewards?.find(({ cost, stock }) => cost > balance && stock > 0);
  if (!reward) return null;

  const name = reward.name[language];
  return (
    <Column gap="sm">
      <ProgressBar tone="warning" label={name} progress={balance / reward.cost} />
      <Text variant="small" color="secondary">
        {t('points.nextReward', { count: reward.cost - balance, name })}
      </Text>
    </Column>
  );
}

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <QueryState compact query={usePoints()} skeleton={<Skeleton height={220} />}>
      {({ balance }) => (
        <Card variant="hero">
          <Row>
            <Column fill gap="none">
              <Text variant="label" color="brand">
                {t('points.balance')}
              </Text>
              <Text variant="display" tabular>
                {formatNumber(balance)}
              </Text>
            </Column>
            <IconCircle name="star" tone="warning" size={56} />
          </Row>
          <NextReward balance={balance} />
          <Button
            icon="gift-outline"
            title={t('points.rewards.title')}
            onPress={() => router.push('/rewards')}
          />
        </Card>
      )}
    </QueryState>
  );
}
