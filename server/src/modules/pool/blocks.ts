import { and, desc, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getCompany } from '../accounts/companies.ts';
import type { CompanySummary } from '../accounts/schemas.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { lockProfile } from './publishing.ts';
import { endVideoAccess } from './report-grant.ts';
import type { PoolDownloader } from './schemas.ts';
import { downloads, poolBlocks } from './tables.ts';

const MAX_BLOCK_COUNT = 200;

type Id = string | SQLWrapper;

function buildBlockedCondition(candidateId: Id, companyId: Id): SQL<boolean> {
  return sql`exists (
    select from ${poolBlocks}
    where ${poolBlocks.candidateId} = ${candidateId} and ${poolBlocks.companyId} = ${companyId})`;
}

export function buildNotBlockedCondition(candidateId: Id, companyId: Id): SQL {
  return not(buildBlockedCondition(candidateId, companyId));
}

export async function isCompanyBlocked(
  { db }: Dependencies,
  candidateId: string,
  companyId: string,
): Promise<boolean> {
  const isBlock = and(eq(poolBlocks.candidateId, candidateId), eq(poolBlocks.companyId, companyId));
  return (await db.$count(poolBlocks, isBlock)) > 0;
}

export function listBlockedCompanies(
  { db }: Dependencies,
  candidateId: string,
): Promise<z.infer<typeof CompanySummary>[]> {
  return db
    .select(companySummaryColumns)
    .from(poolBlocks)
    .innerJoin(companies, eq(companies.id, poolBlocks.companyId))
    .where(eq(poolBlocks.candidateId, candidateId))
    .orderBy(desc(poolBlocks.createdAt));
}

/** Works before joining too, so that a candidate can hide from their employer from the start. */
export function blockCompany(
  dependencies: Dependencies,
  candidateId: string,
  companyId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    await getCompany(transaction, companyId);
    await lockProfile(transaction, candidateId);
    await db
      .insert(poolBlocks)
      .values({ candidateId, companyId, createdAt: clock.now() })
      .onConflictDoNothing();
    if ((await db.$count(poolBlocks, eq(poolBlocks.candidateId, candidateId))) > MAX_BLOCK_COUNT) {
      const message = `blocked companies exceed maxCount ${MAX_BLOCK_COUNT}`;
      throw new ConflictError('pool_block_limit', message, { maxCount: MAX_BLOCK_COUNT });
    }
    await endVideoAccess(
      transaction,
      eq(downloads.candidateId, candidateId),
      eq(downloads.companyId, companyId),
    );
    publishChange(transaction, { userId: candidateId }, 'pool');
  });
}

export async function unblockCompany(
  dependencies: Dependencies,
  candidateId: string,
  companyId: string,
): Promise<void> {
  await dependencies.db
    .delete(poolBlocks)
    .where(and(eq(poolBlocks.candidateId, candidateId), eq(poolBlocks.companyId, companyId)));
  publishChange(dependencies, { userId: candidateId }, 'pool');
}

export async function listDownloaders(
  { db }: Dependencies,
  candidateId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PoolDownloader>> {
  const page = buildNewestFirstClauses(downloads.createdAt, downloads.id, cursor);
  const rows = await db
    .select({
      id: downloads.id,
      company: companySummaryColumns,
      isBlocked: buildBlockedCondition(candidateId, companies.id),
      downloadedAt: downloads.createdAt,
    })
    .from(downloads)
    .innerJoin(companies, eq(companies.id, downloads.companyId))
    .where(and(eq(downloads.candidateId, candidateId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.downloadedAt, row.id]);
}
