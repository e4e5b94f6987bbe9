import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Integration, ListWebhookDeliveriesResponse } from '../api/generated';
import {
  getIntegrationOptions,
  issueApiSecretMutation,
  issueWebhookSecretMutation,
  listWebhookDeliveriesInfiniteOptions,
  redeliverWebhookMutation,
  sendTestEventMutation,
  setWebhookUrlMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useIntegration(): UseQueryResult<Integration> {
  return useQuery(getIntegrationOptions());
}

export function useWebhookDeliveries(): PagedQuery<ListWebhookDeliveriesResponse> {
  return useInfiniteQuery({ ...listWebhookDeliveriesInfiniteOptions(), ...cursorPagination });
}

export function useIssueApiSecret(): ApiMutation<typeof issueApiSecretMutation> {
  return useMutation({ ...issueApiSecretMutation(), meta: { invalidates: ['integration'] } });
}

export function useIssueWebhookSecret(): ApiMutation<typeof issueWebhookSecretMutation> {
  return useMutation(issueWebhookSecretMutation());
}

export function useSetWebhookUrl(): ApiMutation<typeof setWebhookUrlMutation> {
  return useMutation({
    ...setWebhookUrlMutation(),
    meta: { invalidates: ['integration'], hasInlineError: true },
  });
}

export function useSendTestEvent(): ApiMutation<typeof sendTestEventMutation> {
  return useMutation({ ...sendTestEventMutation(), meta: { invalidates: ['integration'] } });
}

export function useRedeliverWebhook(): ApiMutation<typeof redeliverWebhookMutation> {
  return useMutation({ ...redeliverWebhookMutation(), meta: { invalidates: ['integration'] } });
}
