import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import { buildPage, type Page, type PageQuery } from '../../../http/pagination.ts';
import { getCostCursorParams, isAfterCostCursor } from '../../rewards/listing.ts';
import { settleGift } from '../../rewards/redemptions.ts';
import { redemptions, rewards } from '../../rewards/tables.ts';
import { recordAuditEntry } from '../audit/service.ts';
import type { GiftSettlement, OperatorReward, RewardInput } from './schemas.ts';

/** Cheapest first, with the unlisted rewards. */
export async function listAllRewards(
  { db }: Dependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<OperatorReward>> {
  const rows = await db
    .select()
    .from(rewards)
    .where(isAfterCostCursor)
    .orderBy(rewards.cost, rewards.id)
    .limit(limit + 1)
    .execute(getCostCursorParams(cursor));
  return buildPage(rows, limit, ({ cost, id }) => [cost, id]);
}

function resolveStock({ stock, previousStock }: RewardInput, storedStock: number): number {
  if (stock === previousStock) return storedStock;
  if (storedStock === previousStock || storedStock === stock) return stock;
  throw new ConflictError(
    'stock_changed',
    `previousStock ${previousStock} != stock ${storedStock}`,
    { stock: storedStock },
  );
}

export function saveReward(
  dependencies: Dependencies,
  operatorId: string,
  rewardId: string,
  input: RewardInput,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db } = transaction;
    const [stored] = await db
      .select()
      .from(rewards)
      .where(eq(rewards.id, rewardId))
      .for('no key update');
    const stock = stored ? resolveStock(input, stored.stock) : input.stock;
    // Past redemptions are shown by the kind of their reward, so the kind is fixed.
    const row = { ...input, id: rewardId, stock, kind: stored?.kind ?? input.kind };
    await db.insert(rewards).values(row).onConflictDoUpdate({ target: rewards.id, set: row });
    await recordAuditEntry(transaction, operatorId, {
      action: stored ? 'reward_edited' : 'reward_created',
      subjectId: rewardId,
      subject: input.name,
      details: { stock },
    });
  });
}

export function recordGiftSettlement(
  dependencies: Dependencies,
  operatorId: string,
  redemptionId: string,
  { status, note }: GiftSettlement,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const rows = await transaction.db
      .select({ status: redemptions.status, name: rewards.name })
      .from(redemptions)
      .innerJoin(rewards, eq(rewards.id, redemptions.rewardId))
      .where(eq(redemptions.id, redemptionId))
      .for('update', { of: redemptions });
    const gift = getRowOrNotFound(rows, 'redemption');
    if (gift.status === status) return;
    await settleGift(transaction, redemptionId, status, note);
    await recordAuditEntry(transaction, operatorId, {
      action: `gift_${status}`,
      subjectId: redemptionId,
      subject: gift.name,
    });
  });
}
