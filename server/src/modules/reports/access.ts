import { eq, sql } from 'drizzle-orm';
import { createBatchLoader } from '../../db/batch-loader.ts';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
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

function selectRecords(db: Database) {
  return db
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
    .leftJoin(companies, eq(companies.id, openings.companyId));
}

type RecordRow = Awaited<ReturnType<typeof selectRecords>>[number];

function convertToRecord({ opening, company, ...record }: RecordRow): ReportRecord {
  return { ...record, opening: opening && company && { ...opening, company } };
}

const getRecordLoader = prepareOnce((db) => {
  const query = selectRecords(db)
    .where(sql`${reports.id} = any(${sql.placeholder('reportIds')})`)
    .prepare('find_report_records');
  return createBatchLoader(async (reportIds: readonly string[]) => {
    const rows = await query.execute({ reportIds });
    return reportIds.map((reportId) => rows.find(({ report }) => report.id === reportId));
  });
});

/** Checks no access. */
export async function getReportRecord(
  { db }: Dependencies,
  reportId: string,
): Promise<ReportRecord> {
  const row = await getRecordLoader(db).load(reportId);
  if (!row) throw new NotFoundError('report');
  return convertToRecord(row);
}

export async function listReportRecords(
  { db }: Dependencies,
  candidateId: string,
): Promise<ReportRecord[]> {
  const rows = await selectRecords(db).where(eq(reports.candidateId, candidateId));
  return rows.map(convertToRecord);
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
