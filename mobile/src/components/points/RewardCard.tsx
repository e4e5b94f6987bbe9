import type { Reward } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { RewardArt } from './RewardArt';
import { useRedemptionBlocker } from './useRedemptionBlocker';

export function RewardCard({
  reward,
  balance,
}: {
  reward: Reward;
  balance?: number;
}): ReactElement {
  const { t } = useTranslation();
  const blocker = useRedemptionBlocker(reward, balance);
  return (
    <Card variant="secondary" onPress={() => router.push(`/rewards/${reward.id}`)}>
      <Row gap="lg">
        <RewardArt reward={reward} width={72} height={72} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{reward.name[useLanguage()]}</Text>
          <Text variant="label" color="warning">
            {t('points.amount', { count: reward.cost })}
          </Text>
          <Text variant="caption" color="muted">
            {[t(`labels.rewardKind.${reward.kind}`), blocker].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
