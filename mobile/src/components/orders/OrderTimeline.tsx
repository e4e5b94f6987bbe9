import type { Order } from '@spotlit/common/api';
import { listOrderSteps, type OrderStep } from '@spotlit/common/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { useFormatter } from '@/hooks/useFormatter';

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();

  function getTitle({ name, status }: OrderStep): string {
    if (name === 'placed' || name === 'cancellation') return t(`orders.steps.${name}.done`);
    if (name === 'delivery' && status !== 'done' && order.details.type === 'outsourcing') {
      return t('orders.steps.recruiting');
    }
    return t(`orders.steps.${name}.${status === 'done' ? 'done' : 'open'}`, {
      name: order.expertName,
    });
  }

  const steps = listOrderSteps(order).map((step) => ({
    title: getTitle(step),
    status: step.status,
    description: step.time ? formatDateTime(step.time) : undefined,
    content: step.name === 'cancellation' && order.cancellationReason && (
      <Text variant="small" color="secondary">
        {t(`labels.cancellationReason.${order.cancellationReason}`)}
      </Text>
    ),
  }));
  return <Timeline steps={steps} />;
}
