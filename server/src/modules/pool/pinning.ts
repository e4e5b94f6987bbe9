import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { reports, type ReportRow } from '../reports/tables.ts';
import { lockProfile, updateProfile } from './publishing.ts';
import { endVideoAccess } from './report-grant.ts';
import { downloads, poolProfiles } from './tables.ts';

/** Called in the transaction that creates `report`. Only a candidate's first is pinned unasked. */
export async function pinFirstReport(transaction: Dependencies, report: ReportRow): Promise<void> {
  const { isAwaitingFirstReport } = await lockProfile(transaction, report.candidateId);
  if (!isAwaitingFirstReport) return;
  await updateProfile(transaction, report.candidateId, {
    pinnedReportId: report.id,
    isAwaitingFirstReport: false,
  });
}

/** Called in the transaction that deletes the report, before the row is removed. */
export async function unpinReport(transaction: Dependencies, reportId: string): Promise<void> {
  const [profile] = await transaction.db
    .select({ candidateId: poolProfiles.candidateId, pinnedReportId: poolProfiles.pinnedReportId })
    .from(poolProfiles)
    .innerJoin(reports, eq(reports.candidateId, poolProfiles.candidateId))
    .where(eq(reports.id, reportId))
    .for('no key update', { of: poolProfiles });
  if (profile?.pinnedReportId === reportId) {
    await updateProfile(transaction, profile.candidateId, { pinnedReportId: null });
  }
  await endVideoAccess(transaction, eq(downloads.reportId, reportId));
}
