import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runCronTask, waitForJobs } from '../../dev/jobs.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { orders, prices } from '../../src/modules/orders/tables.ts';
import { createAdmin, createOperator, createRecruiter } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  getDownloadQuota,
  getOrder,
  placeQuotaOrder,
  postOrderAction,
  sendNotification,
  sendQuotaOrder,
} from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function setPackPrice(amountFen) {
  onTestFinished(() => server.dependencies.db.delete(prices));
  await getBody(
    request(await createOperator())
      .put('/operator/prices/quota_10')
      .send({ amountFen }),
  );
}

async function getPaymentUrl(admin, order) {
  return (await getBody(postOrderAction(admin, order, 'charge'))).paymentUrl;
}

test('lists the starting prices', async () => {
  const priceList = await getBody(request(await createAdmin()).get('/prices'));

  expect(
    priceList.quotaPacks.map(({ downloadCount, amountFen }) => [downloadCount, amountFen]),
  ).toEqual([
    [10, 9900],
    [50, 39_900],
    [200, 129_900],
  ]);
  expect(priceList.checks.map(({ amountFen }) => amountFen)).toEqual([2000, 5000, 12_000, 8000]);
  expect(priceList.outsourcingHireFen).toBe(200_000);
});

test('refuses an order at a price that the operator has changed', async () => {
  await setPackPrice(12_000);

  const response = await sendQuotaOrder(await createAdmin(), { amountFen: 9900 });

  expect(response.body.code).toBe('price_changed');
});

test('a repeated request adds no second order', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);

  await placeQuotaOrder(admin, { orderId: order.id });

  expect((await getBody(request(admin).get('/orders'))).items).toHaveLength(1);
});

test("notifies the admins of a recruiter's order", async () => {
  const admin = await createAdmin();

  const order = await placeQuotaOrder(await createRecruiter(admin));

  const { items } = await getBody(request(admin).get('/notifications'));
  expect(items).toMatchObject([{ target: { type: 'order', id: order.id } }]);
});

test("a recruiter's sixth order in a day reaches the admin's inbox without an SMS", async () => {
  const admin = await createAdmin();
  const recruiter = await createRecruiter(admin);

  for (let index = 0; index < 6; index += 1) await placeQuotaOrder(recruiter);
  await waitForJobs(server.dependencies);

  expect((await getBody(request(admin).get('/notifications'))).items).toHaveLength(6);
  expect(server.notifier.notifications.filter(({ phone }) => phone === admin.phone)).toHaveLength(
    5,
  );
});

test('a recruiter cannot pay', async () => {
  const recruiter = await createRecruiter(await createAdmin());
  const order = await placeQuotaOrder(recruiter);

  expect((await postOrderAction(recruiter, order, 'charge')).status).toBe(403);
});

test.each(['charge', 'cancel', 'repeat'])(
  "answers 404 to %s on another company's order",
  async (action) => {
    const order = await placeQuotaOrder(await createAdmin());

    expect((await postOrderAction(await createAdmin(), order, action)).status).toBe(404);
  },
);

test("hides another company's order", async () => {
  const order = await placeQuotaOrder(await createAdmin());

  expect((await request(await createAdmin()).get(`/orders/${order.id}`)).status).toBe(404);
});

test('paying twice reopens the same charge', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  const paymentUrl = await getPaymentUrl(admin, order);

  expect(await getPaymentUrl(admin, order)).toBe(paymentUrl);
});

test('paying after a refusal creates a new charge', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  const paymentUrl = await getPaymentUrl(admin, order);
  await getBody(sendNotification(order, { outcome: 'refused' }));

  expect(await getPaymentUrl(admin, order)).not.toBe(paymentUrl);
});

test('answers 503 if the gateway fails', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  vi.spyOn(server.paymentGateway, 'createCharge').mockRejectedValueOnce(new Error('timeout'));

  const response = await postOrderAction(admin, order, 'charge');

  expect([response.status, response.body.code]).toEqual([503, 'payment_unavailable']);
});

test.each([
  ['confirm', 10],
  ['refuse', 0],
  ['silent', 0],
])('the fake gateway action %s leaves a quota of %i', async (action, expectedQuota) => {
  const admin = await createAdmin();
  const paymentUrl = await getPaymentUrl(admin, await placeQuotaOrder(admin));

  await server.paymentGateway.settleCharge(paymentUrl.split('/').at(-1), action);

  expect(await getDownloadQuota(admin)).toBe(expectedQuota);
});

test.each([
  [29, 'pending_payment'],
  [31, 'cancelled'],
])(
  'after %i minutes the cron task leaves an unpaid order %s',
  async (minuteCount, expectedStatus) => {
    const order = await placeQuotaOrder(await createAdmin());
    server.clock.advance(minuteCount * MINUTE_MS);

    await runCronTask(server.dependencies, 'cancel_expired_orders');

    const [row] = await server.dependencies.db.select().from(orders).where(eq(orders.id, order.id));
    expect(row.status).toBe(expectedStatus);
  },
);

test('a paid order cannot be cancelled', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  await getBody(sendNotification(order));

  expect((await postOrderAction(admin, order, 'cancel')).body.code).toBe('order_not_pending');
});

test('Order again uses the current price and leaves the cancelled order unchanged', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  await getBody(postOrderAction(admin, order, 'cancel'));
  await setPackPrice(12_000);

  const nextOrder = await getBody(postOrderAction(admin, order, 'repeat'));

  expect(nextOrder).toMatchObject({ status: 'pending_payment', amountFen: 12_000 });
  expect(await getOrder(admin, order)).toMatchObject({ status: 'cancelled', amountFen: 9900 });
});

test('concurrent Order again requests add one order', async () => {
  const admin = await createAdmin();
  const order = await placeQuotaOrder(admin);
  server.clock.advance(31 * MINUTE_MS);

  const nextOrders = await Promise.all(
    [1, 2, 3].map(() => getBody(postOrderAction(admin, order, 'repeat'))),
  );

  expect(new Set(nextOrders.map(({ id }) => id)).size).toBe(1);
});
