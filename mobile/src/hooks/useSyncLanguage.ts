import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useUpdateMe } from '@spotlit/common/queries/accounts';
import { useEffect } from 'react';

import { useLanguage } from '@/i18n/language';
import { useSessionStore } from '@/stores/session';

/** Saves the app's language to the account, as soon as the device is online. */
export function useSyncLanguage(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    // Reacting to the account's language would make two devices overwrite each other without end.
    const { user } = useSessionStore.getState();
    if (isOnline && user && user.language !== language) updateMe({ body: { language } });
  }, [language, isOnline, updateMe]);
}
