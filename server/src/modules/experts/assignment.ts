import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { users } from '../accounts/tables.ts';
import type { ThreadMember } from '../chat/schemas.ts';
import { threads, type ThreadRow } from '../chat/tables.ts';
import { postSystemMessage, updateThreads } from '../chat/threads.ts';
import { isActiveExpert } from './queue.ts';

async function lockThread({ db }: Dependencies, threadId: string): Promise<ThreadRow> {
  const rows = await db.select().from(threads).where(eq(threads.id, threadId)).for('no key update');
  return getRowOrNotFound(rows, 'thread');
}

async function lockClaimedThread(
  transaction: Dependencies,
  expertId: string,
  threadId: string,
): Promise<ThreadRow> {
  const thread = await lockThread(transaction, threadId);
  if (thread.expertId !== expertId) throw new NotFoundError('thread');
  return thread;
}

function assertOpen(thread: ThreadRow): void {
  if (thread.closedAt !== null)
    throw new ConflictError('thread_closed', `thread ${thread.id} is closed`);
}

async function assignThread(
  transaction: Dependencies,
  thread: ThreadRow,
  expert: ThreadMember,
): Promise<void> {
  await updateThreads(transaction, eq(threads.id, thread.id), {
    expertId: expert.id,
    claimedAt: thread.claimedAt ?? transaction.clock.now(),
  });
  await postSystemMessage(transaction, thread.id, {
    en: `${expert.displayName ?? 'An HR expert'} joined the conversation`,
    zh: `${expert.displayName ?? 'HR 专家'} 加入了对话`,
  });
}

export function claimThread(
  dependencies: Dependencies,
  expert: ThreadMember,
  threadId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const thread = await lockThread(transaction, threadId);
    if (thread.expertId === expert.id) return;
    if (thread.expertId !== null) {
      throw new ConflictError('thread_claimed', `thread ${threadId} is claimed by another expert`);
    }
    assertOpen(thread);
    await assignThread(transaction, thread, expert);
  });
}

/** With a null `successorId`, the thread returns to its original position in the queue. */
export function handOverThread(
  dependencies: Dependencies,
  expertId: string,
  threadId: string,
  successorId: string | null,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const thread = await lockClaimedThread(transaction, expertId, threadId);
    assertOpen(thread);
    if (successorId === expertId) return;
    publishChange(transaction, { userId: expertId }, 'threads', threadId);
    publishChange(transaction, { userId: expertId }, 'reports');

    if (successorId === null) {
      await updateThreads(transaction, eq(threads.id, threadId), { expertId: null });
      await postSystemMessage(transaction, threadId, {
        en: 'Handed over. Another HR expert will join shortly.',
        zh: '对话已转交，另一位 HR 专家将尽快加入。',
      });
      return;
    }
    const successors = await transaction.db
      .select()
      .from(users)
      .where(and(eq(users.id, successorId), isActiveExpert));
    await assignThread(transaction, thread, getRowOrNotFound(successors, 'expert'));
  });
}

export function closeThread(
  dependencies: Dependencies,
  expertId: string,
  threadId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const thread = await lockClaimedThread(transaction, expertId, threadId);
    if (thread.closedAt !== null) return;
    if (thread.type === 'order') {
      throw new ConflictError('thread_has_open_order', `thread ${threadId} closes with its order`);
    }
    await updateThreads(transaction, eq(threads.id, threadId), {
      closedAt: transaction.clock.now(),
    });
    await postSystemMessage(transaction, threadId, {
      en: 'The expert closed this conversation',
      zh: '专家已结束本次对话',
    });
  });
}
