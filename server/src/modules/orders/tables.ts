import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import { storedFiles } from '../files/tables.ts';
import type {
  CancellationReason,
  OrderDetails,
  OrderStatus,
  OrderUpdateKind,
  PaymentNotification,
  PriceCode,
  RecruitingChannel,
  RefundReason,
} from './schemas.ts';

/** The prices that an operator has set. A code without a row has its starting price. */
export const prices = pgTable(
  'prices',
  {
    code: text().$type<PriceCode>().primaryKey(),
    amountFen: integer().notNull(),
  },
  (table) => [check('price_positive', sql`${table.amountFen} > 0`)],
);

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    placedBy: uuid()
      .notNull()
      .references(() => users.id),
    details: jsonb().$type<OrderDetails>().notNull(),
    amountFen: integer().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    /** The cancelled order that this one repeats. Unique, so Order again adds one order. */
    previousOrderId: uuid().unique('orders_previous_order_id_unique'),
    expiresAt: timestampColumn().notNull(),
    /** The page of the open charge. A refusal clears it. */
    paymentUrl: text(),
    paymentRefusedAt: timestampColumn(),
    paidAt: timestampColumn(),
    deliveredAt: timestampColumn(),
    reportFileId: uuid().references(() => storedFiles.id, { onDelete: 'set null' }),
    cancelledAt: timestampColumn(),
    cancellationReason: text().$type<CancellationReason>(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check('order_amount_positive', sql`${table.amountFen} > 0`),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.placedBy),
    index().on(table.reportFileId),
    index('orders_unpaid_index')
      .on(table.expiresAt)
      .where(sql`status = 'pending_payment'`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** Every authentic notification from the payment service. */
export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    transactionId: text().notNull(),
    outcome: text().$type<PaymentNotification['outcome']>().notNull(),
    /** No foreign key, because a payment for an unknown order is recorded too. */
    orderId: uuid().notNull(),
    amountFen: integer().notNull(),
    receivedAt: timestampColumn().notNull(),
    /** Set if the money must be returned. */
    refundReason: text().$type<RefundReason>(),
    refundedAt: timestampColumn(),
    refundedBy: uuid().references(() => users.id),
  },
  (table) => [
    unique('payments_transaction_outcome_unique').on(table.transactionId, table.outcome),
    uniqueIndex('payments_one_applied_index')
      .on(table.orderId)
      .where(sql`outcome = 'paid' and refund_reason is null`),
    index().on(table.orderId),
    index('payments_refund_due_index')
      .on(table.receivedAt, table.id)
      .where(sql`refund_reason is not null and refunded_at is null`),
    index('payments_refunded_index')
      .on(table.receivedAt, table.id)
      .where(sql`refunded_at is not null`),
  ],
);

/** The expert's progress: a note, a posting on a channel, or a candidate found. */
export const orderUpdates = pgTable(
  'order_updates',
  {
    /** Chosen by the client, so that a repeated request adds no second update. */
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    kind: text().$type<OrderUpdateKind>().notNull(),
    text: text().notNull(),
    channel: text().$type<RecruitingChannel>(),
    url: text(),
    candidateName: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.orderId, table.createdAt)],
);
