import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ExpertColleague, ListExpertQueueResponse, ThreadType } from '../api/generated';
import {
  claimThreadMutation,
  closeThreadMutation,
  countExpertQueueOptions,
  handOverThreadMutation,
  listExpertColleaguesOptions,
  listExpertQueueInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useExpertQueue(type: ThreadType | undefined): PagedQuery<ListExpertQueueResponse> {
  return useInfiniteQuery({
    ...listExpertQueueInfiniteOptions({ query: { type } }),
    ...cursorPagination,
  });
}

export function useQueuedThreadCount(): number {
  return useQuery(countExpertQueueOptions()).data?.queuedCount ?? 0;
}

export function useExpertColleagues(): UseQueryResult<ExpertColleague[]> {
  return useQuery(listExpertColleaguesOptions());
}

export function useClaimThread(): ApiMutation<typeof claimThreadMutation> {
  return useMutation({ ...claimThreadMutation(), meta: { invalidates: ['queue', 'threads'] } });
}

export function useHandOverThread(): ApiMutation<typeof handOverThreadMutation> {
  return useMutation({ ...handOverThreadMutation(), meta: { invalidates: ['queue', 'threads'] } });
}

export function useCloseThread(): ApiMutation<typeof closeThreadMutation> {
  return useMutation({ ...closeThreadMutation(), meta: { invalidates: ['threads'] } });
}
