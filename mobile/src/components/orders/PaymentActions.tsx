import type { Order } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import type { PaymentState } from '@spotlit/common/orders';
import { useCancelOrder, useStartPayment } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { goBack } from '@/navigation/goBack';

import { OrderAgainButton } from './OrderAgainButton';

export function PaymentActions({
  order,
  state,
}: {
  order: Order;
  state: PaymentState;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { sharing } = useDeviceAdapters();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const startPayment = useStartPayment();
  const cancelOrder = useCancelOrder();
  const path = { orderId: order.id };

  async function openPaymentPage(): Promise<void> {
    const { paymentUrl } = await startPayment.mutateAsync({ path });
    await sharing.openLink(paymentUrl);
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('orders.payment.cancelTitle'),
      message: t('orders.payment.cancelMessage'),
      confirmLabel: t('orders.payment.cancel'),
      cancelLabel: t('orders.payment.keep'),
      destructive: true,
    });
    if (isConfirmed) await cancelOrder.mutateAsync({ path });
  }

  if (state === 'cancelled') return <OrderAgainButton order={order} />;
  if (state === 'paid') {
    return order.details.type === 'quota' ? (
      <Button title={t('common.done')} onPress={goBack} />
    ) : (
      <Button
        title={t('orders.payment.track')}
        onPress={() => router.dismissTo(`/orders/${order.id}`)}
      />
    );
  }
  return (
    <>
      {state === 'waiting_for_admin' ? (
        <Button title={t('common.done')} onPress={goBack} />
      ) : (
        <Button
          title={
            state === 'started'
              ? t('orders.payment.reopen')
              : t('orders.payment.pay', { amount: formatMoney(order.amountFen) })
          }
          disabled={!isOnline}
          onPress={openPaymentPage}
        />
      )}
      <Button
        title={t('orders.payment.cancel')}
        variant="ghost"
        size="small"
        disabled={!isOnline}
        onPress={confirmCancellation}
      />
    </>
  );
}
