import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { creditCodeDisputes, joinRequests, seats } from './tables.ts';

export async function exportTeamData({ db }: Dependencies, userId: string): Promise<object> {
  const { name, status, createdAt } = joinRequests;
  return {
    joinRequests: await db
      .select({ name, status, createdAt })
      .from(joinRequests)
      .where(eq(joinRequests.userId, userId)),
    disputes: await db
      .select()
      .from(creditCodeDisputes)
      .where(eq(creditCodeDisputes.userId, userId)),
  };
}

export async function eraseTeamData({ db }: Dependencies, userId: string): Promise<void> {
  const employerPhone = db
    .select({ phone: users.phone })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.accountType, 'employer')));
  await db.delete(seats).where(inArray(seats.phone, employerPhone));
  await db.delete(joinRequests).where(eq(joinRequests.userId, userId));
  await db.delete(creditCodeDisputes).where(eq(creditCodeDisputes.userId, userId));
}
