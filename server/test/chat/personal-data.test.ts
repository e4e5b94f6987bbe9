import { expect, test } from 'vitest';
import { eraseChatData, exportChatData } from '../../src/modules/chat/personal-data.ts';
import { createAdmin, createRecruiter } from '../support/accounts.ts';
import {
  createConversation,
  createOrderThread,
  getLastMessage,
  getThread,
  listThreadIds,
  sendFile,
  sendText,
} from '../support/chat.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

test('exports both sides of an own thread', async () => {
  const { owner, expert, thread } = await createConversation();
  await getBody(sendText(expert, thread, 'Six months'));

  expect(await exportChatData(server.dependencies, owner.id)).toMatchObject([
    { isOwn: true, text: 'How long may probation last?' },
    { isOwn: false, text: null },
    { isOwn: false, text: 'Six months' },
  ]);
});

test('erasing an owner deletes their threads', async () => {
  const { owner, expert, thread } = await createConversation();
  await getBody(sendFile(expert, thread));

  await eraseChatData(server.dependencies, owner.id);

  expect(await listThreadIds(expert)).toEqual([]);
});

test("erasing a recruiter empties their messages in the company's order thread", async () => {
  const admin = await createAdmin();
  const recruiter = await createRecruiter(admin);
  const thread = await createOrderThread(recruiter);
  await getBody(sendText(recruiter, thread, 'Call me'));

  await eraseChatData(server.dependencies, recruiter.id);

  expect(await getLastMessage(admin, thread)).toMatchObject({ kind: 'text', text: null });
});

test('erasing an expert returns their open threads to the queue', async () => {
  const { owner, expert, thread } = await createConversation();

  await eraseChatData(server.dependencies, expert.id);

  expect((await getThread(owner, thread)).expert).toBeNull();
});

test('exports only their own messages from a company that the owner has left', async () => {
  const admin = await createAdmin();
  const { owner, expert, thread } = await createConversation(await createRecruiter(admin));
  await getBody(request(admin).delete(`/team/members/${owner.id}`));
  await getBody(sendText(expert, thread, 'Six months'));

  expect(await exportChatData(server.dependencies, owner.id)).toMatchObject([{ isOwn: true }]);
});
