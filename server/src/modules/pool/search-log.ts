import { desc, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { PoolFilters } from './schemas.ts';
import { searchLogs } from './tables.ts';

/** Newest first. */
export async function listRecentSearches(
  { db }: Dependencies,
  companyId: string,
  count: number,
): Promise<PoolFilters[]> {
  const rows = await db
    .select({ filters: searchLogs.filters })
    .from(searchLogs)
    .where(eq(searchLogs.companyId, companyId))
    .orderBy(desc(searchLogs.id))
    .limit(count);
  return rows.map(({ filters }) => filters);
}

/** Browsing with no filter is not a search, and neither is a refresh of the previous search. */
export async function recordSearch(
  dependencies: Dependencies,
  companyId: string,
  filters: PoolFilters,
): Promise<void> {
  if (!Object.values(filters).some(Boolean)) return;
  const [previous] = await listRecentSearches(dependencies, companyId, 1);
  const filterNames = PoolFilters.keyof().options;
  if (filterNames.every((name) => filters[name] === previous?.[name])) return;

  const { db, clock } = dependencies;
  await db.insert(searchLogs).values({ companyId, filters, createdAt: clock.now() });
  publishChange(dependencies, { companyId }, 'pool');
}
