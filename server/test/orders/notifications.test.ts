import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runCronTask } from '../../dev/jobs.ts';
import { createSignedHeaders } from '../../src/http/signed-request.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { cancelExpiredOrders } from '../../src/modules/orders/state.ts';
import { payments } from '../../src/modules/orders/tables.ts';
import { createAdmin, createOperator } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  getDownloadQuota,
  getOrder,
  listRefunds,
  placeQuotaOrder,
  sendNotification,
} from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function createPendingOrder() {
  const admin = await createAdmin();
  return { admin, order: await placeQuotaOrder(admin) };
}

function countPayments(order) {
  return server.dependencies.db.$count(payments, eq(payments.orderId, order.id));
}

test('a confirmed payment marks the order paid and credits the quota', async () => {
  const { admin, order } = await createPendingOrder();

  await getBody(sendNotification(order));

  expect((await getOrder(admin, order)).status).toBe('paid');
  expect(await getDownloadQuota(admin)).toBe(10);
});

test.each([
  ['another secret', { secret: Buffer.from('another-secret').toString('base64') }],
  ['a stale timestamp', { sentAt: new Date(Date.now() - 6 * MINUTE_MS) }],
])('refuses a notification signed with %s', async (_name, options) => {
  const { admin, order } = await createPendingOrder();

  const response = await sendNotification(order, options);

  expect(response.status).toBe(401);
  expect(await getDownloadQuota(admin)).toBe(0);
  expect(await countPayments(order)).toBe(0);
});

test('refuses a notification without a signature', async () => {
  const { order } = await createPendingOrder();
  const body = { transactionId: 't', orderId: order.id, amountFen: 9900, outcome: 'paid' };

  expect((await request().post('/payments/notify').send(body)).status).toBe(401);
});

test('refuses a body that changed after signing', async () => {
  const { order } = await createPendingOrder();
  const body = JSON.stringify({
    transactionId: 't',
    orderId: order.id,
    amountFen: 9900,
    outcome: 'refused',
  });
  const headers = createSignedHeaders(server.dependencies.settings.paymentSecret, body);

  const response = await request()
    .post('/payments/notify')
    .set(headers)
    .send(body.replace('refused', 'paid'));

  expect(response.status).toBe(401);
});

test.each(['{', '{}', ''])('answers 400 to the signed body "%s"', async (body) => {
  const headers = createSignedHeaders(server.dependencies.settings.paymentSecret, body);

  expect((await request().post('/payments/notify').set(headers).send(body)).status).toBe(400);
});

test('credits once for 10 concurrent copies of a notification', async () => {
  const { admin, order } = await createPendingOrder();
  const transactionId = randomUUID();

  await Promise.all(
    Array.from({ length: 10 }, () => getBody(sendNotification(order, { transactionId }))),
  );

  expect(await getDownloadQuota(admin)).toBe(10);
  expect(await countPayments(order)).toBe(1);
});

test('lists a second payment of a paid order for refund', async () => {
  const { admin, order } = await createPendingOrder();
  await getBody(sendNotification(order));

  await getBody(sendNotification(order));

  expect(await getDownloadQuota(admin)).toBe(10);
  expect(await listRefunds(order)).toMatchObject([{ reason: 'already_paid', amountFen: 9900 }]);
});

test('lists a wrong amount for refund and leaves the order pending', async () => {
  const { admin, order } = await createPendingOrder();

  await getBody(sendNotification(order, { amountFen: 9899 }));

  expect((await getOrder(admin, order)).status).toBe('pending_payment');
  expect(await getDownloadQuota(admin)).toBe(0);
  expect(await listRefunds(order)).toMatchObject([{ reason: 'wrong_amount', amountFen: 9899 }]);
});

test.each([
  ['after', true],
  ['before', false],
])('lists a late payment for refund %s the cron task has run', async (_name, hasCronRun) => {
  const { admin, order } = await createPendingOrder();
  server.clock.advance(31 * MINUTE_MS);
  if (hasCronRun) await runCronTask(server.dependencies, 'cancel_expired_orders');

  await getBody(sendNotification(order));

  expect((await getOrder(admin, order)).status).toBe('cancelled');
  expect(await getDownloadQuota(admin)).toBe(0);
  expect(await listRefunds(order)).toMatchObject([{ reason: 'order_cancelled' }]);
});

test('a payment that races the cancellation is either credited or listed for refund', async () => {
  // The sweep runs on a server whose clock has passed the expiry.
  const clock = { now: () => new Date(server.clock.now().getTime() + 31 * MINUTE_MS) };
  for (let delayMs = 0; delayMs < 12; delayMs += 1) {
    const { admin, order } = await createPendingOrder();

    await Promise.all([
      getBody(sendNotification(order)),
      sleep(delayMs).then(() =>
        cancelExpiredOrders({ ...server.dependencies, clock }, admin.companyId),
      ),
    ]);

    const { status, refunds } = await getOrder(admin, order);
    expect([
      ['paid', 10, 0],
      ['cancelled', 0, 1],
    ]).toContainEqual([status, await getDownloadQuota(admin), refunds.length]);
  }
});

test('lists a payment for an unknown order for refund', async () => {
  const order = { id: randomUUID(), amountFen: 500 };

  await getBody(sendNotification(order));

  expect(await listRefunds(order)).toMatchObject([{ reason: 'unknown_order', companyName: null }]);
});

test('a refusal leaves the order pending', async () => {
  const { admin, order } = await createPendingOrder();

  await getBody(sendNotification(order, { outcome: 'refused' }));

  expect(await getOrder(admin, order)).toMatchObject({
    status: 'pending_payment',
    isPaymentRefused: true,
    refunds: [],
  });
});

test('a refund that the operator completes leaves the due list', async () => {
  const { order } = await createPendingOrder();
  await getBody(sendNotification(order, { amountFen: 1 }));
  const [refund] = await listRefunds(order);

  await getBody(request(await createOperator()).post(`/operator/refunds/${refund.id}/complete`));

  expect(await listRefunds(order)).toEqual([]);
  expect(await listRefunds(order, 'refunded')).toMatchObject([{ id: refund.id }]);
});

test('for any notifications, every fen received is either applied or due for refund', async () => {
  const notification = fc.record({
    index: fc.nat(3),
    amountFen: fc.constantFrom(9900, 9900, 100),
    outcome: fc.constantFrom('paid', 'paid', 'refused'),
  });
  const property = fc.asyncProperty(
    fc.array(notification, { maxLength: 6 }),
    async (notifications) => {
      const { admin, order } = await createPendingOrder();
      const receivedFenById = new Map();

      await Promise.all(
        notifications.map(({ index, amountFen, outcome }) => {
          const transactionId = `${order.id}-${index}-${amountFen}`;
          if (outcome === 'paid') receivedFenById.set(transactionId, amountFen);
          return getBody(sendNotification(order, { transactionId, amountFen, outcome }));
        }),
      );

      const { refunds } = await getOrder(admin, order);
      const refundFen = refunds.reduce((total, { amountFen }) => total + amountFen, 0);
      const receivedFen = [...receivedFenById.values()].reduce((total, fen) => total + fen, 0);
      expect((await getDownloadQuota(admin)) * 990 + refundFen).toBe(receivedFen);
    },
  );
  await fc.assert(property, { numRuns: 20 });
});
