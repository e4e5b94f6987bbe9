import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { isAcceptingCandidates } from '../openings/invite-code.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { openings } from '../openings/tables.ts';
import type { CompetencyScore } from '../reports/schemas.ts';
import { reports, scoreSummaryColumns } from '../reports/tables.ts';
import { getCompanyApplication } from './access.ts';
import { buildFilterClauses, decodeSortKey, getSortKey } from './filter.ts';
import type {
  ApplicationFilter,
  ApplicationOverview,
  ApplicationSummary,
  NewReport,
} from './schemas.ts';
import { applications } from './tables.ts';

/** Selects an `ApplicationSummary` from `applications` left-joined with `reports`. */
export const applicationSummaryColumns = {
  id: applications.id,
  name: sql<string | null>`coalesce(${applications.candidateName}, ${applications.invitedName})`,
  phone: sql<string | null>`coalesce(${applications.candidatePhone}, ${applications.invitedPhone})`,
  status: applications.status,
  decisionVersion: applications.decisionVersion,
  reportId: applications.reportId,
  score: scoreSummaryColumns,
  humanRating: applications.humanRating,
  isReviewPending: applications.isReviewPending,
  activityAt: applications.activityAt,
};

export type ListedApplication = ApplicationSummary & { competencyScores: CompetencyScore[] | null };

/** Checks no access. */
export async function selectApplicationPage(
  { db }: Dependencies,
  openingId: string,
  { cursor, limit, ...filter }: ApplicationFilter & PageQuery,
): Promise<Page<ListedApplication>> {
  const after = cursor === undefined ? undefined : decodeSortKey(cursor, filter.sort);
  const { condition, order } = buildFilterClauses(openingId, filter, after);
  // The subquery cuts the page before the join, which then reads only that page's reports.
  const page = db
    .select({ id: applications.id })
    .from(applications)
    .where(condition)
    .orderBy(...order)
    .limit(limit + 1);
  const rows = await db
    .select({
      ...applicationSummaryColumns,
      competencyScores: reports.competencyScores,
      highestScoreRank: applications.highestScoreRank,
      lowestScoreRank: applications.lowestScoreRank,
    })
    .from(applications)
    .leftJoin(reports, eq(reports.id, applications.reportId))
    .where(sql`${applications.id} in ${page}`)
    .orderBy(...order);
  return buildPage(rows, limit, (row) => getSortKey(row, filter.sort));
}

export async function listApplications(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
  query: ApplicationFilter & PageQuery,
): Promise<Page<ApplicationSummary>> {
  await getCompanyOpening(dependencies, companyId, openingId);
  return selectApplicationPage(dependencies, openingId, query);
}

/** The next row with a report. The current one need not match `filter` any more. */
export async function findNextApplicationId(
  dependencies: Dependencies,
  companyId: string,
  applicationId: string,
  filter: ApplicationFilter,
): Promise<string | null> {
  const current = await getCompanyApplication(dependencies, companyId, applicationId);
  const { condition, order } = buildFilterClauses(
    current.openingId,
    filter,
    getSortKey(current, filter.sort),
  );
  const [next] = await dependencies.db
    .select({ id: applications.id })
    .from(applications)
    .where(and(condition, isNotNull(applications.reportId)))
    .orderBy(...order)
    .limit(1);
  return next?.id ?? null;
}

export async function getApplicationOverview(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
): Promise<ApplicationOverview> {
  const { db, clock } = dependencies;
  const opening = await getCompanyOpening(dependencies, companyId, openingId);
  const isInOpening = eq(applications.openingId, openingId);
  const statusCounts = await db
    .select({ status: applications.status, count: count() })
    .from(applications)
    .where(isInOpening)
    .groupBy(applications.status);
  return {
    opening: { ...opening, isAccepting: isAcceptingCandidates(opening, clock.now()) },
    statusCounts,
    totalCount: statusCounts.reduce((sum, row) => sum + row.count, 0),
    pendingReviewCount: await db.$count(
      applications,
      and(isInOpening, eq(applications.isReviewPending, true)),
    ),
  };
}

/** The reports that await a decision, across the company's openings. */
export async function listNewReports(
  { db }: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<NewReport>> {
  const page = buildNewestFirstClauses(applications.activityAt, applications.id, cursor);
  const rows = await db
    .select({ ...applicationSummaryColumns, opening: { id: openings.id, title: openings.title } })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(reports, eq(reports.id, applications.reportId))
    .where(
      and(
        eq(applications.companyId, companyId),
        eq(applications.status, 'completed'),
        page.condition,
      ),
    )
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.activityAt, row.id]);
}
