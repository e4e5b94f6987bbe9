import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { waitForJobs } from '../../dev/jobs.ts';
import { failedJobs } from '../../src/db/tables.ts';
import { awardPoints } from '../../src/modules/points/service.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  listAuditActions,
  listItems,
  operator,
  sendPut,
  useOperator,
} from '../support/operator.ts';
import { listRefunds, placeQuotaOrder, sendNotification } from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

describe('rewards', () => {
  const GIFT = {
    kind: 'gift',
    audience: 'all',
    icon: 'cup',
    name: { en: 'Mug', zh: '马克杯' },
    description: { en: 'A mug.', zh: '一只杯子。' },
    cost: 20,
    stock: 5,
    isListed: true,
  };

  /** A gift with stock 5, of which a candidate has redeemed one. */
  async function createRedemption() {
    const [rewardId, id, candidate] = [randomUUID(), randomUUID(), await createCandidate()];
    await getBody(sendPut(`rewards/${rewardId}`, GIFT));
    await awardPoints(server.dependencies, {
      userId: candidate.id,
      delta: 20,
      reason: 'course',
      sourceKey: id,
    });
    const deliveryAddress = { recipient: 'Lin Yue', phone: '13800138000', address: '1 Park Road' };
    await getBody(
      request(candidate)
        .post(`/rewards/${rewardId}/redemptions`)
        .send({ id, expectedCost: 20, deliveryAddress }),
    );
    return { id, rewardId, candidate };
  }
  const getStock = async (rewardId) =>
    (await listItems('rewards')).find(({ id }) => id === rewardId).stock;
  const sendSettlement = ({ id }, status) =>
    sendPut(`gifts/${id}/settlement`, { status, note: 'SF 1234' });

  test('an edit that leaves the stock alone keeps a redemption made meanwhile', async () => {
    const { rewardId } = await createRedemption();

    await getBody(sendPut(`rewards/${rewardId}`, { ...GIFT, cost: 25, previousStock: 5 }));

    expect(await getStock(rewardId)).toBe(4);
  });

  test('refuses a new stock that was based on an outdated one', async () => {
    const { rewardId } = await createRedemption();

    const { body } = await sendPut(`rewards/${rewardId}`, { ...GIFT, stock: 15, previousStock: 5 });

    expect(body).toMatchObject({ code: 'stock_changed', details: { stock: 4 } });
  });

  test('a shipped gift has its tracking note', async () => {
    const redemption = await createRedemption();

    await getBody(sendSettlement(redemption, 'shipped'));

    expect(await listItems('gifts', { status: 'shipped' })).toMatchObject([
      { id: redemption.id, note: 'SF 1234' },
    ]);
  });

  test('cancelling twice restores the stock and is logged once', async () => {
    const redemption = await createRedemption();

    await Promise.all([1, 2].map(() => getBody(sendSettlement(redemption, 'cancelled'))));

    expect([await getStock(redemption.rewardId), await listAuditActions(redemption.id)]).toEqual([
      5,
      ['gift_cancelled'],
    ]);
  });
});

describe('failed jobs', () => {
  async function insertFailedJob(name, payload) {
    const [job] = await server.dependencies.db
      .insert(failedJobs)
      .values({ name, payload, error: 'EIO' })
      .returning();
    return job;
  }
  const sendRetry = ({ id }) => request(operator).post(`/operator/failed-jobs/${id}/retry`);

  test('Retry runs the job again', async () => {
    const { videoStore } = server.dependencies;
    const assetId = randomUUID();
    await videoStore.write(assetId, Buffer.from('video'));

    await getBody(sendRetry(await insertFailedJob('remove_assets', { assetIds: [assetId] })));

    await waitForJobs(server.dependencies);
    expect(existsSync(videoStore.getPath(assetId))).toBe(false);
  });

  test('a discarded job leaves the list', async () => {
    const { id } = await insertFailedJob('remove_assets', { assetIds: [] });

    await getBody(request(operator).delete(`/operator/failed-jobs/${id}`));

    expect((await listItems('failed-jobs')).map((job) => job.id)).not.toContain(id);
  });

  test('a refused Retry rolls back its audit entry', async () => {
    const job = await insertFailedJob('removed_task', {});

    const { body } = await sendRetry(job);

    expect([body.code, await listAuditActions(job.id)]).toEqual(['unknown_job', []]);
  });
});

describe('the audit log', () => {
  test('names the operator and both amounts of a price change', async () => {
    await getBody(sendPut('prices/identity', { amountFen: 2500 }));

    expect(await listItems('audit-entries', { action: 'price_changed' })).toMatchObject([
      {
        operator: { displayName: 'Sun Hao' },
        subjectId: 'identity',
        details: { previousAmountFen: 2000, amountFen: 2500 },
      },
    ]);
  });

  test('records a completed refund', async () => {
    const order = await placeQuotaOrder(await createAdmin());
    await getBody(sendNotification(order, { amountFen: 1 }));
    const [{ id }] = await listRefunds(order);

    await getBody(request(operator).post(`/operator/refunds/${id}/complete`));

    expect(await listAuditActions(id)).toEqual(['refund_completed']);
  });
});
