import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CheckCandidate,
  ConsentRequest,
  ExpertOrder,
  ListCheckCandidatesData,
  ListConsentRequestsResponse,
} from '../api/generated';
import {
  answerConsentRequestMutation,
  deliverOrderReportMutation,
  getConsentRequestOptions,
  getExpertOrderOptions,
  getSentConsentRequestOptions,
  listCheckCandidatesOptions,
  listConsentRequestsInfiniteOptions,
  listSentConsentRequestsInfiniteOptions,
  postOrderUpdateMutation,
  requestConsentMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useCheckCandidates(
  query: ListCheckCandidatesData['query'],
): UseQueryResult<CheckCandidate[]> {
  return useQuery({ ...listCheckCandidatesOptions({ query }), placeholderData: keepPreviousData });
}

export function useRequestConsent(): ApiMutation<typeof requestConsentMutation> {
  return useMutation({ ...requestConsentMutation(), meta: { invalidates: ['consents'] } });
}

export function useSentConsentRequests(): PagedQuery<ListConsentRequestsResponse> {
  return useInfiniteQuery({
    ...listSentConsentRequestsInfiniteOptions(),
    ...cursorPagination,
  });
}

export function useSentConsentRequest(requestId: string): UseQueryResult<ConsentRequest> {
  return useQuery(getSentConsentRequestOptions({ path: { requestId } }));
}

export function useConsentRequests(): PagedQuery<ListConsentRequestsResponse> {
  return useInfiniteQuery({ ...listConsentRequestsInfiniteOptions(), ...cursorPagination });
}

export function useConsentRequest(requestId: string): UseQueryResult<ConsentRequest> {
  return useQuery(getConsentRequestOptions({ path: { requestId } }));
}

export function useAnswerConsentRequest(): ApiMutation<typeof answerConsentRequestMutation> {
  return useMutation({ ...answerConsentRequestMutation(), meta: { invalidates: ['consents'] } });
}

export function useExpertOrder(orderId: string): UseQueryResult<ExpertOrder> {
  return useQuery(getExpertOrderOptions({ path: { orderId } }));
}

export function usePostOrderUpdate(): ApiMutation<typeof postOrderUpdateMutation> {
  return useMutation({ ...postOrderUpdateMutation(), meta: { invalidates: ['orders'] } });
}

export function useDeliverOrderReport(): ApiMutation<typeof deliverOrderReportMutation> {
  return useMutation({
    ...deliverOrderReportMutation(),
    meta: { invalidates: ['orders', 'threads', 'queue'] },
  });
}
