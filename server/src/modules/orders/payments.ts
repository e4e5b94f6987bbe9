import type { IncomingHttpHeaders } from 'node:http';
import { eq, sql } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, HttpError } from '../../http/errors.ts';
import { parseInput } from '../../http/validation.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies } from '../accounts/tables.ts';
import { openOrderThread } from '../chat/threads.ts';
import { describeOrder, notifyBuyers } from './messages.ts';
import { PaymentNotification, type PaymentReceipt, type RefundReason } from './schemas.ts';
import { lockOrder, publishOrderChange, updateOrder } from './state.ts';
import { payments, type OrderRow } from './tables.ts';

/** Verifies the signature and its timestamp before it parses `body`. */
export function verifyPaymentNotification(
  secret: string,
  headers: IncomingHttpHeaders,
  body: Buffer,
): PaymentNotification {
  let payload: unknown;
  try {
    payload = new Webhook(secret).verify(body, headers as Record<string, string>);
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new BadRequestError('invalid_request', 'body is not JSON');
    throw new HttpError(
      401,
      'invalid_signature',
      'webhook-signature or webhook-timestamp is not valid',
    );
  }
  return parseInput(PaymentNotification, payload, 'body');
}

function getRefundReason(order: OrderRow | undefined, amountFen: number): RefundReason | null {
  if (!order) return 'unknown_order';
  if (order.status === 'cancelled') return 'order_cancelled';
  if (order.status !== 'pending_payment') return 'already_paid';
  return amountFen === order.amountFen ? null : 'wrong_amount';
}

async function applyPayment(transaction: Dependencies, order: OrderRow): Promise<void> {
  const { companyId, details } = order;
  await updateOrder(transaction, order, {
    status: 'paid',
    paidAt: transaction.clock.now(),
    paymentRefusedAt: null,
  });
  if (details.type === 'quota') {
    await transaction.db
      .update(companies)
      .set({ downloadQuota: sql`${companies.downloadQuota} + ${details.downloadCount}` })
      .where(eq(companies.id, companyId));
    publishChange(transaction, { companyId }, 'company');
  } else {
    await openOrderThread(transaction, {
      orderId: order.id,
      companyId,
      ownerId: order.placedBy,
      subject: describeOrder(details),
    });
  }
  await notifyBuyers(transaction, order, { en: 'Payment received', zh: '已收到付款' });
}

/** Records the notification once, and applies it if it pays a pending order in full. */
export function receivePaymentNotification(
  dependencies: Dependencies,
  notification: PaymentNotification,
): Promise<PaymentReceipt> {
  return runInTransaction(dependencies, async (transaction): Promise<PaymentReceipt> => {
    const order = await lockOrder(transaction, notification.orderId);
    const isPaid = notification.outcome === 'paid';
    const refundReason = isPaid ? getRefundReason(order, notification.amountFen) : null;
    const receivedAt = transaction.clock.now();
    const [payment] = await transaction.db
      .insert(payments)
      .values({ ...notification, refundReason, receivedAt })
      .onConflictDoNothing({ target: [payments.transactionId, payments.outcome] })
      .returning({ id: payments.id });
    if (!payment) return { result: 'duplicate' };

    if (order && isPaid && refundReason === null) {
      await applyPayment(transaction, order);
      return { result: 'applied' };
    }
    if (order?.status === 'pending_payment') {
      // The charge has ended without paying the order, so the next attempt needs a new one.
      await updateOrder(transaction, order, { paymentUrl: null, paymentRefusedAt: receivedAt });
    } else if (order) {
      await publishOrderChange(transaction, order);
    }
    if (!isPaid) return { result: 'refusal_recorded' };
    publishChange(transaction, { role: 'operator' }, 'operations');
    return { result: 'refund_due' };
  });
}
