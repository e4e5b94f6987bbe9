import type { Order } from '@spotlit/common/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';

export function RefundNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();

  return order.refunds.map(({ id, amountFen, refundedAt }) => (
    <Notice
      key={id}
      icon="arrow-undo"
      tone={refundedAt ? 'success' : 'info'}
      title={t(refundedAt ? 'orders.refunded' : 'orders.refundDue', {
        amount: formatMoney(amountFen),
      })}
      message={
        refundedAt
          ? t('orders.refundedMessage', { date: formatDate(refundedAt) })
          : t('orders.refundDueMessage')
      }
    />
  ));
}
