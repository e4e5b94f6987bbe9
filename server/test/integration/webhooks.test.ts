import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { companies } from '../../src/modules/accounts/tables.ts';
import { integrations } from '../../src/modules/integration/tables.ts';
import { enqueueWebhookEvent } from '../../src/modules/integration/webhook-events.ts';
import { createAdmin, createCandidate, createRecruiter } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

// "localhost" reaches the same receivers, and is not allowed.
useTestServer({ settings: { webhookAllowedHosts: ['127.0.0.1'], webhookTimeoutMs: 1000 } });

async function startReceiver(respond = (response) => response.end()) {
  const receiver = { requests: [], connectionCount: 0, respond, port: 0 };
  const httpServer = createServer(async (incoming, response) => {
    receiver.requests.push({
      url: incoming.url,
      headers: incoming.headers,
      body: await readText(incoming),
    });
    receiver.respond(response);
  });
  httpServer.on('connection', () => (receiver.connectionCount += 1)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return Object.assign(receiver, { port: httpServer.address().port });
}

const putWebhook = (admin, url) => request(admin).put('/integration/webhook').send({ url });

async function subscribeToWebhook(receiver, origin = 'http://127.0.0.1') {
  const admin = await createAdmin();
  const { secret } = await getBody(putWebhook(admin, `${origin}:${receiver.port}/hook`));
  return { admin, secret };
}

async function listSettledDeliveries(admin) {
  await waitForJobs(server.dependencies);
  return (await getBody(request(admin).get('/integration/deliveries'))).items;
}

async function sendTestEvent(admin) {
  await getBody(request(admin).post('/integration/test-events'));
  return (await listSettledDeliveries(admin))[0];
}

const verifyRequest = (secret, { body, headers }) => new Webhook(secret).verify(body, headers);

test('a test event is signed in the Standard Webhooks format', async () => {
  const receiver = await startReceiver();
  const { admin, secret } = await subscribeToWebhook(receiver);

  await sendTestEvent(admin);

  expect(verifyRequest(secret, receiver.requests[0])).toMatchObject({ type: 'test', data: {} });
});

test.each([
  ['timeout', null, () => undefined],
  ['error_status', 500, (response) => response.writeHead(500).end()],
  ['redirect', 302, (response) => response.writeHead(302, { location: '/elsewhere' }).end()],
])('a %s is shown to the admin and retried 3 times', async (outcome, httpStatus, respond) => {
  const receiver = await startReceiver(respond);
  const { admin } = await subscribeToWebhook(receiver);

  const delivery = await sendTestEvent(admin);

  expect(delivery).toMatchObject({
    status: 'failed',
    attempts: Array(4).fill({ outcome, httpStatus }),
  });
  expect(receiver.requests.map(({ url }) => url)).toEqual(Array(4).fill('/hook'));
});

test('a webhook to a loopback server that is not allowed makes no connection', async () => {
  const receiver = await startReceiver();
  const { admin } = await subscribeToWebhook(receiver, 'https://localhost');

  const { attempts } = await sendTestEvent(admin);

  expect([attempts[0].outcome, receiver.connectionCount]).toEqual(['blocked', 0]);
});

test('by default a webhook to a loopback address makes no connection', async () => {
  const { settings } = server.dependencies;
  settings.webhookAllowedHosts = [];
  onTestFinished(() => void (settings.webhookAllowedHosts = ['127.0.0.1']));
  const receiver = await startReceiver();
  const { admin } = await subscribeToWebhook(receiver, 'https://127.0.0.1');

  const { attempts } = await sendTestEvent(admin);

  expect([attempts[0].outcome, receiver.connectionCount]).toEqual(['blocked', 0]);
});

test.each(['http://localhost/hook', 'ftp://127.0.0.1/hook', 'hook'])(
  'refuses the URL %s',
  async (url) => {
    expect((await putWebhook(await createAdmin(), url)).body.code).toBe('webhook_url_invalid');
  },
);

test('Redeliver sends the event again with the same id', async () => {
  const receiver = await startReceiver((response) => response.writeHead(500).end());
  const { admin } = await subscribeToWebhook(receiver);
  const { id } = await sendTestEvent(admin);
  receiver.respond = (response) => response.end();

  await request(admin).post(`/integration/deliveries/${id}/redeliver`);

  expect(await listSettledDeliveries(admin)).toMatchObject([{ id, status: 'delivered' }]);
  expect(receiver.requests.at(-1).headers['webhook-id']).toBe(id);
});

test('a rotated signing secret stops being used at once', async () => {
  const receiver = await startReceiver();
  const { admin, secret: oldSecret } = await subscribeToWebhook(receiver);
  await request(admin).post('/integration/webhook-secret');

  await sendTestEvent(admin);

  expect(() => verifyRequest(oldSecret, receiver.requests[0])).toThrow('No matching signature');
});

test('the signing secret is not stored in the clear', async () => {
  const { secret } = await subscribeToWebhook(await startReceiver());

  const rows = await server.dependencies.db.select().from(integrations);

  expect(JSON.stringify(rows)).not.toContain(secret.slice('whsec_'.length));
});

test('a finished interview sends report.ready', async () => {
  const receiver = await startReceiver();
  const { admin } = await subscribeToWebhook(receiver);
  const { inviteCode } = await insertOpening(server.dependencies, admin.companyId);

  const { reportId } = await takeInterview(server.dependencies, await createCandidate(), {
    inviteCode,
  });
  await waitForJobs(server.dependencies);

  const events = receiver.requests.map(({ body }) => JSON.parse(body));
  expect(events.filter(({ type }) => type === 'report.ready')).toMatchObject([
    { data: { reportId } },
  ]);
});

test('an event whose transaction rolls back is not sent', async () => {
  const { admin } = await subscribeToWebhook(await startReceiver());

  await runInTransaction(server.dependencies, async (transaction) => {
    await enqueueWebhookEvent(transaction, admin.companyId, 'test', {});
    throw new Error('rollback');
  }).catch(() => undefined);

  expect(await listSettledDeliveries(admin)).toEqual([]);
});

test('a recruiter cannot open Integration', async () => {
  const recruiter = await createRecruiter(await createAdmin());

  expect((await request(recruiter).get('/integration')).status).toBe(403);
});

test('a suspended company receives no webhook', async () => {
  const receiver = await startReceiver();
  const { admin } = await subscribeToWebhook(receiver);

  await runInTransaction(server.dependencies, async (transaction) => {
    await enqueueWebhookEvent(transaction, admin.companyId, 'test', {});
    await transaction.db
      .update(companies)
      .set({ suspendedAt: server.clock.now() })
      .where(eq(companies.id, admin.companyId));
  });
  await waitForJobs(server.dependencies);

  expect(receiver.connectionCount).toBe(0);
});
