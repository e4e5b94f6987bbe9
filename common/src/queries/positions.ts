import {
  useQuery,
  type QueryFunctionContext,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listPositions,
  type CompetencyDefinition,
  type Position,
  type PositionSummary,
} from '../api/generated';
import {
  getPositionOptions,
  listCompetenciesOptions,
  listPositionsQueryKey,
  listRecentPositionsOptions,
} from '../api/generated/@tanstack/react-query.gen';

interface PositionList {
  positions: PositionSummary[];
  /** Absent in a browser on another origin, where the HTTP cache revalidates instead. */
  etag?: string;
}

const CATALOG_STALE_MS = 10 * 60_000;

const selectPositions = ({ positions }: PositionList) => positions;

async function fetchPositionList(context: QueryFunctionContext): Promise<PositionList> {
  const cached = context.client.getQueryData<PositionList>(context.queryKey);
  const response = await listPositions({
    signal: context.signal,
    headers: cached?.etag ? { 'If-None-Match': cached.etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (cached && response.status === 304) return cached;
  return { positions: response.data, etag: response.headers.etag };
}

/** The whole catalog. A refetch sends the ETag, and keeps the cached list on a 304. */
export function getPositionListOptions(): UseQueryOptions<PositionList, Error, PositionSummary[]> {
  return {
    queryKey: [...listPositionsQueryKey(), 'withEtag'],
    queryFn: fetchPositionList,
    select: selectPositions,
    staleTime: CATALOG_STALE_MS,
    structuralSharing: false,
  };
}

export function usePosition(positionId: string): UseQueryResult<Position> {
  return useQuery(getPositionOptions({ path: { positionId } }));
}

export function useRecentPositions(): UseQueryResult<PositionSummary[]> {
  return useQuery(listRecentPositionsOptions());
}

export function useCompetencyModel(): UseQueryResult<CompetencyDefinition[]> {
  return useQuery({ ...listCompetenciesOptions(), staleTime: CATALOG_STALE_MS });
}
