import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { threads } from '../../src/modules/chat/tables.ts';
import { openOrderThread } from '../../src/modules/chat/threads.ts';
import { createCandidate, createExpert } from './accounts.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export function askExpert(owner, text = 'How long may probation last?') {
  return getBody(request(owner).post('/threads').send({ threadId: randomUUID(), text }));
}

export function claimThread(expert, thread) {
  return request(expert).post(`/threads/${thread.id}/claim`);
}

/** A question that an expert has claimed. The owner defaults to a new candidate. */
export async function createConversation(account?) {
  const owner = account ?? (await createCandidate());
  const expert = await createExpert({ displayName: 'Grace Chen' });
  const thread = await askExpert(owner);
  await getBody(claimThread(expert, thread));
  return { owner, expert, thread };
}

export async function createOrderThread(owner) {
  const orderId = randomUUID();
  const subject = { en: 'Background check', zh: '背景调查' };
  await openOrderThread(server.dependencies, {
    orderId,
    companyId: owner.companyId,
    ownerId: owner.id,
    subject,
  });
  const [thread] = await server.dependencies.db
    .select()
    .from(threads)
    .where(eq(threads.orderId, orderId));
  return { ...thread, orderId };
}

export function sendContent(sender, thread, content, messageId = randomUUID()) {
  return request(sender).put(`/threads/${thread.id}/messages/${messageId}`).send(content);
}

export function sendText(sender, thread, text, messageId = randomUUID()) {
  return sendContent(sender, thread, { kind: 'text', text }, messageId);
}

export function sendFile(sender, thread, options = {}) {
  const {
    name = 'offer.pdf',
    contentType = 'application/pdf',
    bytes = Buffer.from('%PDF'),
    messageId = randomUUID(),
  } = options;
  return request(sender)
    .put(`/threads/${thread.id}/messages/${messageId}/file`)
    .query({ name, contentType })
    .type('application/octet-stream')
    .send(bytes);
}

export function getMessagePage(viewer, thread, query = {}) {
  return getBody(request(viewer).get(`/threads/${thread.id}/messages`).query(query));
}

export async function getLastMessage(viewer, thread) {
  return (await getMessagePage(viewer, thread)).items.at(-1);
}

export async function listTexts(viewer, thread, query = {}) {
  const { items } = await getMessagePage(viewer, thread, query);
  return items.filter((message) => message.kind === 'text').map((message) => message.text);
}

export function getThread(viewer, thread) {
  return getBody(request(viewer).get(`/threads/${thread.id}`));
}

export async function listThreadIds(viewer, query = {}) {
  const { items } = await getBody(request(viewer).get('/threads').query(query));
  return items.map((thread) => thread.id);
}
