import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Analytics, AnalyticsScope } from '../api/generated';
import { getAnalyticsOptions } from '../api/generated/@tanstack/react-query.gen';

export function useAnalytics(openingId: string, scope: AnalyticsScope): UseQueryResult<Analytics> {
  return useQuery({
    ...getAnalyticsOptions({ path: { openingId }, query: { scope } }),
    placeholderData: keepPreviousData,
  });
}
