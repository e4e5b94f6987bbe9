import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { reportShares } from './tables.ts';

export async function isReportSharedWith(
  { db }: Dependencies,
  reportId: string,
  companyId: string,
): Promise<boolean> {
  const condition = and(eq(reportShares.reportId, reportId), eq(reportShares.companyId, companyId));
  return (await db.$count(reportShares, condition)) > 0;
}
