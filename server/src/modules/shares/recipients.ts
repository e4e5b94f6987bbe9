import { and, eq, ilike, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';
import type { ShareRecipient } from './schemas.ts';

const MAX_RECIPIENT_COUNT = 20;

function buildNameCondition(search: string): SQL | undefined {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return or(ilike(companies.name, pattern), eq(companies.creditCode, search.toUpperCase()));
}

/** With an empty `search`, suggests the companies to which the candidate has applied. */
export function searchShareRecipients(
  { db }: Dependencies,
  candidateId: string,
  search: string,
): Promise<ShareRecipient[]> {
  const knownCompanyIds = db
    .select({ id: applications.companyId })
    .from(applications)
    .where(eq(applications.candidateId, candidateId));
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
