import type { Order } from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useRepeatOrder } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';

function openCheckForm(candidateId: string): void {
  router.replace(`/services/background-check?candidateId=${candidateId}`);
}

export function OrderAgainButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const repeatOrder = useRepeatOrder();
  const { details } = order;

  async function orderAgain(): Promise<void> {
    try {
      const { id } = await repeatOrder.mutateAsync({ path: { orderId: order.id } });
      router.replace(`/orders/${id}/payment`);
    } catch (error) {
      if (details.type !== 'background_check' || !isApiError(error, 'consent_required'))
        throw error;
      showToast(getErrorMessage(error));
      openCheckForm(details.candidateId);
    }
  }

  if (details.type === 'background_check' && order.candidateName === null) return null;
  if (details.type === 'background_check' && order.isConsentRevoked) {
    return (
      <Button
        variant="secondary"
        title={t('services.sent.askAgain')}
        onPress={() => openCheckForm(details.candidateId)}
      />
    );
  }
  return <Button title={t('orders.orderAgain')} disabled={!isOnline} onPress={orderAgain} />;
}
