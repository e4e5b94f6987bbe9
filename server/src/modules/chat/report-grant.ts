import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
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
