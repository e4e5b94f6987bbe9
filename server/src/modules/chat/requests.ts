import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { appendMessage, type NewMessage } from './append-message.ts';
import type { Viewer } from './membership.ts';
import type { ExpertQuestion, ResumeCoachingRequest, Thread } from './schemas.ts';
import { getResumeToAttach } from './sending.ts';
import { deriveSubject } from './subject.ts';
import { threads, type ThreadRow } from './tables.ts';
import { getThread } from './thread-list.ts';
import { COACHING_SUBJECT, insertThread } from './threads.ts';

const NEW_THREAD_LIMIT: RateLimit = { name: 'chat_threads', maxCount: 20, windowSec: 86_400 };

type Content = Omit<NewMessage, 'id' | 'threadId'>;

/** A repeated request with the same thread id changes nothing and returns the same thread. */
async function startThread(
  dependencies: Dependencies,
  owner: Viewer,
  thread: Pick<ThreadRow, 'id' | 'type' | 'subject'>,
  contents: Content[],
): Promise<Thread> {
  const isNew = (await dependencies.db.$count(threads, eq(threads.id, thread.id))) === 0;
  if (isNew) await consumeRateLimit(dependencies, NEW_THREAD_LIMIT, owner.id);

  await runInTransaction(dependencies, async (transaction) => {
    const threadId = await insertThread(transaction, {
      ...thread,
      ownerId: owner.id,
      companyId: owner.companyId,
    });
    if (threadId === undefined) return;
    for (const content of contents) {
      await appendMessage(transaction, owner, { ...content, id: randomUUID(), threadId });
    }
  });
  return getThread(dependencies, owner, thread.id);
}

export function askExpert(
  dependencies: Dependencies,
  owner: Viewer,
  { threadId, text }: ExpertQuestion,
): Promise<Thread> {
  if (owner.role !== 'candidate' && owner.companyId === null) {
    throw new ForbiddenError(
      'forbidden',
      `role ${owner.role} without a company cannot ask an expert`,
    );
  }
  if (owner.isCompanySuspended) {
    throw new ForbiddenError('company_suspended', `company ${owner.companyId} is suspended`);
  }
  const title = deriveSubject(text);
  const subject = { en: title, zh: title };
  return startThread(dependencies, owner, { id: threadId, type: 'expert', subject }, [
    { kind: 'text', text },
  ]);
}

export async function requestResumeCoaching(
  dependencies: Dependencies,
  candidate: Viewer,
  { threadId, text }: ResumeCoachingRequest,
): Promise<Thread> {
  const contents: Content[] = [
    { kind: 'resume', resume: await getResumeToAttach(dependencies, candidate.id) },
  ];
  if (text !== undefined) contents.push({ kind: 'text', text });
  const thread = { id: threadId, type: 'coaching', subject: COACHING_SUBJECT } as const;
  return startThread(dependencies, candidate, thread, contents);
}
