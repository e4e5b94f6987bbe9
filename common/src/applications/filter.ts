import type { ApplicationSort, GetNextApplicationData } from '../api/generated';

export type ApplicationFilter = NonNullable<GetNextApplicationData['query']>;

export const APPLICATION_SORTS = [
  'highest_score',
  'lowest_score',
  'newest',
  'oldest',
] as const satisfies ApplicationSort[];

export const DEFAULT_SORT: ApplicationSort = 'highest_score';

export const MIN_SCORE_OPTIONS = [40, 60, 70, 80] as const;

/** True if `filter` can hide a row. The sort order hides none. */
export function isFilterActive({
  status,
  minScore,
  humanReview,
  search,
}: ApplicationFilter): boolean {
  return Boolean(status ?? minScore ?? humanReview ?? search);
}
