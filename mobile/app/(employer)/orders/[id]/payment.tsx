import { getPaymentState } from '@spotlit/common/orders';
import { useOrder } from '@spotlit/common/queries/orders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderFacts } from '@/components/orders/OrderFacts';
import { PaymentActions } from '@/components/orders/PaymentActions';
import { PaymentStatus } from '@/components/orders/PaymentStatus';
import { RefundNotices } from '@/components/orders/RefundNotices';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function PaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canPay = useCurrentUser().role === 'employer_admin';
  const query = useOrder(id);

  return (
    <Screen
      glow
      header={
        <Header
          title={t('orders.payment.title')}
          subtitle={query.data && t(`labels.orderType.${query.data.details.type}`)}
        />
      }
      footer={
        query.data && (
          <PaymentActions order={query.data} state={getPaymentState(query.data, canPay)} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(order) => (
          <>
            <PaymentStatus
              order={order}
              state={getPaymentState(order, canPay)}
              fetchedAtMs={query.dataUpdatedAt}
            />
            <RefundNotices order={order} />
            <OrderFacts order={order} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
