import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { waitForJobs } from '../../dev/jobs.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { messages } from '../../src/modules/chat/tables.ts';
import { orders } from '../../src/modules/orders/tables.ts';
import { eraseServicesData, exportServicesData } from '../../src/modules/services/personal-data.ts';
import { getLastMessage, getMessagePage, listTexts, sendFile, sendText } from '../support/chat.ts';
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

describe("the order's thread", () => {
  async function createDiscussedCheck() {
    const check = await createClaimedCheck();
    const thread = { id: (await getOrder(check.admin, check.order)).threadId };
    await getBody(sendText(check.admin, thread, 'Any news?'));
    const textMessage = await getBody(
      sendText(check.expert, thread, 'The degree is not on record.'),
    );
    await getBody(sendFile(check.expert, thread));
    return {
      ...check,
      thread,
      textMessage,
      fileMessage: await getLastMessage(check.admin, thread),
    };
  }

  async function getStoredMessage({ id }) {
    const [row] = await server.dependencies.db.select().from(messages).where(eq(messages.id, id));
    return row;
  }

  test("revoking withholds the expert's text and keeps the company's", async () => {
    const check = await createDiscussedCheck();

    await getBody(sendAnswer(check, 'revoked'));

    expect(await listTexts(check.admin, check.thread)).toEqual(['Any news?', null]);
  });

  test("revoking after delivery withholds the expert's attachment", async () => {
    const check = await createDiscussedCheck();
    await getBody(sendReport(check));

    await getBody(sendAnswer(check, 'revoked'));

    const { items } = await getMessagePage(check.admin, check.thread);
    expect(items.find(({ kind }) => kind === 'file').file).toBeNull();
    expect((await request().get(check.fileMessage.file.url)).status).toBe(404);
  });

  test('a system line says why the messages are withheld', async () => {
    const check = await createDiscussedCheck();

    await getBody(sendAnswer(check, 'revoked'));

    const { systemText } = await getLastMessage(check.admin, check.thread);
    expect(systemText.en).toContain('no longer shown, because the candidate withdrew');
  });

  test("erasing a candidate erases the expert's text and attachment", async () => {
    const check = await createDiscussedCheck();
    const { fileId } = await getStoredMessage(check.fileMessage);

    await eraseCandidate(check);
    await waitForJobs(server.dependencies);

    expect((await getStoredMessage(check.textMessage)).text).toBeNull();
    expect(existsSync(server.dependencies.videoStore.getPath(fileId))).toBe(false);
  });
});
