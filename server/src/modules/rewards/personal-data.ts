import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { settleGift } from './redemptions.ts';
import { redemptions, rewards } from './tables.ts';

export function exportRewardsData({ db }: Dependencies, userId: string): Promise<object[]> {
  const { cost, status, deliveryAddress, note, createdAt } = redemptions;
  return db
    .select({ reward: rewards.name, cost, status, deliveryAddress, note, createdAt })
    .from(redemptions)
    .innerJoin(rewards, eq(rewards.id, redemptions.rewardId))
    .where(eq(redemptions.userId, userId));
}

/** Cancelling refunds points and notifies the user, so erase those afterwards. */
export async function eraseRewardsData(transaction: Dependencies, userId: string): Promise<void> {
  const isOwn = eq(redemptions.userId, userId);
  const unshippedGifts = await transaction.db
    .select({ id: redemptions.id })
    .from(redemptions)
    .where(and(isOwn, eq(redemptions.status, 'awaiting_shipment')));
  for (const { id } of unshippedGifts) await settleGift(transaction, id, 'cancelled', null);
  await transaction.db.delete(redemptions).where(isOwn);
}
