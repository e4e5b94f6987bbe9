import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { SECOND_MS } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { signPath } from '../../http/signed-path.ts';
import type { Principal } from '../accounts/principal.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { threads } from '../chat/tables.ts';
import { storedFiles, type StoredFile } from '../files/tables.ts';
import { consentRequests, consents } from '../services/tables.ts';
import type { Order, OrderSummary } from './schemas.ts';
import { cancelExpiredOrders } from './state.ts';
import { orders, orderUpdates, payments } from './tables.ts';

type Viewer = Pick<Principal, 'id' | 'companyId'>;

const experts = alias(users, 'experts');

/** An order is visible to its company, and to the expert who holds its thread. */
function buildVisibleCondition(viewer: Viewer, orderId: string): SQL | undefined {
  const isViewer =
    viewer.companyId === null
      ? eq(threads.expertId, viewer.id)
      : eq(orders.companyId, viewer.companyId);
  return and(eq(orders.id, orderId), isViewer);
}

export async function listOrders(
  dependencies: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OrderSummary>> {
  await cancelExpiredOrders(dependencies, companyId);
  const page = buildNewestFirstClauses(orders.createdAt, orders.id, cursor);
  const rows = await dependencies.db
    .select({ order: orders, candidateName: consentRequests.candidateName })
    .from(orders)
    .leftJoin(consents, eq(consents.orderId, orders.id))
    .leftJoin(consentRequests, eq(consentRequests.id, consents.requestId))
    .where(and(eq(orders.companyId, companyId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  const summaries = rows.map(({ order, candidateName }) => ({ ...order, candidateName }));
  return buildPage(summaries, limit, (order) => [order.createdAt, order.id]);
}

export async function getOrder(
  dependencies: Dependencies,
  viewer: Viewer,
  orderId: string,
): Promise<Order> {
  const { db, clock } = dependencies;
  if (viewer.companyId !== null) await cancelExpiredOrders(dependencies, viewer.companyId);
  const rows = await db
    .select({
      order: orders,
      company: companySummaryColumns,
      placedByName: users.displayName,
      candidateName: consentRequests.candidateName,
      revokedAt: consents.revokedAt,
      threadId: threads.id,
      claimedAt: threads.claimedAt,
      expertName: experts.displayName,
      file: storedFiles,
    })
    .from(orders)
    .innerJoin(companies, eq(companies.id, orders.companyId))
    .innerJoin(users, eq(users.id, orders.placedBy))
    .leftJoin(consents, eq(consents.orderId, orders.id))
    .leftJoin(consentRequests, eq(consentRequests.id, consents.requestId))
    .leftJoin(threads, eq(threads.orderId, orders.id))
    .leftJoin(experts, eq(experts.id, threads.expertId))
    .leftJoin(storedFiles, eq(storedFiles.id, orders.reportFileId))
    .where(buildVisibleCondition(viewer, orderId));
  const { order, revokedAt, file, ...related } = getRowOrNotFound(rows, 'order');

  const isConsentRevoked = revokedAt !== null;
  const remainingMs = order.expiresAt.getTime() - clock.now().getTime();
  const [updates, refunds] = await Promise.all([
    db
      .select()
      .from(orderUpdates)
      .where(eq(orderUpdates.orderId, orderId))
      .orderBy(orderUpdates.createdAt),
    db
      .select()
      .from(payments)
      .where(and(eq(payments.orderId, orderId), isNotNull(payments.refundReason)))
      .orderBy(payments.receivedAt),
  ]);
  const url = signPath(dependencies, `/orders/${orderId}/report`, viewer.id);
  return {
    ...order,
    ...related,
    remainingPaymentSec:
      order.status === 'pending_payment' ? Math.max(0, Math.ceil(remainingMs / SECOND_MS)) : 0,
    isPaymentStarted: order.paymentUrl !== null,
    isPaymentRefused: order.paymentRefusedAt !== null,
    isConsentRevoked,
    updates: isConsentRevoked ? [] : updates,
    report: file && !isConsentRevoked ? { ...file, url } : null,
    refunds,
  };
}

/** Throws a 404 once the candidate has revoked their consent. */
export async function getReportFile(
  { db }: Dependencies,
  viewer: Viewer,
  orderId: string,
): Promise<StoredFile> {
  const rows = await db
    .select({ file: storedFiles })
    .from(orders)
    .innerJoin(storedFiles, eq(storedFiles.id, orders.reportFileId))
    .leftJoin(threads, eq(threads.orderId, orders.id))
    .leftJoin(consents, eq(consents.orderId, orders.id))
    .where(and(buildVisibleCondition(viewer, orderId), isNull(consents.revokedAt)));
  return getRowOrNotFound(rows, 'report').file;
}
