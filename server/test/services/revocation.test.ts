import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { waitForJobs } from '../../dev/jobs.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { orders } from '../../src/modules/orders/tables.ts';
import { eraseServicesData, exportServicesData } from '../../src/modules/services/personal-data.ts';
import { getBody, request } from '../support/client.ts';
import {
  createClaimedCheck,
  createDeliveredCheck,
  createGrantedCheck,
  createOrderedCheck,
  getOrder,
  listRefunds,
  sendAnswer,
  sendNotification,
  sendReport,
  sendUpdate,
} from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

function eraseCandidate({ candidate }) {
  return runInTransaction(server.dependencies, (transaction) =>
    eraseServicesData(transaction, candidate.id),
  );
}

test('revoking after payment cancels the order and lists the payment for refund', async () => {
  const check = await createClaimedCheck();

  await getBody(sendAnswer(check, 'revoked'));

  expect((await getOrder(check.admin, check.order)).status).toBe('cancelled');
  expect(await listRefunds(check.order)).toMatchObject([
    { reason: 'consent_revoked', amountFen: 7000 },
  ]);
});

test('the expert cannot deliver after a revocation', async () => {
  const check = await createClaimedCheck();
  await getBody(sendAnswer(check, 'revoked'));

  expect((await sendReport(check)).body.code).toBe('order_closed');
});

test("revoking withholds the expert's notes", async () => {
  const check = await createClaimedCheck();
  await getBody(sendUpdate(check, { kind: 'note', text: 'Degree confirmed.' }));

  await getBody(sendAnswer(check, 'revoked'));

  expect((await getOrder(check.admin, check.order)).updates).toEqual([]);
});

test('revoking after delivery keeps the order delivered and withholds the report', async () => {
  const check = await createDeliveredCheck();

  await getBody(sendAnswer(check, 'revoked'));

  expect(await getOrder(check.admin, check.order)).toMatchObject({
    status: 'delivered',
    report: null,
    isConsentRevoked: true,
    refunds: [],
  });
});

test('revoking stops a report link that was issued earlier', async () => {
  const check = await createDeliveredCheck();

  await getBody(sendAnswer(check, 'revoked'));

  expect((await request().get(check.order.report.url)).status).toBe(404);
});

test('a payment that races a revocation is listed for refund', async () => {
  const check = await createOrderedCheck();

  await Promise.all([
    getBody(sendNotification(check.order)),
    getBody(sendAnswer(check, 'revoked')),
  ]);

  expect(await getOrder(check.admin, check.order)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountFen: 7000 }],
  });
});

test('erasing a candidate cancels their undelivered check', async () => {
  const check = await createClaimedCheck();

  await eraseCandidate(check);

  expect(await getOrder(check.admin, check.order)).toMatchObject({
    status: 'cancelled',
    candidateName: null,
    refunds: [{ amountFen: 7000 }],
  });
});

test('erasing a candidate removes the delivered file', async () => {
  const check = await createDeliveredCheck();
  const { db, videoStore } = server.dependencies;
  const [{ reportFileId }] = await db.select().from(orders).where(eq(orders.id, check.order.id));

  await eraseCandidate(check);
  await waitForJobs(server.dependencies);

  expect(existsSync(videoStore.getPath(reportFileId))).toBe(false);
});

test("exports the candidate's answers", async () => {
  const { candidate } = await createGrantedCheck();

  expect(await exportServicesData(server.dependencies, candidate.id)).toMatchObject({
    backgroundCheckRequests: [{ companyName: 'Harbor Light Technology', answer: 'granted' }],
  });
});
