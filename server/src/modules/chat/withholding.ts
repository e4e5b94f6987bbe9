import { and, eq, inArray, type SQLWrapper } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { deleteStoredFiles } from '../files/service.ts';
import { storedFiles } from '../files/tables.ts';
import { messages, threads } from './tables.ts';
import { postOrderSystemMessage } from './threads.ts';

/** Close the order's thread first, so that no expert can add a message afterwards. */
export async function withholdExpertMessages(
  transaction: Dependencies,
  orderId: string,
): Promise<void> {
  const { db } = transaction;
  const threadIds = db.select({ id: threads.id }).from(threads).where(eq(threads.orderId, orderId));
  const staffIds = db.select({ id: users.id }).from(users).where(eq(users.accountType, 'staff'));
  const withheldMessages = await db
    .update(messages)
    .set({ isWithheld: true })
    .where(and(inArray(messages.threadId, threadIds), inArray(messages.senderId, staffIds)))
    .returning({ id: messages.id });
  if (withheldMessages.length === 0) return;
  await postOrderSystemMessage(transaction, orderId, {
    en: "The expert's messages and files are no longer shown, because the candidate withdrew their consent.",
    zh: '候选人已撤回授权，专家发送的消息和文件不再显示。',
  });
}

/** Empties the withheld messages of the orders that `orderIds` selects, and deletes their files. */
export async function eraseWithheldMessages(
  transaction: Dependencies,
  orderIds: SQLWrapper,
): Promise<void> {
  const { db } = transaction;
  const threadIds = db
    .select({ id: threads.id })
    .from(threads)
    .where(inArray(threads.orderId, orderIds));
  const isErased = and(inArray(messages.threadId, threadIds), eq(messages.isWithheld, true));
  const fileIds = db.select({ id: messages.fileId }).from(messages).where(isErased);
  await deleteStoredFiles(transaction, inArray(storedFiles.id, fileIds));
  await db.update(messages).set({ text: null }).where(isErased);
}
