import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { downloads } from './tables.ts';

export async function isReportUnlockedFor(
  { db }: Dependencies,
  reportId: string,
  companyId: string,
): Promise<boolean> {
  const condition = and(eq(downloads.reportId, reportId), eq(downloads.companyId, companyId));
  return (await db.$count(downloads, condition)) > 0;
}

/** Ends access to the live report for the downloads that match `conditions`. Snapshots stay. */
export async function endVideoAccess(
  transaction: Dependencies,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const rows = await transaction.db
    .update(downloads)
    .set({ reportId: null })
    .where(and(isNotNull(downloads.reportId), ...conditions))
    .returning({ id: downloads.id, companyId: downloads.companyId });
  for (const { id, companyId } of rows) publishChange(transaction, { companyId }, 'downloads', id);
}
