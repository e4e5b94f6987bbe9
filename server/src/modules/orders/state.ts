import { and, eq, isNull, lte } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { threads } from '../chat/tables.ts';
import { closeOrderThread, postOrderSystemMessage } from '../chat/threads.ts';
import { enqueueWebhookEvent } from '../integration/webhook-events.ts';
import type { CancellationReason } from './schemas.ts';
import { orders, payments, type OrderRow } from './tables.ts';

/** Makes the company and the order's expert refetch it. */
export async function publishOrderChange(
  transaction: Dependencies,
  order: OrderRow,
): Promise<void> {
  publishChange(transaction, { companyId: order.companyId }, 'orders', order.id);
  const [thread] = await transaction.db
    .select({ expertId: threads.expertId })
    .from(threads)
    .where(eq(threads.orderId, order.id));
  if (thread?.expertId) publishChange(transaction, { userId: thread.expertId }, 'orders', order.id);
}

export async function publishOrderStatus(
  transaction: Dependencies,
  order: OrderRow,
): Promise<void> {
  await publishOrderChange(transaction, order);
  await enqueueWebhookEvent(transaction, order.companyId, 'order.updated', {
    orderId: order.id,
    type: order.details.type,
    status: order.status,
  });
}

/** The caller holds the order's lock. */
export async function updateOrder(
  transaction: Dependencies,
  order: OrderRow,
  values: Partial<OrderRow>,
): Promise<OrderRow> {
  const updatedOrder = getOnlyRow(
    await transaction.db.update(orders).set(values).where(eq(orders.id, order.id)).returning(),
  );
  if (updatedOrder.status === order.status) await publishOrderChange(transaction, updatedOrder);
  else await publishOrderStatus(transaction, updatedOrder);
  return updatedOrder;
}

function markCancelled(
  transaction: Dependencies,
  order: OrderRow,
  cancellationReason: CancellationReason,
): Promise<OrderRow> {
  return updateOrder(transaction, order, {
    status: 'cancelled',
    cancellationReason,
    cancelledAt: transaction.clock.now(),
  });
}

/**
 * Locks the order and cancels it if its time to pay has passed, so that no outcome depends on
 * when the cron task runs.
 */
export async function lockOrder(
  transaction: Dependencies,
  orderId: string,
): Promise<OrderRow | undefined> {
  const [order] = await transaction.db
    .select()
    .from(orders)
    .where(eq(orders.id, orderId))
    .for('no key update');
  const isExpired =
    order?.status === 'pending_payment' && order.expiresAt <= transaction.clock.now();
  return isExpired ? markCancelled(transaction, order, 'expired') : order;
}

export async function lockCompanyOrder(
  transaction: Dependencies,
  companyId: string,
  orderId: string,
): Promise<OrderRow> {
  const order = await lockOrder(transaction, orderId);
  if (order?.companyId !== companyId) throw new NotFoundError('order');
  return order;
}

export function assertPendingPayment(order: OrderRow): void {
  if (order.status !== 'pending_payment') {
    throw new ConflictError('order_not_pending', `order ${order.id} has status ${order.status}`);
  }
}

/** Without `companyId`, covers every company. */
export async function cancelExpiredOrders(
  dependencies: Dependencies,
  companyId?: string,
): Promise<void> {
  const expiredOrders = await dependencies.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'pending_payment'),
        lte(orders.expiresAt, dependencies.clock.now()),
        companyId === undefined ? undefined : eq(orders.companyId, companyId),
      ),
    );
  for (const { id } of expiredOrders) {
    await runInTransaction(dependencies, (transaction) => lockOrder(transaction, id));
  }
}

export function cancelUnpaidOrder(
  dependencies: Dependencies,
  companyId: string,
  orderId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const order = await lockCompanyOrder(transaction, companyId, orderId);
    if (order.status === 'cancelled') return;
    assertPendingPayment(order);
    await markCancelled(transaction, order, 'cancelled_by_company');
  });
}

/** Cancels the order unless it is delivered, and lists its payment for refund. */
export async function applyConsentRevocation(
  transaction: Dependencies,
  orderId: string,
): Promise<void> {
  const order = await lockOrder(transaction, orderId);
  if (!order || order.status === 'cancelled') return;
  if (order.status === 'delivered') return publishOrderChange(transaction, order);

  await markCancelled(transaction, order, 'consent_revoked');
  await transaction.db
    .update(payments)
    .set({ refundReason: 'consent_revoked' })
    .where(
      and(
        eq(payments.orderId, orderId),
        eq(payments.outcome, 'paid'),
        isNull(payments.refundReason),
      ),
    );
  publishChange(transaction, { role: 'operator' }, 'operations');
  await postOrderSystemMessage(transaction, orderId, {
    en: 'The candidate withdrew their consent. The order is cancelled and will be refunded.',
    zh: '候选人已撤回授权，订单已取消，款项将退回。',
  });
  await closeOrderThread(transaction, orderId);
}
