import { useOrders } from '@spotlit/common/queries/orders';
import { useTeam } from '@spotlit/common/queries/team';

import { useCurrentUser } from '@/stores/session';

interface AdminTasks {
  joinRequestCount: number;
  /** Counted in the newest page, as an order stays unpaid for only 30 minutes. */
  unpaidOrderCount: number;
}

/** Counts what waits for an admin. Both counts are 0 for a recruiter, who can act on neither. */
export function useAdminTasks(): AdminTasks {
  const { role } = useCurrentUser();
  const joinRequests = useTeam().data?.joinRequests ?? [];
  const orders = useOrders().data?.pages[0]?.items ?? [];
  if (role !== 'employer_admin') return { joinRequestCount: 0, unpaidOrderCount: 0 };

  return {
    joinRequestCount: joinRequests.length,
    unpaidOrderCount: orders.filter(({ status }) => status === 'pending_payment').length,
  };
}
