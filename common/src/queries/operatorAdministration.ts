import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type {
  ListAuditEntriesData,
  ListAuditEntriesResponse,
  ListDisputesData,
  ListDisputesResponse,
  ListFailedJobsResponse,
  ListGiftsData,
  ListGiftsResponse,
  ListOperatorCompaniesData,
  ListOperatorCompaniesResponse,
  ListOperatorRewardsResponse,
  ListRefundsData,
  ListRefundsResponse,
  ListStaffResponse,
} from '../api/generated';
import {
  addStaffMemberMutation,
  discardFailedJobMutation,
  listAuditEntriesInfiniteOptions,
  listDisputesInfiniteOptions,
  listFailedJobsInfiniteOptions,
  listGiftsInfiniteOptions,
  listOperatorCompaniesInfiniteOptions,
  listOperatorRewardsInfiniteOptions,
  listRefundsInfiniteOptions,
  listStaffInfiniteOptions,
  markRefundedMutation,
  removeStaffMemberMutation,
  resolveDisputeMutation,
  restoreCompanyMutation,
  retryFailedJobMutation,
  saveOperatorRewardMutation,
  setPriceMutation,
  settleGiftMutation,
  suspendCompanyMutation,
  verifyCompanyMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';
import { OPERATOR_ACTION_META, OPERATOR_FORM_META } from './operatorMeta';

export function useOperatorRewards(): PagedQuery<ListOperatorRewardsResponse> {
  return useInfiniteQuery({ ...listOperatorRewardsInfiniteOptions(), ...cursorPagination });
}

export function useGifts(query: ListGiftsData['query']): PagedQuery<ListGiftsResponse> {
  return useInfiniteQuery({ ...listGiftsInfiniteOptions({ query }), ...cursorPagination });
}

export function useOperatorCompanies(
  query: ListOperatorCompaniesData['query'],
): PagedQuery<ListOperatorCompaniesResponse> {
  return useInfiniteQuery({
    ...listOperatorCompaniesInfiniteOptions({ query }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });
}

export function useDisputes(query: ListDisputesData['query']): PagedQuery<ListDisputesResponse> {
  return useInfiniteQuery({ ...listDisputesInfiniteOptions({ query }), ...cursorPagination });
}

export function useRefunds(query: ListRefundsData['query']): PagedQuery<ListRefundsResponse> {
  return useInfiniteQuery({ ...listRefundsInfiniteOptions({ query }), ...cursorPagination });
}

export function useStaff(): PagedQuery<ListStaffResponse> {
  return useInfiniteQuery({ ...listStaffInfiniteOptions(), ...cursorPagination });
}

export function useFailedJobs(): PagedQuery<ListFailedJobsResponse> {
  return useInfiniteQuery({ ...listFailedJobsInfiniteOptions(), ...cursorPagination });
}

export function useAuditEntries(
  query: ListAuditEntriesData['query'],
): PagedQuery<ListAuditEntriesResponse> {
  return useInfiniteQuery({ ...listAuditEntriesInfiniteOptions({ query }), ...cursorPagination });
}

export function useSaveOperatorReward(): ApiMutation<typeof saveOperatorRewardMutation> {
  return useMutation({ ...saveOperatorRewardMutation(), meta: OPERATOR_FORM_META });
}

export function useSettleGift(): ApiMutation<typeof settleGiftMutation> {
  return useMutation({ ...settleGiftMutation(), meta: OPERATOR_FORM_META });
}

export function useSuspendCompany(): ApiMutation<typeof suspendCompanyMutation> {
  return useMutation({ ...suspendCompanyMutation(), meta: OPERATOR_FORM_META });
}

export function useResolveDispute(): ApiMutation<typeof resolveDisputeMutation> {
  return useMutation({ ...resolveDisputeMutation(), meta: OPERATOR_FORM_META });
}

export function useSetPrice(): ApiMutation<typeof setPriceMutation> {
  return useMutation({ ...setPriceMutation(), meta: OPERATOR_FORM_META });
}

export function useAddStaffMember(): ApiMutation<typeof addStaffMemberMutation> {
  return useMutation({ ...addStaffMemberMutation(), meta: OPERATOR_FORM_META });
}

export function useVerifyCompany(): ApiMutation<typeof verifyCompanyMutation> {
  return useMutation({ ...verifyCompanyMutation(), meta: OPERATOR_ACTION_META });
}

export function useRestoreCompany(): ApiMutation<typeof restoreCompanyMutation> {
  return useMutation({ ...restoreCompanyMutation(), meta: OPERATOR_ACTION_META });
}

export function useMarkRefunded(): ApiMutation<typeof markRefundedMutation> {
  return useMutation({ ...markRefundedMutation(), meta: OPERATOR_ACTION_META });
}

export function useRemoveStaffMember(): ApiMutation<typeof removeStaffMemberMutation> {
  return useMutation({ ...removeStaffMemberMutation(), meta: OPERATOR_ACTION_META });
}

export function useRetryFailedJob(): ApiMutation<typeof retryFailedJobMutation> {
  return useMutation({ ...retryFailedJobMutation(), meta: OPERATOR_ACTION_META });
}

export function useDiscardFailedJob(): ApiMutation<typeof discardFailedJobMutation> {
  return useMutation({ ...discardFailedJobMutation(), meta: OPERATOR_ACTION_META });
}
