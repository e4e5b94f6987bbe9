import type { ConsentRequest, PriceList } from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import { computeCheckTotalFen } from '@spotlit/common/orders';
import { usePlaceBackgroundCheck } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutFooter } from '@/components/orders/CheckoutFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/getErrorMessage';

export function SentConsentActions({
  request,
  prices,
}: {
  request: ConsentRequest;
  prices: PriceList;
}): ReactNode {
  const { t } = useTranslation();
  const placeOrder = usePlaceBackgroundCheck();
  const { orderId, candidateId, positionId, checkTypes, status } = request;
  const amountFen = computeCheckTotalFen(prices, checkTypes);

  async function submitOrder(): Promise<void> {
    try {
      await placeOrder.mutateAsync({
        body: { orderId, candidateId, positionId, checkTypes, amountFen },
      });
      router.replace(`/orders/${orderId}/payment`);
    } catch (error) {
      // A missing consent is explained above the button.
      if (!isApiError(error, 'consent_required')) throw error;
    }
  }

  if (request.isOrdered) {
    return (
      <Button
        title={t('services.sent.viewOrder')}
        onPress={() => router.push(`/orders/${orderId}`)}
      />
    );
  }
  if (status === 'pending' || status === 'granted') {
    return (
      <>
        {status === 'pending' && isApiError(placeOrder.error, 'consent_required') && (
          <Notice tone="danger" message={getErrorMessage(placeOrder.error)} />
        )}
        <CheckoutFooter
          amountFen={amountFen}
          title={t('services.sent.submit')}
          onPress={submitOrder}
        />
      </>
    );
  }
  if (request.candidateName === null) return null;
  return (
    <Button
      title={t('services.sent.askAgain')}
      variant="secondary"
      onPress={() => router.replace(`/services/background-check?candidateId=${candidateId}`)}
    />
  );
}
