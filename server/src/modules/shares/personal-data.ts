import { eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies } from '../accounts/tables.ts';
import { reports } from '../reports/tables.ts';
import { reportShares } from './tables.ts';

export async function exportSharesData({ db }: Dependencies, userId: string): Promise<object> {
  const shares = await db
    .select({
      reportId: reportShares.reportId,
      companyName: companies.name,
      createdAt: reportShares.createdAt,
    })
    .from(reportShares)
    .innerJoin(reports, eq(reports.id, reportShares.reportId))
    .innerJoin(companies, eq(companies.id, reportShares.companyId))
    .where(eq(reports.candidateId, userId));
  return { shares };
}

export async function eraseSharesData(transaction: Dependencies, userId: string): Promise<void> {
  const { db } = transaction;
  const reportIds = db
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.candidateId, userId));
  const shares = await db
    .delete(reportShares)
    .where(inArray(reportShares.reportId, reportIds))
    .returning();
  for (const { companyId } of shares) publishChange(transaction, { companyId }, 'shares');
}
