import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import type { Role, User } from '../accounts/schemas.ts';
import type { Reward, RewardAudience } from './schemas.ts';
import { redemptions, rewards } from './tables.ts';

const GIFT_COOLDOWN_MS = 30 * DAY_MS;

const AUDIENCES_BY_ROLE: Record<Role, RewardAudience[]> = {
  candidate: ['candidate', 'all'],
  employer_admin: ['employer', 'all'],
  recruiter: ['employer', 'all'],
  expert: [],
  operator: [],
};

const CostCursor = z.tuple([z.int32(), z.uuid()]);

/** Selects the rewards after `cursor`, in the order of cost and id. */
export function buildCostCursorCondition(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [cost, id] = decodeCursor(CostCursor, cursor);
  return sql`(${rewards.cost}, ${rewards.id}) > (${cost}, ${id})`;
}

async function selectRewards(
  { db, clock }: Dependencies,
  user: User,
  condition: SQL | undefined,
  limit: number,
): Promise<Reward[]> {
  const rows = await db
    .select()
    .from(rewards)
    .where(
      and(
        eq(rewards.isListed, true),
        inArray(rewards.audience, AUDIENCES_BY_ROLE[user.role]),
        condition,
      ),
    )
    .orderBy(rewards.cost, rewards.id)
    .limit(limit);
  const recentRedemptions = await db
    .select({ rewardId: redemptions.rewardId, createdAt: redemptions.createdAt })
    .from(redemptions)
    .where(
      and(
        eq(redemptions.userId, user.id),
        gt(redemptions.createdAt, addMilliseconds(clock.now(), -GIFT_COOLDOWN_MS)),
        ne(redemptions.status, 'cancelled'),
      ),
    );
  return rows.map((reward) => {
    const recent =
      reward.kind === 'gift' && recentRedemptions.find(({ rewardId }) => rewardId === reward.id);
    return {
      ...reward,
      availableAt: recent ? addMilliseconds(recent.createdAt, GIFT_COOLDOWN_MS) : null,
    };
  });
}

/** Cheapest first. */
export async function listRewards(
  dependencies: Dependencies,
  user: User,
  { cursor, limit }: PageQuery,
): Promise<Page<Reward>> {
  const rows = await selectRewards(dependencies, user, buildCostCursorCondition(cursor), limit + 1);
  return buildPage(rows, limit, ({ cost, id }) => [cost, id]);
}

export async function getReward(
  dependencies: Dependencies,
  user: User,
  rewardId: string,
): Promise<Reward> {
  return getRowOrNotFound(
    await selectRewards(dependencies, user, eq(rewards.id, rewardId), 1),
    'reward',
  );
}
