import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listUpcomingInvites,
  type InvitationStatus,
  type Invite,
  type ListUpcomingInvitesResponse,
} from '../api/generated';
import {
  getInvitationStatusOptions,
  getInviteOptions,
  inviteCandidatesMutation,
  listUpcomingInvitesInfiniteQueryKey,
  previewInvitationFileMutation,
  previewPastedInvitationsMutation,
  remindCandidatesMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useInvitationStatus(openingId: string): UseQueryResult<InvitationStatus> {
  return useQuery(getInvitationStatusOptions({ path: { openingId } }));
}

export function usePreviewPastedInvitations(): ApiMutation<
  typeof previewPastedInvitationsMutation
> {
  return useMutation({ ...previewPastedInvitationsMutation(), meta: { hasInlineError: true } });
}

export function usePreviewInvitationFile(): ApiMutation<typeof previewInvitationFileMutation> {
  return useMutation({ ...previewInvitationFileMutation(), meta: { hasInlineError: true } });
}

export function useInviteCandidates(): ApiMutation<typeof inviteCandidatesMutation> {
  return useMutation({ ...inviteCandidatesMutation(), meta: { invalidates: ['applications'] } });
}

export function useRemindCandidates(): ApiMutation<typeof remindCandidatesMutation> {
  return useMutation({ ...remindCandidatesMutation(), meta: { invalidates: ['applications'] } });
}

export function useUpcomingInvites(): PagedQuery<ListUpcomingInvitesResponse> {
  return useInfiniteQuery({
    queryKey: listUpcomingInvitesInfiniteQueryKey(),
    queryFn: async ({ pageParam, signal }: { pageParam?: string; signal: AbortSignal }) =>
      (await listUpcomingInvites({ query: { limit: 3, cursor: pageParam }, signal })).data,
    ...cursorPagination,
  });
}

export function useInvite(inviteCode: string): UseQueryResult<Invite> {
  return useQuery(getInviteOptions({ path: { inviteCode } }));
}

/** Returns a function that loads an invite into the cache. Offline, it rejects at once. */
export function useFetchInvite(): (inviteCode: string) => Promise<Invite> {
  const queryClient = useQueryClient();
  return (inviteCode) =>
    queryClient.fetchQuery({
      ...getInviteOptions({ path: { inviteCode } }),
      networkMode: 'always',
      retry: false,
    });
}
