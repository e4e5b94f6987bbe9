import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  exportApplications,
  type ApplicationDetail,
  type ApplicationOverview,
  type GetNextApplicationResponse,
  type ListApplicationNotesResponse,
  type ListApplicationsResponse,
  type ListNewReportsResponse,
  type ListOwnApplicationsResponse,
  type OwnApplication,
} from '../api/generated';
import {
  addApplicationNoteMutation,
  decideApplicationsMutation,
  deleteApplicationNoteMutation,
  getApplicationOptions,
  getApplicationOverviewOptions,
  getNextApplicationOptions,
  getOwnApplicationOptions,
  listApplicationNotesInfiniteOptions,
  listApplicationsInfiniteOptions,
  listNewReportsInfiniteOptions,
  listOwnApplicationsInfiniteOptions,
  rateApplicationMutation,
  requestHumanReviewMutation,
} from '../api/generated/@tanstack/react-query.gen';
import {
  cursorPagination,
  invalidateTopics,
  type ApiMutation,
  type PagedQuery,
} from '../api/queryClient';
import type { ApplicationFilter } from '../applications/filter';

const BYTE_ORDER_MARK = '\uFEFF';

export function useApplications(
  openingId: string,
  filter: ApplicationFilter,
): PagedQuery<ListApplicationsResponse> {
  return useInfiniteQuery({
    ...listApplicationsInfiniteOptions({ path: { openingId }, query: filter }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });
}

export function useApplicationOverview(openingId: string): UseQueryResult<ApplicationOverview> {
  return useQuery(getApplicationOverviewOptions({ path: { openingId } }));
}

export function useNewReports(limit?: number): PagedQuery<ListNewReportsResponse> {
  return useInfiniteQuery({
    ...listNewReportsInfiniteOptions({ query: { limit } }),
    ...cursorPagination,
  });
}

export function useApplication(applicationId: string): UseQueryResult<ApplicationDetail> {
  return useQuery(getApplicationOptions({ path: { applicationId } }));
}

export function useNextApplication(
  applicationId: string,
  filter: ApplicationFilter,
): UseQueryResult<GetNextApplicationResponse> {
  return useQuery(getNextApplicationOptions({ path: { applicationId }, query: filter }));
}

/** Stays pending until the applications are refetched, so that no stale value is on screen. */
function useRefetchOnSettled(): { onSettled: () => Promise<void> } {
  const queryClient = useQueryClient();
  return { onSettled: () => invalidateTopics(queryClient, ['applications']) };
}

export function useDecideApplications(): ApiMutation<typeof decideApplicationsMutation> {
  return useMutation({ ...decideApplicationsMutation(), ...useRefetchOnSettled() });
}

export function useRateApplication(): ApiMutation<typeof rateApplicationMutation> {
  return useMutation({ ...rateApplicationMutation(), ...useRefetchOnSettled() });
}

export function useApplicationNotes(
  applicationId: string,
): PagedQuery<ListApplicationNotesResponse> {
  return useInfiniteQuery({
    ...listApplicationNotesInfiniteOptions({ path: { applicationId } }),
    ...cursorPagination,
  });
}

export function useAddApplicationNote(): ApiMutation<typeof addApplicationNoteMutation> {
  return useMutation({
    ...addApplicationNoteMutation(),
    meta: { invalidates: ['applications'], hasInlineError: true },
  });
}

export function useDeleteApplicationNote(): ApiMutation<typeof deleteApplicationNoteMutation> {
  return useMutation({
    ...deleteApplicationNoteMutation(),
    meta: { invalidates: ['applications'] },
  });
}

/** Returns the filtered table as the text of a CSV file. */
export async function fetchApplicationsCsv(
  openingId: string,
  filter: ApplicationFilter,
): Promise<string> {
  const { data } = await exportApplications({
    path: { openingId },
    query: filter,
    responseType: 'text',
  });
  // Decoding a response as text can drop the byte order mark, which Excel needs.
  return BYTE_ORDER_MARK + String(data).replace(BYTE_ORDER_MARK, '');
}

export function useOwnApplications(): PagedQuery<ListOwnApplicationsResponse> {
  return useInfiniteQuery({ ...listOwnApplicationsInfiniteOptions(), ...cursorPagination });
}

export function useOwnApplication(reportId: string): UseQueryResult<OwnApplication> {
  return useQuery(getOwnApplicationOptions({ path: { reportId } }));
}

export function useRequestHumanReview(): ApiMutation<typeof requestHumanReviewMutation> {
  return useMutation({
    ...requestHumanReviewMutation(),
    meta: { invalidates: ['applications'], hasInlineError: true },
  });
}
