import { connectRealtime } from '@spotlit/common/api/realtime';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { expireSession, useSessionStore } from '@/stores/session';

import { useIsForeground } from './useIsForeground';

/** Holds a socket open while the user is signed in, online and has the app in the foreground. */
export function useRealtime(baseUrl: string, queryClient: QueryClient): void {
  const token = useSessionStore((session) => session.token);
  // The server chooses a socket's rooms when it connects, from the user's company and role.
  const companyId = useSessionStore((session) => session.user?.companyId);
  const role = useSessionStore((session) => session.user?.role);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return connectRealtime({ baseUrl, token, queryClient, onSignedOut: expireSession });
  }, [baseUrl, token, companyId, role, isOnline, isForeground, queryClient]);
}
