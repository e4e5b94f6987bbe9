import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Interview } from '../api/generated';
import {
  deleteInterviewMutation,
  getInterviewOptions,
  getInterviewQueryKey,
  startOpeningInterviewMutation,
  startPracticeInterviewMutation,
} from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';

export function cacheInterview(queryClient: QueryClient, interview: Interview): void {
  const queryKey = getInterviewQueryKey({ path: { interviewId: interview.id } });
  queryClient.setQueryData(queryKey, interview);
}

export function useInterview(interviewId: string): UseQueryResult<Interview> {
  return useQuery(getInterviewOptions({ path: { interviewId } }));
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
