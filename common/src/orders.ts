import type { CheckType, ConsentStatus, Order, OrderStatus, PriceList } from './api/generated';
import type { Tone } from './tokens';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'success',
  in_progress: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export const CONSENT_STATUS_TONES: Record<ConsentStatus, Tone> = {
  pending: 'warning',
  granted: 'success',
  declined: 'danger',
  revoked: 'danger',
  expired: 'neutral',
};

export function computeCheckTotalFen({ checks }: PriceList, checkTypes: CheckType[]): number {
  return checks
    .filter(({ code }) => checkTypes.includes(code))
    .reduce((total, { amountFen }) => total + amountFen, 0);
}

export type PaymentState =
  'ready' | 'started' | 'refused' | 'waiting_for_admin' | 'paid' | 'cancelled';

export function getPaymentState(order: Order, canPay: boolean): PaymentState {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.status !== 'pending_payment') return 'paid';
  if (!canPay) return 'waiting_for_admin';
  if (order.isPaymentRefused) return 'refused';
  return order.isPaymentStarted ? 'started' : 'ready';
}

export interface OrderStep {
  name: 'placed' | 'payment' | 'credit' | 'assignment' | 'delivery' | 'cancellation';
  status: 'done' | 'current' | 'upcoming' | 'failed';
  time?: string | null;
}

/** The order's timeline. A cancelled order shows only the steps that it completed. */
export function listOrderSteps(order: Order): OrderStep[] {
  const isPaid = order.paidAt !== null;
  const deliverySteps =
    order.details.type === 'quota'
      ? ([{ name: 'credit', isDone: isPaid }] as const)
      : ([
          {
            name: 'assignment',
            isDone: order.expertName !== null,
            time: order.expertName && order.claimedAt,
          },
          { name: 'delivery', isDone: order.deliveredAt !== null, time: order.deliveredAt },
        ] as const);
  const steps = [
    { name: 'placed', isDone: true, time: order.createdAt },
    { name: 'payment', isDone: isPaid, time: order.paidAt },
    ...deliverySteps,
  ] as const;

  const currentIndex = steps.findIndex(({ isDone }) => !isDone);
  const timeline = steps.map(({ isDone, ...step }, index): OrderStep => {
    if (isDone) return { ...step, status: 'done' };
    return { ...step, status: index === currentIndex ? 'current' : 'upcoming' };
  });
  if (order.status !== 'cancelled') return timeline;
  return [
    ...timeline.filter(({ status }) => status === 'done'),
    { name: 'cancellation', status: 'failed', time: order.cancelledAt },
  ];
}
