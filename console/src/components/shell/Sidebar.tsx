import { formatPhone } from '@spotlit/common/phone';
import { useRevokeSession, useUpdateMe } from '@spotlit/common/queries/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLanguage, IoLogOutOutline } from 'react-icons/io5';

import { requestConfirmation } from '@/components/ui/confirm';
import { endSession, useCurrentUser } from '@/session';

import { Brand } from './Brand';
import { getNavigation } from './navigation';
import { NavigationLink, SIDEBAR_ROW_CLASSES } from './NavigationLink';

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateMe = useUpdateMe();
  const revokeSession = useRevokeSession();
  const otherLanguage = user.language === 'en' ? 'zh' : 'en';

  async function signOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    // Signing out must work offline too. A token that was not revoked expires on the server.
    if (isConfirmed) await revokeSession.mutateAsync({}).then(endSession, endSession);
  }

  return (
    <aside className="flex w-56 shrink-0 flex-col gap-1 overflow-y-auto border-r border-line p-3 print:hidden">
      <div className="px-2.5 pt-3.5 pb-5">
        <Brand />
      </div>
      <nav aria-label={t('shell.navigation')} className="flex flex-1 flex-col gap-3 pb-2">
        {getNavigation(user).map(({ titleKey, items }, index) => (
          <div key={index} className="flex flex-col gap-0.5">
            {titleKey && <p className="px-3.5 pb-0.5 text-caption text-muted">{t(titleKey)}</p>}
            {items.map((item) => (
              <NavigationLink key={item.path} {...item} />
            ))}
          </div>
        ))}
      </nav>
      <button
        lang={otherLanguage}
        className={SIDEBAR_ROW_CLASSES}
        onClick={() => updateMe.mutate({ body: { language: otherLanguage } })}
      >
        <IoLanguage aria-hidden size={20} />
        {t(`labels.language.${otherLanguage}`)}
      </button>
      <button className={SIDEBAR_ROW_CLASSES} onClick={signOut}>
        <IoLogOutOutline aria-hidden size={20} />
        {t('auth.signOut.action')}
      </button>
      <div className="mt-1 rounded-card bg-surface-secondary px-3.5 py-3">
        <p className="truncate font-semibold">
          {user.displayName ?? formatPhone(user.phone ?? '')}
        </p>
        <p className="text-caption text-muted">{t(`labels.role.${user.role}`)}</p>
      </div>
    </aside>
  );
}
