import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, getStartOfShanghaiDay, MINUTE_MS } from '../../src/clock.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { awardPoints } from '../../src/modules/points/service.ts';
import { settleGift } from '../../src/modules/rewards/redemptions.ts';
import { rewards } from '../../src/modules/rewards/tables.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const DELIVERY_ADDRESS = { recipient: 'Lin Yue', phone: '138 0013 8000', address: '1 Park Road' };

const getBalance = async (user) => (await getBody(request(user).get('/points'))).balance;
const checkIn = (user) => getBody(request(user).post('/points/check-in'));

const grantPoints = (user, delta) =>
  runInTransaction(server.dependencies, (transaction) =>
    awardPoints(transaction, { userId: user.id, delta, reason: 'course', sourceKey: randomUUID() }),
  );

async function createCandidateWithPoints(balance) {
  const candidate = await createCandidate();
  await grantPoints(candidate, balance);
  return candidate;
}

async function createReward(options = {}) {
  const name = { en: 'Coaching', zh: '辅导' };
  const [reward] = await server.dependencies.db
    .insert(rewards)
    .values({
      kind: 'service',
      audience: 'candidate',
      icon: 'gift',
      name,
      description: name,
      cost: 20,
      stock: 1000,
      ...options,
    })
    .returning();
  return reward;
}

async function getStock({ id }) {
  const [reward] = await server.dependencies.db.select().from(rewards).where(eq(rewards.id, id));
  return reward.stock;
}

const postRedemption = (user, reward, changes = {}) =>
  request(user)
    .post(`/rewards/${reward.id}/redemptions`)
    .send({
      id: randomUUID(),
      expectedCost: reward.cost,
      deliveryAddress: DELIVERY_ADDRESS,
      ...changes,
    });

const cancelGift = ({ id }) =>
  runInTransaction(server.dependencies, (transaction) =>
    settleGift(transaction, id, 'cancelled', null),
  );

describe('check in', () => {
  test('20 concurrent requests award 2 points', async () => {
    const candidate = await createCandidate();

    await Promise.all(Array.from({ length: 20 }, () => checkIn(candidate)));

    expect(await getBody(request(candidate).get('/points'))).toEqual({
      balance: 2,
      hasCheckedInToday: true,
    });
  });

  test('awards again after midnight in Shanghai', async () => {
    const candidate = await createCandidate();
    const now = server.clock.now();
    server.clock.advance(
      getStartOfShanghaiDay(now).getTime() + 2 * DAY_MS - MINUTE_MS - now.getTime(),
    );
    await checkIn(candidate);

    server.clock.advance(2 * MINUTE_MS);

    expect((await checkIn(candidate)).balance).toBe(4);
  });

  test('a Shanghai day starts at 16:00 UTC', () => {
    expect(getStartOfShanghaiDay(new Date('2027-03-01T15:59:59Z'))).toEqual(
      new Date('2027-02-28T16:00:00Z'),
    );
  });
});

describe('redemption', () => {
  test('20 concurrent redemptions of the last item give one', async () => {
    const reward = await createReward({ stock: 1 });
    const candidates = await Promise.all(
      Array.from({ length: 20 }, () => createCandidateWithPoints(20)),
    );

    const responses = await Promise.all(
      candidates.map((candidate) => postRedemption(candidate, reward)),
    );

    const outcomes = responses.map(({ body }) => body.code ?? body.status).sort();
    expect(outcomes).toEqual(['delivered', ...Array(19).fill('out_of_stock')]);
  });

  test('a repeated request redeems once', async () => {
    const [candidate, reward, id] = [
      await createCandidateWithPoints(50),
      await createReward(),
      randomUUID(),
    ];

    await Promise.all([1, 2].map(() => getBody(postRedemption(candidate, reward, { id }))));

    expect(await getBalance(candidate)).toBe(30);
  });

  test('too few points leave the stock unchanged', async () => {
    const reward = await createReward({ stock: 1 });

    const { body } = await postRedemption(await createCandidateWithPoints(19), reward);

    expect([body.code, await getStock(reward)]).toEqual(['insufficient_points', 1]);
  });

  test('a cost that the user did not confirm is refused', async () => {
    const response = await postRedemption(
      await createCandidateWithPoints(50),
      await createReward(),
      {
        expectedCost: 10,
      },
    );

    expect(response.body.code).toBe('reward_cost_changed');
  });

  test('a service opens a priority thread at once', async () => {
    const candidate = await createCandidateWithPoints(20);

    const { threadId } = await getBody(postRedemption(candidate, await createReward()));

    expect((await getBody(request(candidate).get(`/threads/${threadId}`))).isPriority).toBe(true);
  });

  test("an employer cannot redeem a candidate's reward", async () => {
    expect((await postRedemption(await createAdmin(), await createReward())).status).toBe(404);
  });

  test.each([
    [29, 409],
    [30, 200],
  ])('the same gift after %i days gets status %i', async (dayCount, status) => {
    const [candidate, gift] = [
      await createCandidateWithPoints(40),
      await createReward({ kind: 'gift' }),
    ];
    await postRedemption(candidate, gift);
    // The request in between keeps the session from expiring.
    server.clock.advance(DAY_MS);
    await getBalance(candidate);
    server.clock.advance((dayCount - 1) * DAY_MS);

    expect((await postRedemption(candidate, gift)).status).toBe(status);
  });

  test('cancelling a gift twice restores its points and stock once', async () => {
    const [candidate, gift] = [
      await createCandidateWithPoints(20),
      await createReward({ kind: 'gift', stock: 1 }),
    ];
    const redemption = await getBody(postRedemption(candidate, gift));

    await Promise.all([cancelGift(redemption), cancelGift(redemption)]);

    expect([await getBalance(candidate), await getStock(gift)]).toEqual([20, 1]);
  });

  test('the balance is never negative and equals the sum of the history', async () => {
    const service = await createReward();
    const operations = {
      award: (user) => grantPoints(user, 15),
      checkIn,
      redeem: (user) => postRedemption(user, service),
      async redeemAndCancel(user) {
        const { ok, body } = await postRedemption(
          user,
          await createReward({ kind: 'gift', cost: 10 }),
        );
        if (ok) await cancelGift(body);
      },
    };
    const batches = fc.array(
      fc.array(fc.constantFrom(...Object.keys(operations)), { maxLength: 4 }),
      { maxLength: 4 },
    );

    await fc.assert(
      fc.asyncProperty(batches, async (operationBatches) => {
        const candidate = await createCandidate();
        for (const batch of operationBatches)
          await Promise.all(batch.map((name) => operations[name](candidate)));

        const { items } = await getBody(request(candidate).get('/points/entries?limit=100'));
        const balance = await getBalance(candidate);
        expect(balance).toBeGreaterThanOrEqual(0);
        expect(items.reduce((sum, { delta }) => sum + delta, 0)).toBe(balance);
      }),
      { numRuns: 20 },
    );
  });
});

test('a member of a suspended company cannot redeem a service', async () => {
  const admin = await createAdmin({ suspendedAt: new Date() });
  await grantPoints(admin, 20);
  const reward = await createReward({ audience: 'employer' });

  const { body } = await request(admin)
    .post(`/rewards/${reward.id}/redemptions`)
    .send({ id: randomUUID(), expectedCost: 20 });

  expect([body.code, await getBalance(admin)]).toEqual(['company_suspended', 20]);
});
