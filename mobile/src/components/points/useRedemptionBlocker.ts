import type { Reward } from '@spotlit/common/api';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

/** Returns why the reward cannot be redeemed, or undefined if it can. */
export function useRedemptionBlocker(
  reward: Reward,
  balance: number | undefined,
): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (reward.stock === 0) return t('points.rewards.outOfStock');
  if (reward.availableAt)
    return t('points.rewards.availableAt', { date: formatDate(reward.availableAt) });
  if (balance === undefined || balance >= reward.cost) return undefined;
  return t('points.rewards.missing', { count: reward.cost - balance });
}
