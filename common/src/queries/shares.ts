import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ListSharedReportsResponse, ReportShare, ShareRecipient } from '../api/generated';
import {
  listReportSharesOptions,
  listSharedReportsInfiniteOptions,
  revokeReportShareMutation,
  searchShareRecipientsOptions,
  shareReportMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useReportShares(reportId: string): UseQueryResult<ReportShare[]> {
  return useQuery(listReportSharesOptions({ path: { reportId } }));
}

export function useShareRecipients(search: string): UseQueryResult<ShareRecipient[]> {
  return useQuery({
    ...searchShareRecipientsOptions({ query: { search } }),
    placeholderData: keepPreviousData,
  });
}

export function useShareReport(): ApiMutation<typeof shareReportMutation> {
  return useMutation({ ...shareReportMutation(), meta: { invalidates: ['shares'] } });
}

export function useRevokeReportShare(): ApiMutation<typeof revokeReportShareMutation> {
  return useMutation({ ...revokeReportShareMutation(), meta: { invalidates: ['shares'] } });
}

export function useSharedReports(): PagedQuery<ListSharedReportsResponse> {
  return useInfiniteQuery({ ...listSharedReportsInfiniteOptions(), ...cursorPagination });
}
