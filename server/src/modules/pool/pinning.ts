import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { ReportRow } from '../reports/tables.ts';
import { poolProfiles } from './tables.ts';

/** Called in the transaction that creates `report`. */
export async function pinFirstReport({ db }: Dependencies, report: ReportRow): Promise<void> {
  await db
    .update(poolProfiles)
    .set({ pinnedReportId: report.id })
    .where(and(eq(poolProfiles.candidateId, report.candidateId), isNull(poolProfiles.pinnedReportId)));
}

/** Called in the transaction that deletes the report, before the row is removed. */
export async function unpinReport({ db }: Dependencies, reportId: string): Promise<void> {
  await db
    .update(poolProfiles)
    .set({ pinnedReportId: null })
    .where(eq(poolProfiles.pinnedReportId, reportId));
}
