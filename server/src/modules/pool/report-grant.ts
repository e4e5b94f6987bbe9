import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { downloads, poolConsents } from './tables.ts';

export const PUBLISH_POOL_EXIT = defineJob<{ consentId: string }>('publish_pool_exit');

/** Selects a download's `reportId` while its company may watch the videos, and otherwise null. */
export const unlockedReportId = sql<string | null>`(
  select downloads.report_id from pool_consents
  where pool_consents.id = downloads.consent_id and pool_consents.revoked_at is null
)`;

export async function isReportUnlockedFor(
  { db }: Dependencies,
  reportId: string,
  companyId: string,
): Promise<boolean> {
  const condition = and(
    eq(downloads.reportId, reportId),
    eq(downloads.companyId, companyId),
    isNotNull(unlockedReportId),
  );
  return (await db.$count(downloads, condition)) > 0;
}

/** Makes the companies refetch the downloads whose video access ended with this consent. */
export async function publishPoolExit(
  dependencies: Dependencies,
  { consentId }: { consentId: string },
): Promise<void> {
  const rows = await dependencies.db
    .select({ id: downloads.id, companyId: downloads.companyId })
    .from(poolConsents)
    .innerJoin(downloads, eq(downloads.candidateId, poolConsents.candidateId))
    .where(and(eq(poolConsents.id, consentId), eq(downloads.consentId, consentId)));
  for (const { id, companyId } of rows) publishChange(dependencies, { companyId }, 'downloads', id);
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
