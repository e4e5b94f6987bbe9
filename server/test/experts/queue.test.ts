import { beforeEach, expect, test } from 'vitest';
import { threads } from '../../src/modules/chat/tables.ts';
import { closeOrderThread, openCoachingThread } from '../../src/modules/chat/threads.ts';
import { createAdmin, createCandidate, createExpert } from '../support/accounts.ts';
import {
  askExpert,
  claimThread,
  createConversation,
  createOrderThread,
  getThread,
  listTexts,
  listThreadIds,
} from '../support/chat.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

beforeEach(async () => {
  await server.dependencies.db.delete(threads);
});

const getQueue = async (query = {}) =>
  getBody(
    request(await createExpert())
      .get('/expert/queue')
      .query(query),
  );
const getIds = (page) => page.items.map((item) => item.id);
const handOver = (expert, thread, expertId) =>
  request(expert).post(`/threads/${thread.id}/handover`).send({ expertId });

test('counts the unclaimed threads beyond the first page', async () => {
  await createConversation();
  for (let index = 0; index < 25; index += 1) await askExpert(await createCandidate());

  const body = await getBody(request(await createExpert()).get('/expert/queue/count'));

  expect(body).toEqual({ queuedCount: 25 });
});

test('pages through priority items first, then the oldest', async () => {
  const candidate = await createCandidate();
  const firstQuestion = await askExpert(candidate);
  server.clock.advance(1000);
  const secondQuestion = await askExpert(candidate);
  const priorityId = await openCoachingThread(server.dependencies, candidate.id, {
    isPriority: true,
  });

  const firstPage = await getQueue({ limit: 1 });
  const secondPage = await getQueue({ cursor: firstPage.nextCursor });

  expect([getIds(firstPage), getIds(secondPage)]).toEqual([
    [priorityId],
    [firstQuestion.id, secondQuestion.id],
  ]);
});

test('is closed to other roles', async () => {
  expect((await request(await createAdmin()).get('/expert/queue')).status).toBe(403);
});

test('tells connected experts of a new item', async () => {
  const { changes } = await connectSocket(await createExpert());

  await askExpert(await createCandidate());

  await expect.poll(() => changes).toContainEqual({ topic: 'queue' });
});

test('gives an item to one of two experts who claim it at once', async () => {
  const thread = await askExpert(await createCandidate());
  const experts = [await createExpert(), await createExpert()];

  const responses = await Promise.all(experts.map((expert) => claimThread(expert, thread)));

  expect(responses.map((response) => response.body.code ?? 'claimed').sort()).toEqual([
    'claimed',
    'thread_claimed',
  ]);
});

test('accepts a repeated claim by the same expert', async () => {
  const { expert, thread } = await createConversation();

  expect((await claimThread(expert, thread)).status).toBe(204);
});

test('drops a claimed item', async () => {
  await createConversation();

  expect(getIds(await getQueue())).toEqual([]);
});

test('drops the item of a closed order', async () => {
  const thread = await createOrderThread(await createAdmin());

  await closeOrderThread(server.dependencies, thread.orderId);

  expect(getIds(await getQueue())).toEqual([]);
});

test('takes back a thread that is handed over to nobody', async () => {
  const { expert, thread } = await createConversation();

  await getBody(handOver(expert, thread, null));

  expect((await getQueue()).items).toMatchObject([{ id: thread.id, isHandedOver: true }]);
});

test('a handover moves the thread and its history to the colleague', async () => {
  const { expert, thread } = await createConversation();
  const colleague = await createExpert();

  await getBody(handOver(expert, thread, colleague.id));

  expect(await listTexts(colleague, thread)).toEqual(['How long may probation last?']);
  expect(await listThreadIds(expert)).toEqual([]);
});

test('refuses a handover to a user who is not an expert', async () => {
  const { expert, thread } = await createConversation();

  expect((await handOver(expert, thread, (await createCandidate()).id)).status).toBe(404);
});

test('lists a colleague with the number of their open threads', async () => {
  const { expert } = await createConversation();

  const colleagues = await getBody(request(await createExpert()).get('/expert/colleagues'));

  expect(colleagues).toContainEqual({
    id: expert.id,
    displayName: 'Grace Chen',
    openThreadCount: 1,
  });
});

test("does not let an expert close another expert's thread", async () => {
  const { owner, thread } = await createConversation();

  await request(await createExpert()).post(`/threads/${thread.id}/close`);

  expect((await getThread(owner, thread)).closedAt).toBeNull();
});

test("does not let an expert close an undelivered order's thread", async () => {
  const thread = await createOrderThread(await createAdmin());
  const expert = await createExpert();
  await getBody(claimThread(expert, thread));

  expect((await request(expert).post(`/threads/${thread.id}/close`)).body.code).toBe(
    'thread_has_open_order',
  );
});
