import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  BankQuestion,
  ListOpeningsData,
  ListOpeningsResponse,
  Opening,
} from '../api/generated';
import {
  createOpeningMutation,
  getOpeningOptions,
  listBankQuestionsOptions,
  listOpeningsInfiniteOptions,
  setOpeningStatusMutation,
  updateOpeningMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useOpenings(query: ListOpeningsData['query']): PagedQuery<ListOpeningsResponse> {
  return useInfiniteQuery({
    ...listOpeningsInfiniteOptions({ query }),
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
