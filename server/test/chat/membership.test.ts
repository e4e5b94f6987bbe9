import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { signPath } from '../../src/http/signed-path.ts';
import { companies, users } from '../../src/modules/accounts/tables.ts';
import { publishChange } from '../../src/realtime/changes.ts';
import {
  createAdmin,
  createCandidate,
  createExpert,
  createOperator,
  createRecruiter,
} from '../support/accounts.ts';
import {
  createConversation,
  createOrderThread,
  getLastMessage,
  listThreadIds,
  sendFile,
  sendText,
} from '../support/chat.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

/** Events keep their order, so once a later marker has arrived, no earlier event is in flight. */
async function listMessageEvents(account, action) {
  const { changes } = await connectSocket(account);
  await action();
  publishChange(server.dependencies, { userId: account.id }, 'account');
  await expect.poll(() => changes).toContainEqual({ topic: 'account' });
  return changes.filter((change) => change.topic === 'messages');
}

describe.each([
  ['a candidate', () => createCandidate()],
  ["another company's admin", () => createAdmin()],
  ['a colleague of the owner', (owner) => createRecruiter(owner)],
  ['an expert who has not claimed it', () => createExpert()],
  ['an operator', () => createOperator()],
])('%s', (_name, createNonMember) => {
  async function createScenario() {
    const conversation = await createConversation(await createAdmin());
    return { ...conversation, nonMember: await createNonMember(conversation.owner) };
  }

  test('gets a 404 from every operation on the thread', async () => {
    const { thread, nonMember } = await createScenario();

    const responses = await Promise.all([
      request(nonMember).get(`/threads/${thread.id}`),
      request(nonMember).get(`/threads/${thread.id}/messages`),
      request(nonMember).get(`/threads/${thread.id}/presence`),
      request(nonMember).put(`/threads/${thread.id}/read`).send({ sequence: 1 }),
      sendText(nonMember, thread, 'Hello'),
      sendFile(nonMember, thread),
    ]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404, 404, 404]);
  });

  test('does not find the thread in their list', async () => {
    const { nonMember } = await createScenario();

    expect(await listThreadIds(nonMember)).toEqual([]);
  });

  test("receives none of the thread's events", async () => {
    const { owner, thread, nonMember } = await createScenario();

    expect(
      await listMessageEvents(nonMember, () => getBody(sendText(owner, thread, 'Hello'))),
    ).toEqual([]);
  });

  test("cannot download the thread's file", async () => {
    const { owner, thread, nonMember } = await createScenario();
    const { id } = await getBody(sendFile(owner, thread));
    const url = signPath(
      server.dependencies,
      `/threads/${thread.id}/messages/${id}/file`,
      nonMember.id,
    );

    expect((await request().get(url)).status).toBe(404);
  });
});

test("every member of the company can write in an order's thread", async () => {
  const admin = await createAdmin();
  const thread = await createOrderThread(admin);

  expect((await sendText(await createRecruiter(admin), thread, 'Any news?')).status).toBe(200);
});

test('a suspended company loses its threads', async () => {
  const { owner } = await createConversation(await createAdmin());

  await server.dependencies.db
    .update(companies)
    .set({ suspendedAt: new Date() })
    .where(eq(companies.id, owner.companyId));

  expect(await listThreadIds(owner)).toEqual([]);
});

describe('a removed recruiter', () => {
  const removeFromCompany = (recruiter) =>
    server.dependencies.db.update(users).set({ companyId: null }).where(eq(users.id, recruiter.id));

  test('loses their questions and their orders', async () => {
    const { owner } = await createConversation(await createRecruiter(await createAdmin()));
    await createOrderThread(owner);

    await removeFromCompany(owner);

    expect(await listThreadIds(owner)).toEqual([]);
  });

  test('can no longer use a file link', async () => {
    const { owner, thread } = await createConversation(await createRecruiter(await createAdmin()));
    await getBody(sendFile(owner, thread));
    const { file } = await getLastMessage(owner, thread);

    await removeFromCompany(owner);

    expect((await request().get(file.url)).status).toBe(404);
  });

  test('receives no more events', async () => {
    const { owner, expert, thread } = await createConversation(
      await createRecruiter(await createAdmin()),
    );

    await removeFromCompany(owner);

    expect(
      await listMessageEvents(owner, () => getBody(sendText(expert, thread, 'Hello'))),
    ).toEqual([]);
  });
});
