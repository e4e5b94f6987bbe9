import type { AccountType } from '@spotlit/common/api';
import markUrl from '@spotlit/common/assets/mark.svg';
import { useRequestCode } from '@spotlit/common/queries/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLanguage } from 'react-icons/io5';

import { CodeForm } from '@/components/auth/CodeForm';
import { PhoneForm } from '@/components/auth/PhoneForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { DocumentTitle } from '@/components/ui/Page';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { setLanguage, useLanguage } from '@/i18n/language';
import { useSessionStore } from '@/session';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguage = language === 'en' ? 'zh' : 'en';
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const requestCode = useRequestCode();
  const [role, setRole] = useState<AccountType>('candidate');
  const [codeRequest, setCodeRequest] = useState<{ phone: string; resendAtMs: number }>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  async function sendCode(phone: string): Promise<void> {
    const isInCooldown = codeRequest?.phone === phone && Date.now() < codeRequest.resendAtMs;
    if (!isInCooldown) {
      const { resendAfterSec } = await requestCode.mutateAsync({ body: { phone, language } });
      setCodeRequest({ phone, resendAtMs: Date.now() + resendAfterSec * 1000 });
    }
    setIsEnteringCode(true);
  }

  return (
    <main className="relative flex min-h-dvh flex-wrap content-center items-center justify-center gap-x-28 gap-y-10 spotlight px-5 py-20">
      <DocumentTitle title={t('shell.signIn.title')} />
      <div className="flex w-md flex-col gap-4">
        <img src={markUrl} alt="" className="size-24" />
        <h1 className="text-[3.25rem] leading-tight">{t('common.appName')}</h1>
        <p className="font-heading text-title font-bold whitespace-pre-line text-secondary">
          {t('auth.welcome.promise')}
        </p>
        <p className="text-body text-muted">{t('shell.signIn.description')}</p>
      </div>
      <div className="flex w-md flex-col gap-5 rounded-sheet border border-line bg-surface-secondary p-8">
        {hasExpired && <Notice>{t('errors.unauthorized')}</Notice>}
        {isEnteringCode && codeRequest ? (
          <CodeForm
            key={codeRequest.resendAtMs}
            role={role}
            {...codeRequest}
            onBack={() => setIsEnteringCode(false)}
            onResend={() =>
              sendCode(codeRequest.phone).then(
                () => showToast(t('auth.code.resent')),
                showErrorToast,
              )
            }
          />
        ) : (
          <PhoneForm role={role} onRoleChange={setRole} onSubmit={sendCode} />
        )}
      </div>
      <Button
        lang={otherLanguage}
        icon={IoLanguage}
        className="absolute top-6 right-6"
        onClick={() => setLanguage(otherLanguage)}
      >
        {t(`labels.language.${otherLanguage}`)}
      </Button>
    </main>
  );
}
