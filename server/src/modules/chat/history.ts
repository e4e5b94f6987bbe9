import { and, asc, desc, eq, exists, gt, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import { signPath } from '../../http/signed-path.ts';
import { publishChange } from '../../realtime/changes.ts';
import { users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { storedFiles, type StoredFile } from '../files/tables.ts';
import { reports } from '../reports/tables.ts';
import type { ResumeSections } from '../resumes/schemas.ts';
import { getMemberThread, getViewerParams, isViewerMember, type Viewer } from './membership.ts';
import {
  MAX_SEQUENCE,
  type MessagePage,
  type MessageParams,
  type MessageQuery,
} from './schemas.ts';
import { messages, threadReads, threads } from './tables.ts';

function prepareMessagesQuery(db: Database, direction: 'older' | 'newer') {
  const threadId = sql.placeholder('threadId');
  // The page is cut before the joins, so that their cost does not depend on the thread's length.
  const page = db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        gt(messages.sequence, sql.placeholder('after')),
        lt(messages.sequence, sql.placeholder('before')),
        exists(
          db
            .select({ id: threads.id })
            .from(threads)
            .where(and(eq(threads.id, threadId), isViewerMember)),
        ),
      ),
    )
    .orderBy(direction === 'older' ? desc(messages.sequence) : asc(messages.sequence))
    .limit(sql.placeholder('limit'))
    .as('page');
  return db
    .select({
      id: page.id,
      threadId: page.threadId,
      sequence: page.sequence,
      kind: page.kind,
      text: sql<string | null>`case when not ${page.isWithheld} then ${page.text} end`,
      systemText: page.systemText,
      sentAt: page.sentAt,
      sender: { id: users.id, displayName: users.displayName },
      file: {
        name: storedFiles.name,
        contentType: storedFiles.contentType,
        byteCount: storedFiles.byteCount,
      },
      reportId: page.reportId,
      positionTitle: positions.title,
    })
    .from(page)
    .leftJoin(users, eq(users.id, page.senderId))
    .leftJoin(storedFiles, and(eq(storedFiles.id, page.fileId), not(page.isWithheld)))
    .leftJoin(reports, eq(reports.id, page.reportId))
    .leftJoin(positions, eq(positions.id, reports.positionId))
    .orderBy(page.sequence)
    .prepare(`list_${direction}_messages`);
}

const getOlderMessagesQuery = prepareOnce((db) => prepareMessagesQuery(db, 'older'));
const getNewerMessagesQuery = prepareOnce((db) => prepareMessagesQuery(db, 'newer'));

/** With neither `before` nor `after`, returns the latest messages. */
export async function listMessages(
  dependencies: Dependencies,
  viewer: Viewer,
  threadId: string,
  { before = MAX_SEQUENCE, after, limit }: MessageQuery,
): Promise<MessagePage> {
  const isForward = after !== undefined;
  const query = (isForward ? getNewerMessagesQuery : getOlderMessagesQuery)(dependencies.db);
  const rows = await query.execute({
    ...getViewerParams(viewer),
    threadId,
    before,
    after: after ?? 0,
    limit: limit + 1,
  });
  // No rows can also mean that the viewer is not a member.
  if (rows.length === 0) await getMemberThread(dependencies, viewer, threadId);

  const pageRows = isForward ? rows.slice(0, limit) : rows.slice(-limit);
  const items = pageRows.map(({ file, reportId, positionTitle, ...message }) => ({
    ...message,
    file: file && {
      ...file,
      url: signPath(
        dependencies,
        `/threads/${message.threadId}/messages/${message.id}/file`,
        viewer.id,
      ),
    },
    report: reportId !== null && positionTitle ? { id: reportId, positionTitle } : null,
  }));
  return { items, hasMore: rows.length > limit };
}

export async function getAttachedFile(
  dependencies: Dependencies,
  viewer: Viewer,
  { threadId, messageId }: MessageParams,
): Promise<StoredFile> {
  await getMemberThread(dependencies, viewer, threadId);
  const rows = await dependencies.db
    .select({ file: storedFiles })
    .from(messages)
    .innerJoin(storedFiles, and(eq(storedFiles.id, messages.fileId), not(messages.isWithheld)))
    .where(and(eq(messages.id, messageId), eq(messages.threadId, threadId)));
  return getRowOrNotFound(rows, 'file').file;
}

export async function getAttachedResume(
  dependencies: Dependencies,
  viewer: Viewer,
  { threadId, messageId }: MessageParams,
): Promise<ResumeSections> {
  await getMemberThread(dependencies, viewer, threadId);
  const [message] = await dependencies.db
    .select({ resume: messages.resume })
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.threadId, threadId)));
  if (!message?.resume) throw new NotFoundError('resume');
  return message.resume;
}

/** The read position never moves backwards, or past the last message. */
export async function markThreadRead(
  dependencies: Dependencies,
  viewer: Viewer,
  threadId: string,
  sequence: number,
): Promise<void> {
  const thread = await getMemberThread(dependencies, viewer, threadId);
  const lastReadSequence = Math.min(sequence, thread.lastSequence);
  await dependencies.db
    .insert(threadReads)
    .values({ threadId, userId: viewer.id, lastReadSequence })
    .onConflictDoUpdate({
      target: [threadReads.userId, threadReads.threadId],
      set: { lastReadSequence },
      setWhere: lt(threadReads.lastReadSequence, lastReadSequence),
    });
  publishChange(dependencies, { userId: viewer.id }, 'threads', threadId);
}
