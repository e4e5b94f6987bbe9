import type { User } from '@spotlit/common/api';
import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Notifications } from '@/devices/interfaces/notifications';
import type { SecureStore } from '@/devices/interfaces/secureStore';

import { loadUserStores } from './createUserStore';
import { removePersistedQueries } from './queryPersistence';

const SESSION_KEY = 'session';

interface Session {
  token: string;
  /** The last known user, so that the app opens on the right screen while offline. */
  user: User;
}

type SessionState = (Session | { token: null; user: null }) & {
  /** True after the server, rather than the user, ended the session. */
  hasExpired: boolean;
};

interface SessionDependencies {
  notifications: Notifications;
  secureStore: SecureStore;
  queryClient: QueryClient;
}

const SIGNED_OUT = { token: null, user: null, hasExpired: false } as const;

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

let dependencies: SessionDependencies;

/** Loads the stored session. Must be called before the other functions of this module. */
export async function restoreSession(sessionDependencies: SessionDependencies): Promise<void> {
  dependencies = sessionDependencies;
  const json = await dependencies.secureStore.getItem(SESSION_KEY);
  const session = json ? (JSON.parse(json) as Session) : null;
  if (!session) await removePersistedQueries();
  await loadUserStores(session?.user.id ?? null);
  useSessionStore.setState(session ? { ...session, hasExpired: false } : SIGNED_OUT);
}

export async function startSession({ token, user }: Session): Promise<void> {
  await dependencies.secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user }));
  await loadUserStores(user.id);
  dependencies.queryClient.getQueryCache().clear();
  useSessionStore.setState({ token, user, hasExpired: false });
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = useSessionStore.getState();
  if (session.user?.id !== user.id) return;
  useSessionStore.setState({ user });
  const json = JSON.stringify({ token: session.token, user });
  await dependencies.secureStore.setItem(SESSION_KEY, json);
}

/** Removes the token, the cached server data and the notifications. Queues and drafts stay. */
export async function endSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  dependencies.queryClient.clear();
  await Promise.all([
    loadUserStores(null),
    dependencies.secureStore.removeItem(SESSION_KEY),
    dependencies.notifications.dismissAll(),
    removePersistedQueries(),
  ]);
}

export function expireSession(): void {
  if (!useSessionStore.getState().token) return;
  void endSession();
  useSessionStore.setState({ hasExpired: true });
}

/** For components that render only while signed in. */
export function useCurrentUser(): User {
  const user = useSessionStore((session) => session.user);
  if (!user) throw new Error('useCurrentUser was called while signed out');
  return user;
}
