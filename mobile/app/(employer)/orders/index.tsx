import { useOrders } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '@/components/orders/OrderCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOrders();
  const hasOrders = !!query.data?.pages[0]?.items.length;
  const openServices = () => router.navigate('/services');

  return (
    <Screen
      header={
        <Header
          title={t('orders.title')}
          actions={
            hasOrders && <IconButton icon="add" label={t('orders.browse')} onPress={openServices} />
          }
        />
      }
      scroll={false}
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => router.push(`/orders/${order.id}`)} />
        )}
        empty={
          <EmptyState
            icon="receipt"
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
            action={{ label: t('orders.browse'), onPress: openServices }}
          />
        }
      />
    </Screen>
  );
}
