import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { UploadQuery } from '../files/schemas.ts';
import { deleteFileIfUnreferenced, storeFile } from '../files/service.ts';
import { reports } from '../reports/tables.ts';
import type { ResumeSections } from '../resumes/schemas.ts';
import { findResumeSections } from '../resumes/service.ts';
import { appendMessage, type NewMessage } from './append-message.ts';
import { getMemberThread, type Viewer } from './membership.ts';
import type { MessageContent, MessageParams, MessageReceipt } from './schemas.ts';
import { messages } from './tables.ts';

const ATTACHMENT_LIMIT: RateLimit = { name: 'chat_attachments', maxCount: 60, windowSec: 3600 };

/**
 * Returns the receipt of an earlier send with this id, or undefined if the thread can take the
 * message. Throws if the sender is not a member or the thread is closed.
 */
async function findEarlierReceipt(
  dependencies: Dependencies,
  sender: Viewer,
  { threadId, messageId }: MessageParams,
): Promise<MessageReceipt | undefined> {
  const thread = await getMemberThread(dependencies, sender, threadId);
  const [message] = await dependencies.db.select().from(messages).where(eq(messages.id, messageId));
  if (message && (message.threadId !== thread.id || message.senderId !== sender.id)) {
    throw new ConflictError('id_taken', `messageId ${messageId} belongs to another message`);
  }
  if (!message && thread.closedAt !== null) {
    throw new ConflictError('thread_closed', `thread ${threadId} is closed`);
  }
  return message;
}

async function appendOnce(
  dependencies: Dependencies,
  sender: Viewer,
  params: MessageParams,
  content: Omit<NewMessage, 'id' | 'threadId'>,
): Promise<MessageReceipt> {
  const message = { ...content, id: params.messageId, threadId: params.threadId };
  const receipt =
    (await appendMessage(dependencies, sender, message)) ??
    (await findEarlierReceipt(dependencies, sender, params));
  // Membership was absent at the insert and present at the second check.
  if (!receipt) throw new ConflictError('conflict', `members of thread ${params.threadId} changed`);
  return receipt;
}

export async function getResumeToAttach(
  dependencies: Dependencies,
  candidateId: string,
): Promise<ResumeSections> {
  const sections = await findResumeSections(dependencies, candidateId);
  if (!sections) throw new ConflictError('resume_empty', `user ${candidateId} has no resume`);
  return sections;
}

export async function sendMessage(
  dependencies: Dependencies,
  sender: Viewer,
  params: MessageParams,
  content: MessageContent,
): Promise<MessageReceipt> {
  if (content.kind === 'text') return appendOnce(dependencies, sender, params, content);

  const earlierReceipt = await findEarlierReceipt(dependencies, sender, params);
  if (earlierReceipt) return earlierReceipt;
  if (content.kind === 'resume') {
    const resume = await getResumeToAttach(dependencies, sender.id);
    return appendOnce(dependencies, sender, params, { ...content, resume });
  }
  const ownReports = await dependencies.db
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.id, content.reportId), eq(reports.candidateId, sender.id)));
  getRowOrNotFound(ownReports, 'report');
  return appendOnce(dependencies, sender, params, content);
}

export async function sendFileMessage(
  dependencies: Dependencies,
  sender: Viewer,
  params: MessageParams,
  upload: UploadQuery,
  content: AsyncIterable<Uint8Array> | Uint8Array,
): Promise<MessageReceipt> {
  const earlierReceipt = await findEarlierReceipt(dependencies, sender, params);
  if (earlierReceipt) return earlierReceipt;

  await consumeRateLimit(dependencies, ATTACHMENT_LIMIT, sender.id);
  const file = await storeFile(dependencies, sender.id, upload, content);
  try {
    return await appendOnce(dependencies, sender, params, { kind: 'file', fileId: file.id });
  } finally {
    // During the upload the thread may have closed, or a concurrent resend may have finished.
    await deleteFileIfUnreferenced(dependencies, file.id, messages.fileId);
  }
}
