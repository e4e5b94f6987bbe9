import type { Order } from '@spotlit/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { OrderUpdateForm } from './OrderUpdateForm';

export function PostProgressRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        variant="plain"
        icon="create"
        tone="info"
        title={t('orders.expert.post')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title={t('orders.expert.post')} onClose={closeSheet}>
        <OrderUpdateForm order={order} onPosted={closeSheet} />
      </Sheet>
    </>
  );
}
