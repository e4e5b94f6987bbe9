import type { User } from '@spotlit/common/api';
import { connectRealtime } from '@spotlit/common/api/realtime';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useMe } from '@spotlit/common/queries/accounts';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { API_URL, queryClient } from '@/api';
import { QueryState } from '@/components/ui/states';
import { setLanguage } from '@/i18n/language';
import { SignInPage } from '@/pages/SignInPage';
import { CurrentUserContext, expireSession, useSessionStore } from '@/session';

import { Sidebar } from './Sidebar';

function Workspace({ user, token }: { user: User; token: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  // The server writes questions and advice in the account's language, so the page follows it.
  useLayoutEffect(() => setLanguage(user.language), [user.language]);

  // The server chooses a socket's rooms when it connects, from the user's company and role.
  useEffect(() => {
    if (!isOnline) return;
    return connectRealtime({ baseUrl: API_URL, token, queryClient, onSignedOut: expireSession });
  }, [token, isOnline, user.companyId, user.role]);

  return (
    <CurrentUserContext value={user}>
      <a
        href="#content"
        className="fixed -top-20 left-3 z-20 rounded-pill bg-overlay px-4 py-3 focus:top-3 print:hidden"
      >
        {t('shell.skipToContent')}
      </a>
      <Sidebar />
      <main id="content" className="flex min-w-0 flex-1 flex-col print:block">
        {!isOnline && (
          <p
            role="status"
            data-tone="warning"
            className="bg-tone-tint p-2 text-center font-semibold text-tone-text print:hidden"
          >
            {t('shell.offline')}
          </p>
        )}
        <Outlet />
      </main>
    </CurrentUserContext>
  );
}

function AccountLoader({ token }: { token: string }): ReactElement {
  const meQuery = useMe();
  return (
    <div className="flex h-dvh min-w-5xl print:block print:h-auto print:min-w-0">
      <QueryState query={meQuery}>{(user) => <Workspace user={user} token={token} />}</QueryState>
    </div>
  );
}

/** Shows the sign-in form in place of any page, so that the page's URL survives signing in. */
export function SignedInLayout(): ReactElement {
  const token = useSessionStore((session) => session.token);
  return token ? <AccountLoader key={token} token={token} /> : <SignInPage />;
}
