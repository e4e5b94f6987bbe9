import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Interview, ListInterviewsResponse } from '../api/generated';
import {
  deleteInterviewMutation,
  getInterviewOptions,
  getInterviewQueryKey,
  listInterviewsInfiniteOptions,
  listInterviewsOptions,
  startOpeningInterviewMutation,
  startPracticeInterviewMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function cacheInterview(queryClient: QueryClient, interview: Interview): void {
  const queryKey = getInterviewQueryKey({ path: { interviewId: interview.id } });
  queryClient.setQueryData(queryKey, interview);
}

export function useInterview(interviewId: string): UseQueryResult<Interview> {
  return useQuery(getInterviewOptions({ path: { interviewId } }));
}

/** The candidate's interviews in every state, newest first. */
export function useInterviewHistory(): PagedQuery<ListInterviewsResponse> {
  return useInfiniteQuery({
    ...listInterviewsInfiniteOptions(),
    ...cursorPagination,
  });
}

export function useLatestInterviews(
  filter: 'done' | 'not_done',
  limit: number,
): UseQueryResult<ListInterviewsResponse> {
  return useQuery(listInterviewsOptions({ query: { filter, limit } }));
}

export function useStartPracticeInterview(): ApiMutation<typeof startPracticeInterviewMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...startPracticeInterviewMutation(),
    onSuccess: (interview) => cacheInterview(queryClient, interview),
    meta: { invalidates: ['interviews'], hasInlineError: true },
  });
}

export function useStartOpeningInterview(): ApiMutation<typeof startOpeningInterviewMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...startOpeningInterviewMutation(),
    onSuccess: (interview) => cacheInterview(queryClient, interview),
    meta: { invalidates: ['interviews'], hasInlineError: true },
  });
}

export function useDeleteInterview(): ApiMutation<typeof deleteInterviewMutation> {
  return useMutation({
    ...deleteInterviewMutation(),
    meta: { invalidates: ['interviews', 'reports'], hasInlineError: true },
  });
}
