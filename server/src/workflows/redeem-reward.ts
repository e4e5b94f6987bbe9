import { and, eq, gt, sql } from 'drizzle-orm';
import { getOnlyRow } from '../db/rows.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../http/errors.ts';
import { parsePhone } from '../modules/accounts/phone.ts';
import type { User } from '../modules/accounts/schemas.ts';
import { lockUser } from '../modules/accounts/service.ts';
import { openCoachingThread } from '../modules/chat/threads.ts';
import { spendPoints } from '../modules/points/service.ts';
import { getReward } from '../modules/rewards/listing.ts';
import { listRedemptions } from '../modules/rewards/redemptions.ts';
import type { Redemption, RedemptionRequest, Reward } from '../modules/rewards/schemas.ts';
import { redemptions, rewards } from '../modules/rewards/tables.ts';
import { publishChange } from '../realtime/changes.ts';

type Fulfilment = Pick<typeof redemptions.$inferInsert, 'status' | 'threadId' | 'deliveryAddress'>;

async function decrementStock({ db }: Dependencies, rewardId: string): Promise<void> {
  const rows = await db
    .update(rewards)
    .set({ stock: sql`${rewards.stock} - 1` })
    .where(and(eq(rewards.id, rewardId), gt(rewards.stock, 0)))
    .returning({ id: rewards.id });
  if (rows.length === 0) throw new ConflictError('out_of_stock', `reward ${rewardId} has stock 0`);
}

async function startFulfilment(
  transaction: Dependencies,
  userId: string,
  reward: Reward,
  { deliveryAddress }: RedemptionRequest,
): Promise<Fulfilment> {
  if (reward.kind === 'service') {
    const options = { isPriority: true, subject: reward.name };
    return {
      status: 'delivered',
      threadId: await openCoachingThread(transaction, userId, options),
    };
  }
  if (!deliveryAddress)
    throw new BadRequestError('invalid_request', 'a gift needs deliveryAddress');
  return {
    status: 'awaiting_shipment',
    deliveryAddress: { ...deliveryAddress, phone: parsePhone(deliveryAddress.phone) },
  };
}

async function createRedemption(
  transaction: Dependencies,
  user: User,
  rewardId: string,
  request: RedemptionRequest,
): Promise<void> {
  const reward = await getReward(transaction, user, rewardId);
  const { cost, availableAt } = reward;
  if (cost !== request.expectedCost) {
    throw new ConflictError(
      'reward_cost_changed',
      `expectedCost ${request.expectedCost} != cost ${cost}`,
    );
  }
  if (availableAt !== null) {
    throw new ConflictError(
      'gift_redeemed_recently',
      `available again at ${availableAt.toISOString()}`,
    );
  }
  await decrementStock(transaction, rewardId);
  await spendPoints(transaction, user.id, cost, request.id);
  await transaction.db.insert(redemptions).values({
    ...(await startFulfilment(transaction, user.id, reward, request)),
    id: request.id,
    userId: user.id,
    rewardId,
    cost,
    createdAt: transaction.clock.now(),
  });
  publishChange(transaction, { userId: user.id }, 'rewards');
  publishChange(transaction, { role: 'operator' }, 'rewards');
}

export function redeemReward(
  dependencies: Dependencies,
  user: User,
  rewardId: string,
  request: RedemptionRequest,
): Promise<Redemption> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockUser(transaction, user.id);
    const isRedemption = eq(redemptions.id, request.id);
    const [existing] = await transaction.db.select().from(redemptions).where(isRedemption);
    if (!existing) await createRedemption(transaction, user, rewardId, request);
    else if (existing.userId !== user.id) throw new NotFoundError('redemption');
    return getOnlyRow((await listRedemptions(transaction, isRedemption, { limit: 1 })).items);
  });
}
