import { isApiError } from '@spotlit/common/api/errors';
import { useExpertOrder } from '@spotlit/common/queries/services';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallRow } from '@/components/applications/CallRow';
import { DeliverReportButton } from '@/components/orders/DeliverReportButton';
import { OrderView } from '@/components/orders/OrderView';
import { PostProgressRow } from '@/components/orders/PostProgressRow';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function ExpertOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useExpertOrder(orderId);
  const isOpen = query.data?.status === 'paid' || query.data?.status === 'in_progress';
  const isHandedOver = isApiError(query.error, 'not_found');
  const canUpdate = isOpen && !isHandedOver;

  return (
    <Screen
      header={<Header title={t('orders.order')} subtitle={query.data?.company.name} />}
      footer={canUpdate && query.data && <DeliverReportButton order={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(order) => (
          <OrderView order={order}>
            {!!order.candidatePhone && (
              <CallRow
                variant="plain"
                title={t('orders.expert.call')}
                phone={order.candidatePhone}
              />
            )}
            {canUpdate && <PostProgressRow order={order} />}
          </OrderView>
        )}
      </QueryState>
    </Screen>
  );
}
