import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import type { Principal } from '../accounts/principal.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { isReportAttachedFor } from '../chat/report-grant.ts';
import { interviews } from '../interviews/tables.ts';
import { openings } from '../openings/tables.ts';
import { isReportUnlockedFor } from '../pool/report-grant.ts';
import { isReportSharedWith } from '../shares/report-grant.ts';
import { reports, type ReportRow } from './tables.ts';
import type { Report, ReportAudience } from './view-schemas.ts';

export type ReportRecord = Pick<Report, 'language' | 'candidate' | 'position' | 'opening'> & {
  report: ReportRow;
};

/** Checks no access. */
export async function getReportRecord(
  { db }: Dependencies,
  reportId: string,
): Promise<ReportRecord> {
  const rows = await db
    .select({
      report: reports,
      language: interviews.language,
      candidate: { id: users.id, displayName: users.displayName },
      position: { id: positions.id, title: positions.title },
      opening: { id: openings.id, title: openings.title },
      company: companySummaryColumns,
    })
    .from(reports)
    .innerJoin(interviews, eq(interviews.id, reports.interviewId))
    .innerJoin(users, eq(users.id, reports.candidateId))
    .innerJoin(positions, eq(positions.id, reports.positionId))
    .leftJoin(openings, eq(openings.id, interviews.openingId))
    .leftJoin(companies, eq(companies.id, openings.companyId))
    .where(eq(reports.id, reportId));
  const { opening, company, ...record } = getRowOrNotFound(rows, 'report');
  return { ...record, opening: opening && company && { ...opening, company } };
}

/** Throws a 404 if `viewer` may not see the report. */
export async function getReportAudience(
  dependencies: Dependencies,
  viewer: Principal,
  { report, opening }: ReportRecord,
): Promise<ReportAudience> {
  if (viewer.id === report.candidateId) return 'candidate';
  if (viewer.role === 'expert' && (await isReportAttachedFor(dependencies, report.id, viewer.id))) {
    return 'external';
  }
  const { companyId } = viewer;
  if (companyId !== null && !viewer.isCompanySuspended) {
    if (opening?.company.id === companyId) return 'employer';
    if (await isReportSharedWith(dependencies, report.id, companyId)) return 'external';
    if (await isReportUnlockedFor(dependencies, report.id, companyId)) return 'external';
  }
  throw new NotFoundError('report');
}
