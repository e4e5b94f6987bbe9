import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { companies } from '../accounts/tables.ts';
import { recordAuditEntry } from '../operator/audit/service.ts';
import { notifyBuyers } from './messages.ts';
import type { Refund, RefundReason } from './schemas.ts';
import { publishOrderChange } from './state.ts';
import { orders, payments } from './tables.ts';

export async function listRefunds(
  { db }: Dependencies,
  { status, cursor, limit }: PageQuery & { status: 'due' | 'refunded' },
): Promise<Page<Refund>> {
  const page = buildNewestFirstClauses(payments.receivedAt, payments.id, cursor);
  const hasStatus = status === 'due' ? isNull(payments.refundedAt) : isNotNull(payments.refundedAt);
  const rows = await db
    .select({
      id: payments.id,
      transactionId: payments.transactionId,
      orderId: payments.orderId,
      companyName: companies.name,
      amountFen: payments.amountFen,
      reason: sql<RefundReason>`${payments.refundReason}`,
      receivedAt: payments.receivedAt,
      refundedAt: payments.refundedAt,
    })
    .from(payments)
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .leftJoin(companies, eq(companies.id, orders.companyId))
    .where(and(isNotNull(payments.refundReason), hasStatus, page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.receivedAt, row.id]);
}

/** Records that the operator has returned the money through the payment service. */
export function markRefunded(
  dependencies: Dependencies,
  operatorId: string,
  refundId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const isRefund = and(eq(payments.id, refundId), isNotNull(payments.refundReason));
    const payment = getRowOrNotFound(
      await db.select().from(payments).where(isRefund).for('update'),
      'refund',
    );
    if (payment.refundedAt !== null) return;

    await db
      .update(payments)
      .set({ refundedAt: clock.now(), refundedBy: operatorId })
      .where(isRefund);
    await recordAuditEntry(transaction, operatorId, {
      action: 'refund_completed',
      subjectId: refundId,
      subject: payment.transactionId,
      details: { amountFen: payment.amountFen },
    });
    const [order] = await db.select().from(orders).where(eq(orders.id, payment.orderId));
    if (!order) return;
    await publishOrderChange(transaction, order);
    await notifyBuyers(transaction, order, { en: 'Your payment was refunded', zh: '款项已退回' });
  });
}
