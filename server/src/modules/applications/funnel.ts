import { count, inArray, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { Funnel } from '../analytics/schemas.ts';
import { applications } from './tables.ts';

/** Selects a `Funnel`. */
export const funnelColumns = {
  invited: count(),
  started: count(applications.startedAt),
  completed: count(applications.completedAt),
  shortlisted: count(sql`case when ${applications.decision} = 'shortlisted' then 1 end`),
};

/** The result has an entry for each of `openingIds`. Checks no access. */
export async function getFunnels(
  { db }: Dependencies,
  openingIds: string[],
): Promise<Map<string, Funnel>> {
  const rows = await db
    .select({ openingId: applications.openingId, funnel: funnelColumns })
    .from(applications)
    .where(inArray(applications.openingId, openingIds))
    .groupBy(applications.openingId);
  const emptyFunnel = { invited: 0, started: 0, completed: 0, shortlisted: 0 };
  const funnels = new Map(openingIds.map((openingId) => [openingId, emptyFunnel]));
  for (const { openingId, funnel } of rows) funnels.set(openingId, funnel);
  return funnels;
}
