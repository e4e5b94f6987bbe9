import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listOpenings,
  type BankQuestion,
  type ListOpeningsData,
  type ListOpeningsResponse,
  type Opening,
} from '../api/generated';
import {
  createOpeningMutation,
  getOpeningOptions,
  listBankQuestionsOptions,
  listOpeningsInfiniteQueryKey,
  setOpeningStatusMutation,
  updateOpeningMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useOpenings(query: ListOpeningsData['query']): PagedQuery<ListOpeningsResponse> {
  return useInfiniteQuery({
    queryKey: listOpeningsInfiniteQueryKey({ query }),
    queryFn: async ({ pageParam, signal }: { pageParam?: string; signal: AbortSignal }) =>
      (await listOpenings({ query: { ...query, cursor: pageParam }, signal })).data,
    ...cursorPagination,
  });
}

export function useOpening(openingId: string): UseQueryResult<Opening> {
  return useQuery(getOpeningOptions({ path: { openingId } }));
}

export function useCreateOpening(): ApiMutation<typeof createOpeningMutation> {
  return useMutation({ ...createOpeningMutation(), meta: { invalidates: ['openings'] } });
}

export function useUpdateOpening(): ApiMutation<typeof updateOpeningMutation> {
  return useMutation({ ...updateOpeningMutation(), meta: { invalidates: ['openings'] } });
}

export function useSetOpeningStatus(): ApiMutation<typeof setOpeningStatusMutation> {
  return useMutation({ ...setOpeningStatusMutation(), meta: { invalidates: ['openings'] } });
}

export function useBankQuestions(positionId: string): UseQueryResult<BankQuestion[]> {
  return useQuery(listBankQuestionsOptions({ path: { positionId } }));
}
