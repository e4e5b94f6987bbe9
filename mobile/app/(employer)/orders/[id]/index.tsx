import type { Order } from '@spotlit/common/api';
import { useOrder } from '@spotlit/common/queries/orders';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderAgainButton } from '@/components/orders/OrderAgainButton';
import { OrderView } from '@/components/orders/OrderView';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);

  function renderFooter(order: Order): ReactNode {
    if (order.status === 'cancelled') return <OrderAgainButton order={order} />;
    if (order.status !== 'pending_payment') return null;
    return (
      <Button
        title={t('orders.continueToPayment')}
        onPress={() => router.push(`/orders/${id}/payment`)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('orders.order')} />}
      footer={query.data && renderFooter(query.data)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(order) => <OrderView order={order} />}</QueryState>
    </Screen>
  );
}
