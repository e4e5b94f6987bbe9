import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { PointsReason, PointsSummary } from './schemas.ts';
import { pointsBalances, pointsEntries } from './tables.ts';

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

export async function getPointsSummary({ db }: Dependencies, userId: string): Promise<PointsSummary> {
  const [row] = await db.select().from(pointsBalances).where(eq(pointsBalances.userId, userId));
  return { balance: row?.balance ?? 0 };
}
