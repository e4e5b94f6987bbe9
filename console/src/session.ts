import type { User } from '@spotlit/common/api';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface SessionState {
  token: string | null;
  /** True after the server, rather than the user, ended the session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, hasExpired: false }), {
    name: 'console.session',
    partialize: ({ token }) => ({ token }),
  }),
);

export function startSession(token: string): void {
  useSessionStore.setState({ token, hasExpired: false });
}

export function endSession(): void {
  useSessionStore.setState({ token: null, hasExpired: false });
}

export function expireSession(): void {
  if (useSessionStore.getState().token) useSessionStore.setState({ token: null, hasExpired: true });
}

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside the signed-in routes');
  return user;
}
