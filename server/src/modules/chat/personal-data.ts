import { and, eq, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { users } from '../accounts/tables.ts';
import { deleteStoredFiles } from '../files/service.ts';
import { storedFiles } from '../files/tables.ts';
import { publishThreadChange, threadAudienceColumns } from './membership.ts';
import { messages, threadReads, threads } from './tables.ts';
import { releaseExpertThreads } from './threads.ts';

function buildPersonalThreadCondition(userId: string): SQL | undefined {
  return and(eq(threads.ownerId, userId), ne(threads.type, 'order'));
}

/** The threads that the user owns and can still open, in full, and what they wrote in any other. */
export async function exportChatData({ db }: Dependencies, userId: string): Promise<object[]> {
  const personalThreadIds = db
    .select({ id: threads.id })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.ownerId))
    .where(
      and(
        buildPersonalThreadCondition(userId),
        sql`${threads.companyId} is not distinct from ${users.companyId}`,
      ),
    );
  return db
    .select({
      threadId: messages.threadId,
      subject: threads.subject,
      isOwn: sql<boolean>`${messages.senderId} is not distinct from ${userId}`,
      text: messages.text,
      systemText: messages.systemText,
      fileName: storedFiles.name,
      reportId: messages.reportId,
      resume: messages.resume,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .leftJoin(storedFiles, eq(storedFiles.id, messages.fileId))
    .where(
      and(
        not(messages.isWithheld),
        or(eq(messages.senderId, userId), inArray(messages.threadId, personalThreadIds)),
      ),
    )
    .orderBy(threads.createdAt, threads.id, messages.sequence);
}

/** Deletes the user's questions and coaching threads, and empties their messages in any other. */
export async function eraseChatData(transaction: Dependencies, userId: string): Promise<void> {
  const { db } = transaction;
  const attachedFileIds = db
    .select({ id: messages.fileId })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(buildPersonalThreadCondition(userId));
  await deleteStoredFiles(transaction, inArray(storedFiles.id, attachedFileIds));

  const deletedThreads = await db
    .delete(threads)
    .where(buildPersonalThreadCondition(userId))
    .returning(threadAudienceColumns);
  for (const thread of deletedThreads) publishThreadChange(transaction, thread, 'threads');
  if (deletedThreads.length > 0) publishChange(transaction, { role: 'expert' }, 'queue');

  await db
    .update(messages)
    .set({ text: null, fileId: null, reportId: null, resume: null })
    .where(eq(messages.senderId, userId));
  await db.delete(threadReads).where(eq(threadReads.userId, userId));
  await releaseExpertThreads(transaction, userId);
}
