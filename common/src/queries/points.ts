import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PointsSummary } from '../api/generated';
import { getPointsOptions } from '../api/generated/@tanstack/react-query.gen';

export function usePoints(): UseQueryResult<PointsSummary> {
  return useQuery(getPointsOptions());
}
