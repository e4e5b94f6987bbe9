import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import { users } from '../accounts/tables.ts';
import { openings } from '../openings/tables.ts';
import { reports } from '../reports/tables.ts';
import { isCompanyApplication, type Reviewer } from './access.ts';
import { applicationSummaryColumns } from './listing.ts';
import type { ApplicationDetail } from './schemas.ts';
import { applicationRatings, applications } from './tables.ts';

export async function getApplicationDetail(
  { db }: Dependencies,
  viewer: Reviewer,
  applicationId: string,
): Promise<ApplicationDetail> {
  const colleagueColumns = { id: users.id, displayName: users.displayName };
  const rows = await db
    .select({
      ...applicationSummaryColumns,
      opening: { id: openings.id, title: openings.title },
      // Taken from the report, so that a withdrawn row does not identify its candidate.
      candidateId: reports.candidateId,
      decidedBy: colleagueColumns,
      decidedAt: applications.decidedAt,
      reviewRequestedAt: applications.reviewRequestedAt,
      reviewReason: applications.reviewReason,
    })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .leftJoin(reports, eq(reports.id, applications.reportId))
    .leftJoin(users, eq(users.id, applications.decidedBy))
    .where(isCompanyApplication(viewer.companyId, applicationId));
  const application = getRowOrNotFound(rows, 'application');

  const ratings = await db
    .select({ reviewer: colleagueColumns, rating: applicationRatings.rating })
    .from(applicationRatings)
    .innerJoin(users, eq(users.id, applicationRatings.reviewerId))
    .where(eq(applicationRatings.applicationId, applicationId))
    .orderBy(users.displayName);
  const ownRating = ratings.find(({ reviewer }) => reviewer.id === viewer.id)?.rating ?? null;
  return { ...application, ratings, ownRating };
}
