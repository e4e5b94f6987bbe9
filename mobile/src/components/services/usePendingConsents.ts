import type { ConsentRequest } from '@spotlit/common/api';
import { useConsentRequests } from '@spotlit/common/queries/services';

/** Returns the candidate's unanswered requests among the newest page, as each expires in 7 days. */
export function usePendingConsents(): ConsentRequest[] {
  const requests = useConsentRequests().data?.pages[0]?.items ?? [];
  return requests.filter(({ status }) => status === 'pending');
}
