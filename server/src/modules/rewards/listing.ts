import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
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

/** A sort key that precedes every reward's, because a cost is positive. */
const FIRST_PAGE_SORT_KEY = [0, '00000000-0000-0000-0000-000000000000'];

/** Selects the rewards after a cursor, by cost and id. `getCostCursorParams` gives its values. */
export const isAfterCostCursor = sql`(${rewards.cost}, ${rewards.id}) > (
  ${sql.placeholder('cursorCost')}, ${sql.placeholder('cursorId')}
)`;

export function getCostCursorParams(cursor: string | undefined): Record<string, unknown> {
  const [cursorCost, cursorId] =
    cursor === undefined ? FIRST_PAGE_SORT_KEY : decodeCursor(CostCursor, cursor);
  return { cursorCost, cursorId };
}

function selectRewards(db: Database, condition: SQL) {
  const recentGiftRedemption = db
    .select({ createdAt: redemptions.createdAt })
    .from(redemptions)
    .where(
      and(
        eq(rewards.kind, 'gift'),
        eq(redemptions.rewardId, rewards.id),
        eq(redemptions.userId, sql.placeholder('userId')),
        gt(redemptions.createdAt, sql.placeholder('cooldownStart')),
        // A literal, so that the prepared plan can use the statistics of this column.
        sql`${redemptions.status} <> 'cancelled'`,
      ),
    )
    .orderBy(desc(redemptions.createdAt))
    .limit(1)
    .as('recent_redemption');
  const { id, kind, icon, name, description, cost, stock } = rewards;
  const availableAt = sql`${recentGiftRedemption.createdAt} + ${GIFT_COOLDOWN_MS} * interval '1 millisecond'`;
  return db
    .select({
      id,
      kind,
      icon,
      name,
      description,
      cost,
      stock,
      availableAt: availableAt.mapWith(redemptions.createdAt) as SQL<Date | null>,
    })
    .from(rewards)
    .leftJoinLateral(recentGiftRedemption, sql`true`)
    .where(
      and(
        eq(rewards.isListed, true),
        sql`${rewards.audience} = any(${sql.placeholder('audiences')})`,
        condition,
      ),
    );
}

/** The values of the placeholders in `selectRewards`. */
function getUserParams({ clock }: Dependencies, user: User): Record<string, unknown> {
  return {
    userId: user.id,
    audiences: AUDIENCES_BY_ROLE[user.role],
    cooldownStart: addMilliseconds(clock.now(), -GIFT_COOLDOWN_MS),
  };
}

const getPageQuery = prepareOnce((db) =>
  selectRewards(db, isAfterCostCursor)
    .orderBy(rewards.cost, rewards.id)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_rewards'),
);

/** Cheapest first. */
export async function listRewards(
  dependencies: Dependencies,
  user: User,
  { cursor, limit }: PageQuery,
): Promise<Page<Reward>> {
  const rows = await getPageQuery(dependencies.db).execute({
    ...getUserParams(dependencies, user),
    ...getCostCursorParams(cursor),
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, ({ cost, id }) => [cost, id]);
}

export async function getReward(
  dependencies: Dependencies,
  user: User,
  rewardId: string,
): Promise<Reward> {
  const query = selectRewards(dependencies.db, eq(rewards.id, rewardId));
  return getRowOrNotFound(await query.execute(getUserParams(dependencies, user)), 'reward');
}
