import { useNotificationPresses } from '@/hooks/useNotificationPresses';
import { useResumeSync } from '@/hooks/useResumeSync';
import { useSyncCurrentUser } from '@/hooks/useSyncCurrentUser';
import { useSyncLanguage } from '@/hooks/useSyncLanguage';
import { useOutboxSender } from '@/outbox/useOutboxSender';
import { useAnswerQueue } from '@/uploads/useAnswerQueue';

/** Runs the hooks that work for the signed-in user on every screen. Remounts for each user. */
export function SignedInTasks(): null {
  useSyncCurrentUser();
  useSyncLanguage();
  useAnswerQueue();
  useResumeSync();
  useOutboxSender();
  useNotificationPresses();
  return null;
}
