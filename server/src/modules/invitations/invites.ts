import { and, eq, gt, isNull, ne, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepareOnce } from '../../db/prepare.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCity } from '../../domain/city.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { User } from '../accounts/schemas.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { findCandidateApplication } from '../applications/progress.ts';
import { applications } from '../applications/tables.ts';
import { getPosition } from '../catalog/service.ts';
import { getOpeningByInviteCode, isAcceptingCandidates } from '../openings/invite-code.ts';
import { openings, type OpeningRow } from '../openings/tables.ts';
import type { Invite, UpcomingInvite } from './schemas.ts';

export type PublicInvite = Omit<Invite, 'progress' | 'interviewId' | 'reportId'>;

export async function buildPublicInvite(
  dependencies: Dependencies,
  opening: OpeningRow,
): Promise<PublicInvite> {
  const companyRows = await dependencies.db
    .select(companySummaryColumns)
    .from(companies)
    .where(eq(companies.id, opening.companyId));
  return {
    ...opening,
    company: getOnlyRow(companyRows),
    position: await getPosition(dependencies, opening.positionId),
    city: getCity(opening.cityCode),
    isAccepting: isAcceptingCandidates(opening, dependencies.clock.now()),
  };
}

/** Stores nothing: the company learns of the candidate only when the interview starts. */
export async function getInvite(
  dependencies: Dependencies,
  candidate: User,
  inviteCode: string,
): Promise<Invite> {
  const opening = await getOpeningByInviteCode(dependencies, inviteCode, candidate.id);
  const application = await findCandidateApplication(dependencies, opening.id, candidate);
  return {
    ...(await buildPublicInvite(dependencies, opening)),
    progress: application?.progress ?? null,
    interviewId: application?.interviewId ?? null,
    reportId: application?.reportId ?? null,
  };
}

const getUpcomingInvitesQuery = prepareOnce((db) => {
  const page = prepareNewestFirstClauses(applications.createdAt, applications.id);
  const joined = alias(applications, 'joined');
  const joinedApplication = db
    .select({ id: joined.id })
    .from(joined)
    .where(
      and(
        eq(joined.candidateId, sql.placeholder('candidateId')),
        eq(joined.openingId, openings.id),
      ),
    );
  return db
    .select({
      id: applications.id,
      invitedAt: applications.createdAt,
      opening: openings,
      company: companySummaryColumns,
    })
    .from(applications)
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(companies, eq(companies.id, openings.companyId))
    .where(
      and(
        eq(applications.invitedPhone, sql.placeholder('phone')),
        eq(applications.progress, 'invited'),
        or(isNull(applications.decision), ne(applications.decision, 'rejected')),
        notExists(joinedApplication),
        eq(openings.status, 'open'),
        or(isNull(openings.deadline), gt(openings.deadline, sql.placeholder('now'))),
        isNull(companies.suspendedAt),
        page.condition,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare('list_upcoming_invites');
});

/** The invitations to the candidate's number that can still be started. */
export async function listUpcomingInvites(
  { db, clock }: Dependencies,
  candidate: User,
  query: PageQuery,
): Promise<Page<UpcomingInvite>> {
  const rows = await getUpcomingInvitesQuery(db).execute({
    candidateId: candidate.id,
    phone: candidate.phone,
    now: clock.now(),
    ...getPageParams(query),
  });
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.invitedAt, row.id]);
  return {
    items: items.map(({ opening, company }) => ({
      ...opening,
      company,
      city: getCity(opening.cityCode),
    })),
    nextCursor,
  };
}
