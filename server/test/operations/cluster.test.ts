import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startDevServer } from '../../dev/dev-server.ts';
import { createLoggingNotifier } from '../../dev/fakes.ts';
import { createCandidate } from '../support/accounts.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import {
  answerAndFinish,
  SAMPLE_VIDEO,
  sendChunk,
  startPractice,
  submitTake,
} from '../support/interviews.ts';
import { server, TEST_SETTINGS, useTestServer } from '../support/server.ts';

useTestServer();

let secondServer;
const secondNotifier = createLoggingNotifier();

beforeAll(async () => {
  secondServer = await startDevServer({
    databaseUrl: server.databaseUrl,
    storageDirectory: server.storageDirectory,
    settings: TEST_SETTINGS,
    adapters: { scorer: server.dependencies.scorer, notifier: secondNotifier },
  });
  // The servers find each other by heartbeat.
  const countServers = () => server.dependencies.realtime.sockets.adapter.serverCount();
  await vi.waitFor(async () => expect(await countServers()).toBe(2), { timeout: 20_000 });
});
afterAll(() => secondServer.stop());

test('an upload moves between servers', async () => {
  const candidate = await createCandidate();
  const [answer] = (await startPractice(candidate)).answers;
  const takeId = await submitTake(candidate, answer);
  await sendChunk(candidate, answer, { takeId, bytes: SAMPLE_VIDEO.subarray(0, 6000) });

  const lastChunk = {
    takeId,
    offset: 6000,
    bytes: SAMPLE_VIDEO.subarray(6000),
    url: secondServer.url,
  };

  expect((await getBody(sendChunk(candidate, answer, lastChunk))).hasVideo).toBe(true);
});

test('each job runs once', async () => {
  const score = vi.spyOn(server.dependencies.scorer, 'score');
  const candidate = await createCandidate();

  await answerAndFinish(candidate, await startPractice(candidate, { questionCount: 10 }));

  expect(score).toHaveBeenCalledTimes(10);
});

test('an event from one server reaches a socket on the other', async () => {
  const candidate = await createCandidate();
  const { changes } = await connectSocket(candidate, secondServer.url);

  await request(candidate).patch('/me').send({ displayName: 'Mei' });

  await expect.poll(() => changes).toEqual([{ topic: 'account' }]);
});

test('signing out on one server closes the socket on the other', async () => {
  const candidate = await createCandidate();
  const { socket } = await connectSocket(candidate, secondServer.url);

  await request(candidate).post('/auth/sign-out');

  await expect.poll(() => socket.connected).toBe(false);
});

test('a candidate connected to either server gets no SMS', async () => {
  const candidate = await createCandidate();
  await connectSocket(candidate, secondServer.url);

  await answerAndFinish(candidate, await startPractice(candidate));

  const notifications = [...server.notifier.notifications, ...secondNotifier.notifications];
  expect(notifications.map(({ phone }) => phone)).not.toContain(candidate.phone);
});
