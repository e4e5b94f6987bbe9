import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  reviewResume,
  type Resume,
  type ResumeReview,
  type ResumeSuggestionRequest,
} from '../api/generated';
import {
  getResumeOptions,
  getResumeQueryKey,
  requestResumeCoachingMutation,
  saveResumeMutation,
} from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';

export function useResume(): UseQueryResult<Resume> {
  return useQuery(getResumeOptions());
}

export function useSaveResume(): ApiMutation<typeof saveResumeMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveResumeMutation(),
    meta: { hasInlineError: true },
    onSuccess: async (resume) => {
      await queryClient.cancelQueries({ queryKey: getResumeQueryKey() });
      queryClient.setQueryData(getResumeQueryKey(), resume);
    },
  });
}

/** The operation is a POST because of its size. It changes nothing, so it is a query here. */
export function useResumeReview(body: ResumeSuggestionRequest): UseQueryResult<ResumeReview> {
  return useQuery({
    queryKey: [{ _id: 'reviewResume', body }],
    queryFn: async ({ signal }) => (await reviewResume({ body, signal })).data,
    staleTime: Infinity,
  });
}

export function useRequestResumeCoaching(): ApiMutation<typeof requestResumeCoachingMutation> {
  return useMutation({ ...requestResumeCoachingMutation(), meta: { invalidates: ['threads'] } });
}
