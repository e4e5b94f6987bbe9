import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { JoinOptions, Team } from '../api/generated';
import {
  acceptSeatMutation,
  addSeatMutation,
  approveJoinRequestMutation,
  cancelJoinRequestMutation,
  cancelSeatMutation,
  declineJoinRequestMutation,
  declineSeatMutation,
  fileDisputeMutation,
  getJoinOptionsOptions,
  getTeamOptions,
  leaveCompanyMutation,
  removeMemberMutation,
  requestToJoinMutation,
  setMemberRoleMutation,
} from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';

export function useTeam(): UseQueryResult<Team> {
  return useQuery(getTeamOptions());
}

export function useJoinOptions(): UseQueryResult<JoinOptions> {
  return useQuery(getJoinOptionsOptions());
}

export function useAddSeat(): ApiMutation<typeof addSeatMutation> {
  return useMutation({
    ...addSeatMutation(),
    meta: { invalidates: ['company'], hasInlineError: true },
  });
}

export function useCancelSeat(): ApiMutation<typeof cancelSeatMutation> {
  return useMutation({ ...cancelSeatMutation(), meta: { invalidates: ['company'] } });
}

export function useSetMemberRole(): ApiMutation<typeof setMemberRoleMutation> {
  return useMutation({ ...setMemberRoleMutation(), meta: { invalidates: ['company', 'account'] } });
}

export function useRemoveMember(): ApiMutation<typeof removeMemberMutation> {
  return useMutation({ ...removeMemberMutation(), meta: { invalidates: ['company'] } });
}

export function useLeaveCompany(): ApiMutation<typeof leaveCompanyMutation> {
  return useMutation(leaveCompanyMutation());
}

export function useApproveJoinRequest(): ApiMutation<typeof approveJoinRequestMutation> {
  return useMutation({ ...approveJoinRequestMutation(), meta: { invalidates: ['company'] } });
}

export function useDeclineJoinRequest(): ApiMutation<typeof declineJoinRequestMutation> {
  return useMutation({ ...declineJoinRequestMutation(), meta: { invalidates: ['company'] } });
}

export function useAcceptSeat(): ApiMutation<typeof acceptSeatMutation> {
  return useMutation({ ...acceptSeatMutation(), meta: { invalidates: ['account', 'company'] } });
}

export function useDeclineSeat(): ApiMutation<typeof declineSeatMutation> {
  return useMutation({ ...declineSeatMutation(), meta: { invalidates: ['company'] } });
}

export function useRequestToJoin(): ApiMutation<typeof requestToJoinMutation> {
  return useMutation({ ...requestToJoinMutation(), meta: { invalidates: ['company'] } });
}

export function useCancelJoinRequest(): ApiMutation<typeof cancelJoinRequestMutation> {
  return useMutation({ ...cancelJoinRequestMutation(), meta: { invalidates: ['company'] } });
}

export function useFileDispute(): ApiMutation<typeof fileDisputeMutation> {
  return useMutation({ ...fileDisputeMutation(), meta: { invalidates: ['company'] } });
}
