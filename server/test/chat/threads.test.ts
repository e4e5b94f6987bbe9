import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { waitForJobs } from '../../dev/jobs.ts';
import { deriveSubject } from '../../src/modules/chat/subject.ts';
import { openCoachingThread } from '../../src/modules/chat/threads.ts';
import { createAdmin, createCandidate, createExpert, createOperator } from '../support/accounts.ts';
import {
  askExpert,
  createConversation,
  createOrderThread,
  getThread,
  listTexts,
  listThreadIds,
  sendText,
} from '../support/chat.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const markRead = (viewer, thread, sequence) =>
  getBody(request(viewer).put(`/threads/${thread.id}/read`).send({ sequence }));

describe('asking an expert', () => {
  test('opens an unclaimed thread whose subject is the question', async () => {
    const thread = await askExpert(await createAdmin(), 'Is overtime\n capped?');

    expect(thread).toMatchObject({
      type: 'expert',
      subject: { en: 'Is overtime capped?' },
      expert: null,
    });
  });

  test('opens one thread for a repeated request', async () => {
    const candidate = await createCandidate();
    const question = { threadId: randomUUID(), text: 'Is overtime capped?' };

    const [thread] = await Promise.all(
      [1, 2].map(() => getBody(request(candidate).post('/threads').send(question))),
    );

    expect(await listTexts(candidate, thread)).toEqual(['Is overtime capped?']);
  });

  test('is refused to staff', async () => {
    const response = await request(await createOperator())
      .post('/threads')
      .send({ threadId: randomUUID(), text: 'Hello' });

    expect(response.status).toBe(403);
  });

  test('derives a well-formed subject of at most 120 code points from any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (question) => {
        const subject = deriveSubject(question);
        return subject.isWellFormed() && [...subject].length <= 120 && !subject.includes('\n');
      }),
    );
  });
});

describe('the thread list', () => {
  test('starts with the most recently active thread', async () => {
    const candidate = await createCandidate();
    const olderThread = await askExpert(candidate);
    const newerThread = await askExpert(candidate);
    server.clock.advance(1000);

    await getBody(sendText(candidate, olderThread, 'Any news?'));

    expect(await listThreadIds(candidate)).toEqual([olderThread.id, newerThread.id]);
  });

  test('filters by type', async () => {
    const admin = await createAdmin();
    await askExpert(admin);
    const orderThread = await createOrderThread(admin);

    expect(await listThreadIds(admin, { type: 'order' })).toEqual([orderThread.id]);
  });

  test("holds an employer's redeemed coaching thread", async () => {
    const admin = await createAdmin();

    const threadId = await openCoachingThread(server.dependencies, admin.id, { isPriority: true });

    expect(await listThreadIds(admin)).toEqual([threadId]);
  });
});

describe('unread messages', () => {
  test('counts only what other people wrote', async () => {
    const { owner, expert, thread } = await createConversation();
    await getBody(sendText(expert, thread, 'Six months'));
    await getBody(sendText(expert, thread, 'At most'));
    await getBody(sendText(owner, thread, 'Thanks'));

    expect(await getBody(request(owner).get('/threads/unread-count'))).toEqual({ unreadCount: 2 });
  });

  test('keeps the read position when an older one arrives late', async () => {
    const { owner, expert, thread } = await createConversation();
    const { sequence } = await getBody(sendText(expert, thread, 'Six months'));
    await markRead(owner, thread, sequence);

    await markRead(owner, thread, 1);

    expect((await getThread(owner, thread)).unreadCount).toBe(0);
  });

  test('does not mark future messages as read', async () => {
    const { owner, expert, thread } = await createConversation();
    await markRead(owner, thread, 1000);

    await getBody(sendText(expert, thread, 'Six months'));

    expect((await getThread(owner, thread)).unreadCount).toBe(1);
  });
});

describe('reply notifications', () => {
  async function countNotifications(account) {
    await waitForJobs(server.dependencies);
    return (await getBody(request(account).get('/notifications'))).items.length;
  }

  test('notifies a disconnected owner once for consecutive replies', async () => {
    const { owner, expert, thread } = await createConversation();

    for (const text of ['Six months', 'At most']) await getBody(sendText(expert, thread, text));

    expect(await countNotifications(owner)).toBe(1);
  });

  test('notifies again after the owner has read the reply', async () => {
    const { owner, expert, thread } = await createConversation();
    const { sequence } = await getBody(sendText(expert, thread, 'Six months'));
    await markRead(owner, thread, sequence);

    await getBody(sendText(expert, thread, 'At most'));

    expect(await countNotifications(owner)).toBe(2);
  });

  test('does not notify a connected owner', async () => {
    const { owner, expert, thread } = await createConversation();
    await connectSocket(owner);

    await getBody(sendText(expert, thread, 'Six months'));

    expect(await countNotifications(owner)).toBe(0);
  });
});

describe('presence', () => {
  const isExpertOnline = async (viewer, thread) =>
    (await getBody(request(viewer).get(`/threads/${thread.id}/presence`))).isExpertOnline;

  test("is online while the thread's expert is connected", async () => {
    const { owner, expert, thread } = await createConversation();
    await connectSocket(expert);

    expect(await isExpertOnline(owner, thread)).toBe(true);
  });

  test('ignores other experts once the thread is claimed', async () => {
    const { owner, thread } = await createConversation();
    await connectSocket(await createExpert());

    expect(await isExpertOnline(owner, thread)).toBe(false);
  });

  test('counts any expert until the thread is claimed', async () => {
    const candidate = await createCandidate();
    const thread = await askExpert(candidate);
    await connectSocket(await createExpert());

    expect(await isExpertOnline(candidate, thread)).toBe(true);
  });
});
