import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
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
