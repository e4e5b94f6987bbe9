import {
  useQuery,
  type QueryFunctionContext,
  type QueryPersister,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listPositions, type CompetencyDefinition, type PositionSummary } from '../api/generated';
import {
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

const selectPositions = ({ positions }: PositionList) => positions;

/** The whole catalog. `persister` keeps it between launches. */
export function usePositionList(
  persister?: QueryPersister<PositionList>,
): UseQueryResult<PositionSummary[]> {
  return useQuery({
    queryKey: [...listPositionsQueryKey(), 'withEtag'] as readonly unknown[],
    queryFn: fetchPositionList,
    select: selectPositions,
    staleTime: CATALOG_STALE_MS,
    structuralSharing: false,
    persister,
  });
}

export function useRecentPositions(): UseQueryResult<PositionSummary[]> {
  return useQuery(listRecentPositionsOptions());
}

export function useCompetencyModel(): UseQueryResult<CompetencyDefinition[]> {
  return useQuery({ ...listCompetenciesOptions(), staleTime: CATALOG_STALE_MS });
}
