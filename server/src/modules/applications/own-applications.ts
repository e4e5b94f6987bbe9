import { and, eq, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { openings } from '../openings/tables.ts';
import type { OwnApplication } from './schemas.ts';
import { applications } from './tables.ts';

function selectOwnApplications({ db }: Dependencies, candidateId: string, condition?: SQL) {
  return db
    .select({
      id: applications.id,
      opening: { id: openings.id, title: openings.title },
      company: companySummaryColumns,
      status: applications.status,
      interviewId: applications.interviewId,
      reportId: applications.reportId,
      activityAt: applications.activityAt,
      reviewRequestedAt: applications.reviewRequestedAt,
      reviewReason: applications.reviewReason,
      reviewedAt: applications.reviewedAt,
    })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(companies, eq(companies.id, applications.companyId))
    .where(and(eq(applications.candidateId, candidateId), condition));
}

export async function listOwnApplications(
  dependencies: Dependencies,
  candidateId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnApplication>> {
  const page = buildNewestFirstClauses(applications.activityAt, applications.id, cursor);
  const rows = await selectOwnApplications(dependencies, candidateId, page.condition)
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.activityAt, row.id]);
}

export function listAllOwnApplications(
  dependencies: Dependencies,
  candidateId: string,
): Promise<OwnApplication[]> {
  return selectOwnApplications(dependencies, candidateId);
}

export async function getOwnApplication(
  dependencies: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<OwnApplication> {
  const rows = await selectOwnApplications(
    dependencies,
    candidateId,
    eq(applications.reportId, reportId),
  );
  return getRowOrNotFound(rows, 'application');
}
