import { randomUUID } from 'node:crypto';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { ForbiddenError, getRowOrNotFound } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies, users } from '../accounts/tables.ts';
import { appendMessage } from './append-message.ts';
import { publishThreadChange, threadAudienceColumns } from './membership.ts';
import { threads } from './tables.ts';

type NewThread = typeof threads.$inferInsert;

export const COACHING_SUBJECT = { en: 'Resume coaching', zh: '简历辅导' };

/** Adds a thread to the experts' queue. Returns undefined if its id or its order id is taken. */
export async function insertThread(
  dependencies: Dependencies,
  values: NewThread,
): Promise<string | undefined> {
  const now = dependencies.clock.now();
  const [thread] = await dependencies.db
    .insert(threads)
    .values({ ...values, createdAt: now, lastMessageAt: now })
    .onConflictDoNothing()
    .returning(threadAudienceColumns);
  if (!thread) return undefined;
  publishThreadChange(dependencies, thread, 'threads');
  publishChange(dependencies, { role: 'expert' }, 'queue');
  return thread.id;
}

/** Updates the threads that match `condition`, tells their members, and returns their ids. */
export async function updateThreads(
  dependencies: Dependencies,
  condition: SQL | undefined,
  values: PgUpdateSetSource<typeof threads>,
): Promise<string[]> {
  const rows = await dependencies.db
    .update(threads)
    .set(values)
    .where(condition)
    .returning(threadAudienceColumns);
  for (const thread of rows) {
    publishThreadChange(dependencies, thread, 'threads');
    // An order shows whether an expert has claimed it.
    if (thread.type === 'order' && thread.companyId !== null) {
      publishChange(dependencies, { companyId: thread.companyId }, 'orders');
    }
  }
  if (rows.length > 0) publishChange(dependencies, { role: 'expert' }, 'queue');
  return rows.map((thread) => thread.id);
}

/** Posts a line that has no sender. A closed thread accepts it too. */
export async function postSystemMessage(
  dependencies: Dependencies,
  threadId: string,
  systemText: LocalizedText,
): Promise<void> {
  await appendMessage(dependencies, null, {
    id: randomUUID(),
    threadId,
    kind: 'system',
    systemText,
  });
}

async function findOrderThreadId(
  { db }: Dependencies,
  orderId: string,
): Promise<string | undefined> {
  const [thread] = await db
    .select({ id: threads.id })
    .from(threads)
    .where(eq(threads.orderId, orderId));
  return thread?.id;
}

interface OrderThread {
  orderId: string;
  companyId: string;
  ownerId: string;
  subject: LocalizedText;
}

/** Queues a paid order ahead of ordinary requests. Does nothing if it has a thread already. */
export async function openOrderThread(
  transaction: Dependencies,
  order: OrderThread,
): Promise<void> {
  const threadId = await insertThread(transaction, { ...order, type: 'order', isPriority: true });
  if (threadId === undefined) return;
  await postSystemMessage(transaction, threadId, {
    en: 'Payment received. An HR expert will take this order shortly.',
    zh: '已收到付款，HR 专家将尽快接单。',
  });
}

/** Does nothing if the order has no thread. */
export async function postOrderSystemMessage(
  transaction: Dependencies,
  orderId: string,
  systemText: LocalizedText,
): Promise<void> {
  const threadId = await findOrderThreadId(transaction, orderId);
  if (threadId !== undefined) await postSystemMessage(transaction, threadId, systemText);
}

/** Makes the order's thread read-only and takes it out of the queue. It keeps its expert. */
export async function closeOrderThread(transaction: Dependencies, orderId: string): Promise<void> {
  await updateThreads(transaction, and(eq(threads.orderId, orderId), isNull(threads.closedAt)), {
    closedAt: transaction.clock.now(),
  });
}

/** Throws a 404 unless `expertId` holds the order's thread. */
export async function assertClaimedBy(
  { db }: Dependencies,
  orderId: string,
  expertId: string,
): Promise<void> {
  const rows = await db
    .select({ id: threads.id })
    .from(threads)
    .where(and(eq(threads.orderId, orderId), eq(threads.expertId, expertId)));
  getRowOrNotFound(rows, 'order');
}

interface CoachingOptions {
  isPriority: boolean;
  subject?: LocalizedText;
}

/** Opens a coaching thread for a candidate or an employer, and returns its id. */
export async function openCoachingThread(
  transaction: Dependencies,
  userId: string,
  { isPriority, subject = COACHING_SUBJECT }: CoachingOptions,
): Promise<string> {
  const { companyId, suspendedAt } = getOnlyRow(
    await transaction.db
      .select({ companyId: users.companyId, suspendedAt: companies.suspendedAt })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.id, userId)),
  );
  if (suspendedAt)
    throw new ForbiddenError('company_suspended', `company ${companyId} is suspended`);
  const id = randomUUID();
  await insertThread(transaction, {
    id,
    type: 'coaching',
    ownerId: userId,
    companyId,
    subject,
    isPriority,
  });
  await postSystemMessage(transaction, id, {
    en: 'Your request is in the queue. Tell the expert what you would like help with.',
    zh: '你的请求已进入队列，可以先告诉专家你需要哪方面的帮助。',
  });
  return id;
}

/** Returns the open threads of an expert who is leaving to the queue. */
export async function releaseExpertThreads(
  transaction: Dependencies,
  expertId: string,
): Promise<void> {
  await updateThreads(transaction, and(eq(threads.expertId, expertId), isNull(threads.closedAt)), {
    expertId: null,
  });
}
