import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { InvitationStatus, Invite, ListUpcomingInvitesResponse } from '../api/generated';
import {
  getInvitationStatusOptions,
  getInviteOptions,
  inviteCandidatesMutation,
  listUpcomingInvitesInfiniteOptions,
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
    ...listUpcomingInvitesInfiniteOptions({ query: { limit: 3 } }),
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
