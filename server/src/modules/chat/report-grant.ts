import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { messages, threads } from './tables.ts';

export async function isReportAttachedFor(
  { db }: Dependencies,
  reportId: string,
  expertId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(eq(messages.reportId, reportId), eq(threads.expertId, expertId)))
    .limit(1);
  return rows.length > 0;
}

/** Call it before the report is deleted, which clears the messages that name it. */
export async function publishAttachedReportChange(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const rows = await dependencies.db
    .selectDistinct({ userId: threads.expertId })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(eq(messages.reportId, reportId));
  for (const { userId } of rows) {
    if (userId !== null) publishChange(dependencies, { userId }, 'reports', reportId);
  }
}
