import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectSocket, getBody, request } from '../support/client.ts';
import {
  createConversation,
  getLastMessage,
  getMessagePage,
  listTexts,
  sendText,
} from '../support/chat.ts';
import { useTestServer } from '../support/server.ts';

useTestServer();

const QUESTION = 'How long may probation last?';

test('stores a message once when it is resent after a lost response', async () => {
  const { owner, expert, thread } = await createConversation();
  const messageId = randomUUID();
  const receipt = await getBody(sendText(owner, thread, 'Thanks', messageId));

  expect(await getBody(sendText(owner, thread, 'Thanks', messageId))).toEqual(receipt);
  expect(await listTexts(expert, thread)).toEqual([QUESTION, 'Thanks']);
});

test('stores a message once when resends are concurrent', async () => {
  const { owner, thread } = await createConversation();
  const messageId = randomUUID();

  await Promise.all(
    Array.from({ length: 8 }, () => getBody(sendText(owner, thread, 'Thanks', messageId))),
  );

  expect(await listTexts(owner, thread)).toEqual([QUESTION, 'Thanks']);
});

test("refuses the id of another sender's message", async () => {
  const { owner, expert, thread } = await createConversation();
  const { id } = await getBody(sendText(owner, thread, 'Hello'));

  expect((await sendText(expert, thread, 'Hi', id)).body.code).toBe('id_taken');
});

test('gives concurrent messages distinct sequences', async () => {
  const { owner, expert, thread } = await createConversation();

  const receipts = await Promise.all(
    [owner, expert, owner, expert].map((sender) => getBody(sendText(sender, thread, 'Hello'))),
  );

  expect(receipts.map((receipt) => receipt.sequence).sort()).toEqual([3, 4, 5, 6]);
});

test('tells a connected member of a new message', async () => {
  const { owner, expert, thread } = await createConversation();
  const { changes } = await connectSocket(owner);

  await getBody(sendText(expert, thread, 'Six months at most'));

  await expect.poll(() => changes).toContainEqual({ topic: 'messages', id: thread.id });
});

test('returns the messages that arrived while disconnected, in order', async () => {
  const { owner, expert, thread } = await createConversation();
  const { socket } = await connectSocket(owner);
  const { sequence } = await getLastMessage(owner, thread);
  socket.close();
  for (const text of ['First', 'Second', 'Third']) await getBody(sendText(expert, thread, text));

  await connectSocket(owner);

  expect(await listTexts(owner, thread, { after: sequence })).toEqual(['First', 'Second', 'Third']);
});

test('pages forward from a sequence without skipping a message', async () => {
  const { owner, thread } = await createConversation();
  for (const text of ['A', 'B', 'C']) await getBody(sendText(owner, thread, text));

  const page = await getMessagePage(owner, thread, { after: 2, limit: 2 });

  expect(page).toMatchObject({ items: [{ text: 'A' }, { text: 'B' }], hasMore: true });
});

test('pages back from the latest message to the first', async () => {
  const { owner, thread } = await createConversation();
  for (const text of ['A', 'B', 'C']) await getBody(sendText(owner, thread, text));

  const latestPage = await getMessagePage(owner, thread, { limit: 3 });
  const olderPage = await getMessagePage(owner, thread, { limit: 3, before: 3 });

  expect(latestPage).toMatchObject({
    items: [{ text: 'A' }, { text: 'B' }, { text: 'C' }],
    hasMore: true,
  });
  expect(olderPage).toMatchObject({
    items: [{ text: QUESTION }, { kind: 'system' }],
    hasMore: false,
  });
});

test.each([
  [4000, 200],
  [4001, 400],
  [0, 400],
])('answers a message of %i characters with status %i', async (length, status) => {
  const { owner, thread } = await createConversation();

  expect((await sendText(owner, thread, '好'.repeat(length))).status).toBe(status);
});

test('refuses a new message in a closed thread', async () => {
  const { owner, expert, thread } = await createConversation();
  await getBody(request(expert).post(`/threads/${thread.id}/close`));

  expect((await sendText(owner, thread, 'One more thing')).body.code).toBe('thread_closed');
});

test('acknowledges a resend after the thread has closed', async () => {
  const { owner, expert, thread } = await createConversation();
  const { id } = await getBody(sendText(owner, thread, 'Thanks'));
  await getBody(request(expert).post(`/threads/${thread.id}/close`));

  expect((await sendText(owner, thread, 'Thanks', id)).status).toBe(200);
});
