import { and, asc, between, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, TimeCursor } from '../../http/pagination.ts';
import type { ApplicationFilter, ApplicationSort } from './schemas.ts';
import { buildSearchCondition } from './search.ts';
import { applications, type ApplicationRow } from './tables.ts';

const RankCursor = z.tuple([z.int32(), z.uuid()]);

const SORT_ORDERS = {
  highest_score: { key: 'highestScoreRank', isDescending: false, cursorSchema: RankCursor },
  lowest_score: { key: 'lowestScoreRank', isDescending: false, cursorSchema: RankCursor },
  newest: { key: 'activityAt', isDescending: true, cursorSchema: TimeCursor },
  oldest: { key: 'activityAt', isDescending: false, cursorSchema: TimeCursor },
} as const;

type SortKey = [value: number | string | Date, id: string];
type SortedRow = Pick<ApplicationRow, 'id' | 'highestScoreRank' | 'lowestScoreRank' | 'activityAt'>;

export function getSortKey(row: SortedRow, sort: ApplicationSort): SortKey {
  return [row[SORT_ORDERS[sort].key], row.id];
}

export function decodeSortKey(cursor: string, sort: ApplicationSort): SortKey {
  return decodeCursor(SORT_ORDERS[sort].cursorSchema, cursor);
}

/** A range of ranks, so that the index of the sort order also serves the filter. */
function buildMinScoreCondition(minScore: number, sort: ApplicationSort): SQL {
  return sort === 'lowest_score'
    ? between(applications.lowestScoreRank, minScore, 100)
    : lte(applications.highestScoreRank, 100 - minScore);
}

/** The WHERE and ORDER BY parts for the opening's rows that match `filter` and follow `after`. */
export function buildFilterClauses(
  openingId: string,
  { sort, status, minScore, humanReview, search }: ApplicationFilter,
  after?: SortKey,
): { condition: SQL | undefined; order: SQL[] } {
  const { key, isDescending } = SORT_ORDERS[sort];
  const column = applications[key];
  const comparison = isDescending ? sql`<` : sql`>`;
  return {
    condition: and(
      eq(applications.openingId, openingId),
      status && eq(applications.status, status),
      minScore === undefined ? undefined : buildMinScoreCondition(minScore, sort),
      humanReview && eq(applications.isReviewPending, true),
      buildSearchCondition(search ?? ''),
      after && sql`(${column}, ${applications.id}) ${comparison} (${after[0]}, ${after[1]})`,
    ),
    order: [column, applications.id].map(isDescending ? desc : asc),
  };
}
