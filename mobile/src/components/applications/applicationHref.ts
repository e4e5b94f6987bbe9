import type { ApplicationFilter } from '@spotlit/common/applications/filter';
import { useLocalSearchParams, type Href } from 'expo-router';

/** The link carries the table's filter, so that Next candidate follows the same order. */
export function getApplicationHref(id: string, filter: ApplicationFilter): Href {
  const params = Object.entries(filter).filter(([, value]) => value !== undefined);
  return { pathname: '/applications/[id]', params: { ...Object.fromEntries(params), id } };
}

export function getNewReportHref(id: string): Href {
  return getApplicationHref(id, { sort: 'newest', status: 'completed' });
}

type ApplicationParams = Omit<ApplicationFilter, 'minScore'> & { id: string; minScore?: string };

export function useApplicationParams(): { id: string; filter: ApplicationFilter } {
  const { id, sort, status, minScore, humanReview, search } =
    useLocalSearchParams<ApplicationParams>();
  return {
    id,
    filter: {
      sort,
      status,
      humanReview,
      search,
      minScore: minScore ? Number(minScore) : undefined,
    },
  };
}
