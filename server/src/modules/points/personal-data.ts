import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { pointsBalances, pointsEntries } from './tables.ts';

export function exportPointsData({ db }: Dependencies, userId: string): Promise<object[]> {
  const { delta, reason, createdAt } = pointsEntries;
  return db
    .select({ delta, reason, createdAt })
    .from(pointsEntries)
    .where(eq(pointsEntries.userId, userId))
    .orderBy(createdAt);
}

export async function erasePointsData({ db }: Dependencies, userId: string): Promise<void> {
  await db.delete(pointsEntries).where(eq(pointsEntries.userId, userId));
  await db.delete(pointsBalances).where(eq(pointsBalances.userId, userId));
}
