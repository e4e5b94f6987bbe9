import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  City,
  CompanySummary,
  DownloadedProfile,
  ListPoolDownloadersResponse,
  ListPoolReportOptionsResponse,
  ListSavedCandidatesResponse,
  PoolProfile,
  Recommendation,
  SearchPoolData,
  SearchPoolResponse,
} from '../api/generated';
import {
  blockCompanyMutation,
  downloadCandidateMutation,
  getDownloadedProfileOptions,
  getPoolProfileOptions,
  joinPoolMutation,
  leavePoolMutation,
  listBlockedCompaniesOptions,
  listCitiesOptions,
  listPoolDownloadersInfiniteOptions,
  listPoolReportOptionsInfiniteOptions,
  listRecommendationsOptions,
  listSavedCandidatesInfiniteOptions,
  pinPoolReportMutation,
  searchPoolInfiniteOptions,
  unblockCompanyMutation,
  updatePoolProfileMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export type PoolSearchQuery = Omit<NonNullable<SearchPoolData['query']>, 'cursor' | 'limit'>;

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ ...listCitiesOptions(), staleTime: Infinity });
}

export function usePoolProfile(): UseQueryResult<PoolProfile> {
  return useQuery(getPoolProfileOptions());
}

export function usePoolReportOptions(): PagedQuery<ListPoolReportOptionsResponse> {
  return useInfiniteQuery({ ...listPoolReportOptionsInfiniteOptions(), ...cursorPagination });
}

export function useJoinPool(): ApiMutation<typeof joinPoolMutation> {
  return useMutation({ ...joinPoolMutation(), meta: { invalidates: ['pool'] } });
}

export function useUpdatePoolProfile(): ApiMutation<typeof updatePoolProfileMutation> {
  return useMutation({ ...updatePoolProfileMutation(), meta: { invalidates: ['pool'] } });
}

export function usePinPoolReport(): ApiMutation<typeof pinPoolReportMutation> {
  return useMutation({ ...pinPoolReportMutation(), meta: { invalidates: ['pool'] } });
}

export function useLeavePool(): ApiMutation<typeof leavePoolMutation> {
  return useMutation({ ...leavePoolMutation(), meta: { invalidates: ['pool'] } });
}

export function usePoolDownloaders(): PagedQuery<ListPoolDownloadersResponse> {
  return useInfiniteQuery({ ...listPoolDownloadersInfiniteOptions(), ...cursorPagination });
}

export function useBlockedCompanies(): UseQueryResult<CompanySummary[]> {
  return useQuery(listBlockedCompaniesOptions());
}

export function useBlockCompany(): ApiMutation<typeof blockCompanyMutation> {
  return useMutation({ ...blockCompanyMutation(), meta: { invalidates: ['pool'] } });
}

export function useUnblockCompany(): ApiMutation<typeof unblockCompanyMutation> {
  return useMutation({ ...unblockCompanyMutation(), meta: { invalidates: ['pool'] } });
}

export function usePoolSearch(query: PoolSearchQuery): PagedQuery<SearchPoolResponse> {
  return useInfiniteQuery({ ...searchPoolInfiniteOptions({ query }), ...cursorPagination });
}

export function useRecommendations(): UseQueryResult<Recommendation[]> {
  return useQuery(listRecommendationsOptions());
}

export function useDownloadCandidate(): ApiMutation<typeof downloadCandidateMutation> {
  return useMutation({
    ...downloadCandidateMutation(),
    meta: { invalidates: ['downloads', 'company'], hasInlineError: true },
  });
}

export function useSavedCandidates(): PagedQuery<ListSavedCandidatesResponse> {
  return useInfiniteQuery({ ...listSavedCandidatesInfiniteOptions(), ...cursorPagination });
}

export function useDownloadedProfile(downloadId: string): UseQueryResult<DownloadedProfile> {
  return useQuery(getDownloadedProfileOptions({ path: { downloadId } }));
}
