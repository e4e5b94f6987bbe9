import { and, eq, isNull, notExists, or, sql } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import type { ResumeSections } from '../resumes/schemas.ts';
import {
  getViewerParams,
  isViewerMember,
  publishThreadChange,
  threadAudienceColumns,
  viewerId,
  type Viewer,
} from './membership.ts';
import { notifyOwnerOfReply } from './reply-notification.ts';
import type { MessageKind, MessageReceipt } from './schemas.ts';
import { messages, threads } from './tables.ts';

export interface NewMessage {
  id: string;
  threadId: string;
  kind: MessageKind;
  text?: string;
  systemText?: LocalizedText;
  fileId?: string;
  reportId?: string;
  resume?: ResumeSections;
}

// One statement checks membership, takes the next sequence and inserts. The lock on the thread's
// row makes sequences commit in order, so a reader that asks for `after` never skips a message.
const getAppendQuery = prepareOnce((db) => {
  const id = sql.placeholder('id');
  const sentAt = sql`${sql.placeholder('sentAt')}::timestamptz`;
  const isSystemMessage = sql`${viewerId}::uuid is null`;

  const thread = db.$with('thread').as(
    db
      .update(threads)
      .set({ lastSequence: sql`${threads.lastSequence} + 1`, lastMessageAt: sentAt })
      .where(
        and(
          eq(threads.id, sql.placeholder('threadId')),
          or(isSystemMessage, and(isViewerMember, isNull(threads.closedAt))),
          notExists(db.select({ id: messages.id }).from(messages).where(eq(messages.id, id))),
        ),
      )
      .returning({ ...threadAudienceColumns, lastSequence: threads.lastSequence }),
  );
  const message = db.$with('message').as(
    db
      .insert(messages)
      .select(
        db
          .select({
            id: sql`${id}::uuid`.as('id'),
            threadId: thread.id,
            sequence: thread.lastSequence,
            senderId: sql`${viewerId}::uuid`.as('sender_id'),
            kind: sql`${sql.placeholder('kind')}`.as('kind'),
            text: sql`${sql.placeholder('text')}`.as('text'),
            systemText: sql`${sql.placeholder('systemText')}::jsonb`.as('system_text'),
            fileId: sql`${sql.placeholder('fileId')}::uuid`.as('file_id'),
            reportId: sql`${sql.placeholder('reportId')}::uuid`.as('report_id'),
            resume: sql`${sql.placeholder('resume')}::jsonb`.as('resume'),
            sentAt: sentAt.as('sent_at'),
            isWithheld: sql`false`.as('is_withheld'),
          })
          .from(thread),
      )
      .onConflictDoNothing()
      .returning({ id: messages.id, sequence: messages.sequence, sentAt: messages.sentAt }),
  );
  return db
    .with(thread, message)
    .select()
    .from(thread)
    .crossJoin(message)
    .prepare('append_message');
});

/**
 * `sender` is null for a system message. Returns undefined, and stores nothing, if the id is
 * taken, the sender is not a member, or the thread is closed.
 */
export async function appendMessage(
  dependencies: Dependencies,
  sender: Viewer | null,
  message: NewMessage,
): Promise<MessageReceipt | undefined> {
  const [row] = await getAppendQuery(dependencies.db).execute({
    text: null,
    systemText: null,
    fileId: null,
    reportId: null,
    resume: null,
    ...message,
    ...getViewerParams(sender),
    sentAt: dependencies.clock.now(),
  });
  if (!row) return undefined;
  publishThreadChange(dependencies, row.thread, 'messages');
  if (sender?.role === 'expert') {
    await notifyOwnerOfReply(dependencies, row.thread, row.message.sequence);
  }
  return row.message;
}
