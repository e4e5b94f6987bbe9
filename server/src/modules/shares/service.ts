import { and, desc, eq, isNull } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';
import { positions } from '../catalog/tables.ts';
import { reports, scoreSummaryColumns } from '../reports/tables.ts';
import { isReportSharedWith } from './report-grant.ts';
import type { ReportShare, SharedReport, ShareParams } from './schemas.ts';
import { reportShares } from './tables.ts';

const MAX_SHARE_COUNT = 50;
const REPORT_SHARES: RateLimit = { name: 'report_shares', maxCount: 100, windowSec: 86_400 };

function selectOwnReport({ db }: Dependencies, candidateId: string, reportId: string) {
  return db
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.id, reportId), eq(reports.candidateId, candidateId)));
}

function publishShareChange(dependencies: Dependencies, userId: string, companyId: string): void {
  publishChange(dependencies, { userId }, 'shares');
  publishChange(dependencies, { companyId }, 'shares');
}

async function assertShareable(
  { db }: Dependencies,
  { reportId, companyId }: ShareParams,
): Promise<void> {
  const isActiveCompany = and(eq(companies.id, companyId), isNull(companies.suspendedAt));
  if ((await db.$count(companies, isActiveCompany)) === 0) throw new NotFoundError('company');

  // Revoking such a share would appear to end an access that the application still gives.
  const isApplication = and(
    eq(applications.reportId, reportId),
    eq(applications.companyId, companyId),
  );
  if ((await db.$count(applications, isApplication)) > 0) {
    throw new ConflictError(
      'report_already_visible',
      `report ${reportId} is for an opening of company ${companyId}`,
    );
  }
  if ((await db.$count(reportShares, eq(reportShares.reportId, reportId))) >= MAX_SHARE_COUNT) {
    throw new ConflictError('too_many_shares', `report ${reportId} has ${MAX_SHARE_COUNT} shares`, {
      maxCount: MAX_SHARE_COUNT,
    });
  }
}

export async function shareReport(
  dependencies: Dependencies,
  candidateId: string,
  share: ShareParams,
): Promise<void> {
  await consumeRateLimit(dependencies, REPORT_SHARES, candidateId);
  await runInTransaction(dependencies, async (transaction) => {
    const { reportId, companyId } = share;
    getRowOrNotFound(
      await selectOwnReport(transaction, candidateId, reportId).for('no key update'),
      'report',
    );
    if (await isReportSharedWith(transaction, reportId, companyId)) return;
    await assertShareable(transaction, share);
    await transaction.db
      .insert(reportShares)
      .values({ ...share, createdAt: transaction.clock.now() });
    publishShareChange(transaction, candidateId, companyId);
  });
}

export async function revokeShare(
  dependencies: Dependencies,
  candidateId: string,
  { reportId, companyId }: ShareParams,
): Promise<void> {
  getRowOrNotFound(await selectOwnReport(dependencies, candidateId, reportId), 'report');
  const revokedShares = await dependencies.db
    .delete(reportShares)
    .where(and(eq(reportShares.reportId, reportId), eq(reportShares.companyId, companyId)))
    .returning();
  if (revokedShares.length > 0) publishShareChange(dependencies, candidateId, companyId);
}

export async function listReportShares(
  dependencies: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<ReportShare[]> {
  getRowOrNotFound(await selectOwnReport(dependencies, candidateId, reportId), 'report');
  return dependencies.db
    .select({ company: companySummaryColumns, createdAt: reportShares.createdAt })
    .from(reportShares)
    .innerJoin(companies, eq(companies.id, reportShares.companyId))
    .where(eq(reportShares.reportId, reportId))
    .orderBy(desc(reportShares.createdAt));
}

export async function listSharedReports(
  { db }: Dependencies,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SharedReport>> {
  const page = buildNewestFirstClauses(reportShares.createdAt, reportShares.id, cursor);
  const rows = await db
    .select({
      id: reportShares.id,
      reportId: reportShares.reportId,
      candidateName: users.displayName,
      position: { id: positions.id, title: positions.title },
      score: scoreSummaryColumns,
      createdAt: reportShares.createdAt,
    })
    .from(reportShares)
    .innerJoin(reports, eq(reports.id, reportShares.reportId))
    .innerJoin(users, eq(users.id, reports.candidateId))
    .innerJoin(positions, eq(positions.id, reports.positionId))
    .where(and(eq(reportShares.companyId, companyId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
