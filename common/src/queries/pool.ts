import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { City } from '../api/generated';
import { listCitiesOptions } from '../api/generated/@tanstack/react-query.gen';

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ ...listCitiesOptions(), staleTime: Infinity });
}
