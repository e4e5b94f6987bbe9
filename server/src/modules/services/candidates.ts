import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildSubstringCondition } from '../../db/substring-search.ts';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { buildSearchCondition } from '../applications/search.ts';
import { applications } from '../applications/tables.ts';
import { positions } from '../catalog/tables.ts';
import { openings } from '../openings/tables.ts';
import { downloads } from '../pool/tables.ts';
import type { CheckCandidate, CheckCandidateQuery } from './schemas.ts';

const MAX_MATCH_COUNT = 20;

/**
 * The subquery hides `candidateId` from the planner. If that candidate has many rows, it would
 * expect many at this company too, and scan all of the company's rows in date order.
 */
function buildCandidateCondition(column: PgColumn, candidateId: string): SQL {
  return eq(column, sql`(select ${candidateId}::uuid)`);
}

function listApplicants(
  { db }: Dependencies,
  companyId: string,
  { search = '', candidateId }: CheckCandidateQuery,
): Promise<CheckCandidate[]> {
  return db
    .select({
      id: users.id,
      name: sql<string>`coalesce(${applications.candidateName}, '')`,
      source: sql<'applicant'>`'applicant'`,
      positionId: positions.id,
      positionTitle: positions.title,
    })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.candidateId))
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(positions, eq(positions.id, openings.positionId))
    .where(
      and(
        eq(applications.companyId, companyId),
        // An invitation reveals nothing about a number's owner until they start.
        inArray(applications.progress, ['started', 'completed']),
        candidateId === undefined
          ? buildSearchCondition(search)
          : buildCandidateCondition(applications.candidateId, candidateId),
      ),
    )
    .orderBy(desc(applications.updatedAt), desc(applications.id))
    .limit(MAX_MATCH_COUNT);
}

async function listDownloaded(
  { db }: Dependencies,
  companyId: string,
  { search = '', candidateId }: CheckCandidateQuery,
): Promise<CheckCandidate[]> {
  const name = sql`${downloads.snapshot} ->> 'displayName'`;
  const hasName = buildSubstringCondition(name, search);
  const rows = await db
    .select({ id: downloads.candidateId, snapshot: downloads.snapshot })
    .from(downloads)
    .innerJoin(users, eq(users.id, downloads.candidateId))
    .where(
      and(
        eq(downloads.companyId, companyId),
        isNull(users.deletedAt),
        candidateId === undefined
          ? hasName
          : buildCandidateCondition(downloads.candidateId, candidateId),
      ),
    )
    .orderBy(desc(downloads.createdAt), desc(downloads.id))
    .limit(MAX_MATCH_COUNT);
  return rows.map(({ id, snapshot }) => ({
    id,
    name: snapshot.displayName ?? '',
    source: 'download',
    positionId: snapshot.position.id,
    positionTitle: snapshot.position.title,
  }));
}

/** The most recent applicants and downloaded candidates that match, each once. */
export async function listCheckCandidates(
  dependencies: Dependencies,
  companyId: string,
  query: CheckCandidateQuery,
): Promise<CheckCandidate[]> {
  const matches = [
    ...(await listApplicants(dependencies, companyId, query)),
    ...(await listDownloaded(dependencies, companyId, query)),
  ];
  return matches.filter((match, index) => matches.findIndex(({ id }) => id === match.id) === index);
}
