import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { buildSubstringCondition } from '../../db/substring-search.ts';
import type { Dependencies } from '../../dependencies.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';
import type { ShareRecipient } from './schemas.ts';

const MAX_RECIPIENT_COUNT = 20;
const RECENT_APPLICATION_COUNT = 100;

function buildNameCondition(search: string): SQL | undefined {
  return or(
    buildSubstringCondition(companies.name, search),
    eq(companies.creditCode, search.toUpperCase()),
  );
}

/** With an empty `search`, suggests the companies to which the candidate has recently applied. */
export function searchShareRecipients(
  { db }: Dependencies,
  candidateId: string,
  search: string,
): Promise<ShareRecipient[]> {
  const knownCompanyIds = db
    .select({ id: applications.companyId })
    .from(applications)
    .where(eq(applications.candidateId, candidateId))
    .orderBy(desc(applications.activityAt), desc(applications.id))
    .limit(RECENT_APPLICATION_COUNT);
  const isMatch =
    search === '' ? inArray(companies.id, knownCompanyIds) : buildNameCondition(search);
  return db
    .select({
      ...companySummaryColumns,
      industry: companies.industry,
      creditCodeSuffix: sql<string | null>`right(${companies.creditCode}, 4)`,
    })
    .from(companies)
    .where(and(isMatch, isNull(companies.suspendedAt)))
    .orderBy(isNull(companies.verifiedAt), sql`length(${companies.name})`, companies.id)
    .limit(MAX_RECIPIENT_COUNT);
}
