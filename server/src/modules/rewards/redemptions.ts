import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import { notifyUser } from '../notifications/service.ts';
import { awardPoints } from '../points/service.ts';
import type { Redemption } from './schemas.ts';
import { redemptions, rewards } from './tables.ts';

/** Checks no access: `condition` must. */
export async function listRedemptions(
  { db }: Dependencies,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Redemption>> {
  const page = buildNewestFirstClauses(redemptions.createdAt, redemptions.id, cursor);
  const { id, kind, icon, name } = rewards;
  const rows = await db
    .select({ ...getTableColumns(redemptions), reward: { id, kind, icon, name } })
    .from(redemptions)
    .innerJoin(rewards, eq(rewards.id, redemptions.rewardId))
    .where(and(condition, page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

const SETTLEMENT_TITLES = {
  shipped: { en: 'Your gift is on its way', zh: '你的礼品已寄出' },
  cancelled: {
    en: 'Your gift was cancelled and your points returned',
    zh: '礼品兑换已取消，积分已退回',
  },
};

/** Ships a gift, or cancels it and restores the points and the stock. Needs a transaction. */
export async function settleGift(
  transaction: Dependencies,
  redemptionId: string,
  status: 'shipped' | 'cancelled',
  note: string | null,
): Promise<void> {
  const { db } = transaction;
  const isRedemption = eq(redemptions.id, redemptionId);
  const rows = await db.select().from(redemptions).where(isRedemption).for('update');
  const { userId, rewardId, cost, status: storedStatus } = getRowOrNotFound(rows, 'redemption');
  if (storedStatus === status) return;
  if (storedStatus !== 'awaiting_shipment') {
    throw new ConflictError('redemption_settled', `redemption has status ${storedStatus}`);
  }

  await db.update(redemptions).set({ status, note }).where(isRedemption);
  const isReward = eq(rewards.id, rewardId);
  if (status === 'cancelled') {
    await db
      .update(rewards)
      .set({ stock: sql`${rewards.stock} + 1` })
      .where(isReward);
    await awardPoints(transaction, {
      userId,
      delta: cost,
      reason: 'refund',
      sourceKey: redemptionId,
    });
  }
  const reward = getRowOrNotFound(await db.select().from(rewards).where(isReward), 'reward');
  await notifyUser(transaction, userId, {
    category: 'orders',
    title: SETTLEMENT_TITLES[status],
    body: reward.name,
    target: { type: 'redemptions' },
  });
  publishChange(transaction, { userId }, 'rewards');
  publishChange(transaction, { role: 'operator' }, 'rewards');
}
