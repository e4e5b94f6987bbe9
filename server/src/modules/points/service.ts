import { and, eq, gte, sql } from 'drizzle-orm';
import { getStartOfShanghaiDay } from '../../clock.ts';
import { prepareOnce } from '../../db/prepare.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { PointsEntry, PointsReason, PointsSummary } from './schemas.ts';
import { pointsBalances, pointsEntries } from './tables.ts';

const CHECK_IN_POINTS = 2;

interface Award {
  userId: string;
  delta: number;
  reason: PointsReason;
  sourceKey: string;
}

/** Awards once per user, reason and sourceKey, and returns whether it did. Needs a transaction. */
export async function awardPoints(transaction: Dependencies, award: Award): Promise<boolean> {
  const { db, clock } = transaction;
  const entries = await db
    .insert(pointsEntries)
    .values({ ...award, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning({ id: pointsEntries.id });
  if (entries.length === 0) return false;

  await db
    .insert(pointsBalances)
    .values({ userId: award.userId, balance: award.delta })
    .onConflictDoUpdate({
      target: pointsBalances.userId,
      set: { balance: sql`${pointsBalances.balance} + ${award.delta}` },
    });
  publishChange(transaction, { userId: award.userId }, 'points');
  return true;
}

/** Needs a transaction. */
export async function spendPoints(
  transaction: Dependencies,
  userId: string,
  cost: number,
  redemptionId: string,
): Promise<void> {
  const { db, clock } = transaction;
  const debitedRows = await db
    .update(pointsBalances)
    .set({ balance: sql`${pointsBalances.balance} - ${cost}` })
    .where(and(eq(pointsBalances.userId, userId), gte(pointsBalances.balance, cost)))
    .returning({ userId: pointsBalances.userId });
  if (debitedRows.length === 0) {
    throw new ConflictError('insufficient_points', `balance is below cost ${cost}`);
  }
  await db.insert(pointsEntries).values({
    userId,
    delta: -cost,
    reason: 'redemption',
    sourceKey: redemptionId,
    createdAt: clock.now(),
  });
  publishChange(transaction, { userId }, 'points');
}

const getBalanceQuery = prepareOnce((db) =>
  db
    .select()
    .from(pointsBalances)
    .where(eq(pointsBalances.userId, sql.placeholder('userId')))
    .prepare('find_points_balance'),
);

export async function getPointsSummary(
  { db, clock }: Dependencies,
  userId: string,
): Promise<PointsSummary> {
  const [row] = await getBalanceQuery(db).execute({ userId });
  const dayStart = getStartOfShanghaiDay(clock.now());
  return {
    balance: row?.balance ?? 0,
    hasCheckedInToday: !!row?.lastCheckInAt && row.lastCheckInAt >= dayStart,
  };
}

export async function checkIn(dependencies: Dependencies, userId: string): Promise<PointsSummary> {
  await runInTransaction(dependencies, async (transaction) => {
    const now = transaction.clock.now();
    const sourceKey = getStartOfShanghaiDay(now).toISOString();
    await awardPoints(transaction, {
      userId,
      delta: CHECK_IN_POINTS,
      reason: 'check_in',
      sourceKey,
    });
    await transaction.db
      .update(pointsBalances)
      .set({ lastCheckInAt: now })
      .where(eq(pointsBalances.userId, userId));
  });
  return getPointsSummary(dependencies, userId);
}

export async function listPointsEntries(
  { db }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PointsEntry>> {
  const page = buildNewestFirstClauses(pointsEntries.createdAt, pointsEntries.id, cursor);
  const rows = await db
    .select()
    .from(pointsEntries)
    .where(and(eq(pointsEntries.userId, userId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
