import type { DeliveryAddress, Reward } from '@spotlit/common/api';
import { useRedeemReward } from '@spotlit/common/queries/points';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useLanguage } from '@/i18n/language';

import { AddressSheet } from './AddressSheet';
import { useRedemptionBlocker } from './useRedemptionBlocker';

export function RedeemButton({
  reward,
  balance,
}: {
  reward: Reward;
  balance: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  const { haptics } = useDeviceAdapters();
  const redeemReward = useRedeemReward();
  const blocker = useRedemptionBlocker(reward, balance);
  // A retry after a lost response reuses the id, so it spends the points once.
  const [redemptionId] = useState(randomUUID);
  const [isAddressOpen, setIsAddressOpen] = useState(false);

  async function confirmAndRedeem(deliveryAddress?: DeliveryAddress): Promise<void> {
    const isConfirmed = await confirm({
      title: t('points.rewards.confirmTitle', { name: reward.name[language] }),
      message: t('points.rewards.confirmMessage', {
        cost: reward.cost,
        remaining: balance - reward.cost,
      }),
      confirmLabel: t('points.rewards.redeem'),
    });
    if (!isConfirmed) return;
    await redeemReward.mutateAsync({
      path: { rewardId: reward.id },
      body: { id: redemptionId, expectedCost: reward.cost, deliveryAddress },
    });
    setIsAddressOpen(false);
    haptics.play('success');
    showToast(t('points.rewards.success'), { tone: 'success' });
    router.replace('/redemptions');
  }

  return (
    <>
      {blocker && (
        <Text variant="label" color="warning" align="center">
          {blocker}
        </Text>
      )}
      <Button
        title={t('points.rewards.redeem')}
        disabled={blocker !== undefined}
        onPress={() => (reward.kind === 'gift' ? setIsAddressOpen(true) : confirmAndRedeem())}
      />
      <AddressSheet
        visible={isAddressOpen}
        onClose={() => setIsAddressOpen(false)}
        onSubmit={confirmAndRedeem}
      />
    </>
  );
}
