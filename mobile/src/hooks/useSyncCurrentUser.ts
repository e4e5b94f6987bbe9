import { useMe } from '@spotlit/common/queries/accounts';
import { useEffect } from 'react';

import { updateSessionUser } from '@/stores/session';

/** Copies the server's record of the user into the session, which the route guards read. */
export function useSyncCurrentUser(): void {
  const { data: user, isFetchedAfterMount } = useMe();
  useEffect(() => {
    // The persisted query cache can be older than the stored session.
    if (user && isFetchedAfterMount) void updateSessionUser(user);
  }, [user, isFetchedAfterMount]);
}
