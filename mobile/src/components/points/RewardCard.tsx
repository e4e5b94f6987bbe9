import type { Reward } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { RewardArt } from './RewardArt';
import { useRedemptionBlocker } from './useRedemptionBlocker';

interface RewardCardProps {
  reward: Reward;
  balance?: number;
}

export function RewardCard({ reward, balance }: RewardCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const blocker = useRedemptionBlocker(reward, balance);
  const isRedeemable = balance !== undefined && blocker === undefined;
  return (
    <Card
      variant="secondary"
      onPress={() => router.push(`/rewards/${reward.id}`)}
      style={styles.card}
    >
      <RewardArt reward={reward} height={104} />
      <Column gap="xs" justify="space-between" style={styles.details}>
        <Column gap="none">
          <Text variant="caption" color="muted">
            {t(`labels.rewardKind.${reward.kind}`)}
          </Text>
          <Text variant="label">{reward.name[language]}</Text>
        </Column>
        <Column gap="none">
          <Text variant="button" color="warning">
            {t('points.amount', { count: reward.cost })}
          </Text>
          <Text variant="caption" color={isRedeemable ? 'success' : 'muted'}>
            {isRedeemable ? t('points.rewards.redeemable') : blocker}
          </Text>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs },
  details: { flexGrow: 1, padding: spacing.sm },
});
