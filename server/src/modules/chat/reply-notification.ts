import { and, eq, lte } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isAudienceConnected } from '../../realtime/connections.ts';
import { notifyUser } from '../notifications/service.ts';
import { buildLastReadSequence, type ThreadAudience } from './membership.ts';
import { threads } from './tables.ts';

/** Notifies an owner who is not connected, once until they have read that reply. */
export async function notifyOwnerOfReply(
  dependencies: Dependencies,
  { id, activeOwnerId }: ThreadAudience,
  sequence: number,
): Promise<void> {
  if (activeOwnerId === null) return;
  if (await isAudienceConnected(dependencies, { userId: activeOwnerId })) return;

  await runInTransaction(dependencies, async (transaction) => {
    const rows = await transaction.db
      .update(threads)
      .set({ notifiedSequence: sequence })
      .where(
        and(
          eq(threads.id, id),
          lte(threads.notifiedSequence, buildLastReadSequence(activeOwnerId)),
        ),
      )
      .returning({ id: threads.id });
    if (rows.length === 0) return;
    await notifyUser(transaction, activeOwnerId, {
      category: 'messages',
      title: { en: 'An HR expert has replied', zh: 'HR 专家回复了你' },
      body: { en: 'Open the conversation to read it.', zh: '打开对话即可查看。' },
      target: { type: 'thread', id },
      isForwarded: true,
    });
  });
}
