import { and, count, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPage, CursorTime, decodeCursor, type Page } from '../../http/pagination.ts';
import { companies, users } from '../accounts/tables.ts';
import type { ThreadQuery } from '../chat/schemas.ts';
import { threads } from '../chat/tables.ts';
import type { Colleague, QueueItem } from './schemas.ts';

const MAX_COLLEAGUE_COUNT = 200;
/** The badge shows "99+", so counting further would only slow the request. */
const MAX_QUEUED_COUNT = 100;

const QueueCursor = z.tuple([z.boolean(), CursorTime, z.uuid()]);

// Negated so that every column of the sort key ascends, as in threads_queue_index.
const isOrdinary = sql`(not ${threads.isPriority})`;

const isQueued = and(isNull(threads.expertId), isNull(threads.closedAt));

export const isActiveExpert = and(
  eq(users.accountType, 'staff'),
  eq(users.role, 'expert'),
  isNull(users.deletedAt),
);

function buildCursorCondition(cursor: string): SQL {
  const [isOrdinaryValue, createdAt, id] = decodeCursor(QueueCursor, cursor);
  return sql`(${isOrdinary}, ${threads.createdAt}, ${threads.id}) > (${isOrdinaryValue}, ${createdAt}, ${id})`;
}

/** Unclaimed threads: priority first, then oldest first. */
export async function listQueue(
  { db }: Dependencies,
  { cursor, limit, type }: ThreadQuery,
): Promise<Page<QueueItem>> {
  const rows = await db
    .select({
      id: threads.id,
      type: threads.type,
      subject: threads.subject,
      isPriority: threads.isPriority,
      createdAt: threads.createdAt,
      isHandedOver: sql<boolean>`${threads.claimedAt} is not null`,
      owner: { id: users.id, displayName: users.displayName },
      companyName: companies.name,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.ownerId))
    .leftJoin(companies, eq(companies.id, threads.companyId))
    .where(
      and(
        isQueued,
        type && eq(threads.type, type),
        cursor === undefined ? undefined : buildCursorCondition(cursor),
      ),
    )
    .orderBy(isOrdinary, threads.createdAt, threads.id)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [!row.isPriority, row.createdAt, row.id]);
}

export async function countQueue({ db }: Dependencies): Promise<{ queuedCount: number }> {
  const queuedThreads = db
    .select({ id: threads.id })
    .from(threads)
    .where(isQueued)
    .limit(MAX_QUEUED_COUNT)
    .as('queued');
  return getOnlyRow(await db.select({ queuedCount: count() }).from(queuedThreads));
}

export function listColleagues({ db }: Dependencies, expertId: string): Promise<Colleague[]> {
  return db
    .select({ id: users.id, displayName: users.displayName, openThreadCount: count(threads.id) })
    .from(users)
    .leftJoin(threads, and(eq(threads.expertId, users.id), isNull(threads.closedAt)))
    .where(and(isActiveExpert, ne(users.id, expertId)))
    .groupBy(users.id)
    .orderBy(users.displayName, users.id)
    .limit(MAX_COLLEAGUE_COUNT);
}
