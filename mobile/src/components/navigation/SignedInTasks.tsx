import { useSyncCurrentUser } from '@/hooks/useSyncCurrentUser';
import { useSyncLanguage } from '@/hooks/useSyncLanguage';

/** Runs the hooks that work for the signed-in user on every screen. Remounts for each user. */
export function SignedInTasks(): null {
  useSyncCurrentUser();
  useSyncLanguage();
  return null;
}
