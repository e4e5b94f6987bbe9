import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { downloads, poolProfiles } from './tables.ts';

export async function isReportUnlockedFor(
  { db }: Dependencies,
  reportId: string,
  companyId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: downloads.id })
    .from(downloads)
    .innerJoin(poolProfiles, eq(poolProfiles.candidateId, downloads.candidateId))
    .where(
      and(
        eq(downloads.reportId, reportId),
        eq(downloads.companyId, companyId),
        eq(poolProfiles.optedIn, true),
      ),
    );
  return rows.length > 0;
}
