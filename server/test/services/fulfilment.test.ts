import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createAdmin, createExpert } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  createClaimedCheck,
  createDeliveredCheck,
  getOrder,
  payAndClaim,
  placeOutsourcing,
  sendReport,
  sendUpdate,
} from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const NOTE = { kind: 'note', text: 'Started screening.' };

async function createClaimedOutsourcing() {
  const admin = await createAdmin();
  const order = await placeOutsourcing(admin);
  return { admin, order, expert: await payAndClaim(admin, order) };
}

function getExpertOrder({ expert, order }) {
  return request(expert).get(`/expert-orders/${order.id}`);
}

test('an unpaid order has no thread', async () => {
  expect((await placeOutsourcing(await createAdmin())).threadId).toBeNull();
});

test('the order names the expert who claimed it', async () => {
  const { admin, order } = await createClaimedOutsourcing();

  expect(await getOrder(admin, order)).toMatchObject({ status: 'paid', expertName: 'Grace Chen' });
});

test('the company sees each posting and candidate', async () => {
  const job = await createClaimedOutsourcing();
  const updates = [
    { kind: 'posting', channel: 'liepin', url: 'https://jobs.example/1', text: '' },
    { kind: 'candidate', candidateName: '徐嘉明', text: 'Six years in payments.' },
  ];

  for (const update of updates) await getBody(sendUpdate(job, update));

  expect(await getOrder(job.admin, job.order)).toMatchObject({ status: 'in_progress', updates });
});

test('a repeated update is stored once', async () => {
  const job = await createClaimedOutsourcing();
  const updateId = randomUUID();
  await getBody(sendUpdate(job, NOTE, updateId));

  await getBody(sendUpdate(job, NOTE, updateId));

  expect((await getOrder(job.admin, job.order)).updates).toHaveLength(1);
});

test('refuses a posting on a channel that was not ordered', async () => {
  const update = { kind: 'posting', channel: 'campus', text: '' };

  expect((await sendUpdate(await createClaimedOutsourcing(), update)).status).toBe(400);
});

test.each([
  ['read', getExpertOrder],
  ['update', (job) => sendUpdate(job, NOTE)],
  ['deliver', sendReport],
])('an expert cannot %s an order that another has claimed', async (_name, sendRequest) => {
  const job = { ...(await createClaimedOutsourcing()), expert: await createExpert() };

  expect((await sendRequest(job)).status).toBe(404);
});

test('the company downloads the delivered file', async () => {
  const { order } = await createDeliveredCheck();

  const response = await request().get(order.report.url);

  expect([order.status, order.report.name, response.body.toString()]).toEqual([
    'delivered',
    '背调报告.pdf',
    '%PDF',
  ]);
});

test('a repeated delivery keeps the first file', async () => {
  const check = await createDeliveredCheck();

  await getBody(sendReport(check, { name: 'second.pdf' }));

  expect((await getOrder(check.admin, check.order)).report.name).toBe('背调报告.pdf');
});

test('an empty file delivers nothing', async () => {
  const job = await createClaimedOutsourcing();

  expect((await sendReport(job, { bytes: Buffer.alloc(0) })).body.code).toBe('empty_file');
  expect((await getOrder(job.admin, job.order)).status).toBe('paid');
});

test("the expert sees the candidate's phone number only until delivery", async () => {
  const check = await createClaimedCheck();
  expect((await getBody(getExpertOrder(check))).candidatePhone).toBe(check.candidate.phone);

  await getBody(sendReport(check));

  expect((await getBody(getExpertOrder(check))).candidatePhone).toBeNull();
});

test('an error after the commit of a delivery does not delete its report', async () => {
  const job = await createClaimedOutsourcing();
  vi.spyOn(server.dependencies.realtime, 'to').mockImplementationOnce(() => {
    throw new Error('connection lost');
  });

  const { status } = await sendReport(job);

  expect(status).toBe(500);
  expect((await getOrder(job.admin, job.order)).report).not.toBeNull();
});
