import type { AccountType } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import { useCountdown } from '@spotlit/common/hooks/useCountdown';
import { formatPhone } from '@spotlit/common/phone';
import { useVerifyCode } from '@spotlit/common/queries/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useLanguage } from '@/i18n/language';
import { startSession } from '@/session';

const CODE_LENGTH = 6;

interface CodeFormProps {
  role: AccountType;
  phone: string;
  resendAtMs: number;
  onResend: () => void;
  onBack: () => void;
}

export function CodeForm({
  role,
  phone,
  resendAtMs,
  onResend,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const verifyCode = useVerifyCode();
  const resendInSec = useCountdown(resendAtMs);
  const [code, setCode] = useState('');

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH || verifyCode.isPending) return;
    const body = { phone, code: enteredCode, role, language };
    verifyCode.mutate({ body }, { onSuccess: ({ token }) => startSession(token) });
  }

  function changeCode(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyCode.isPending) return;
    setCode(digits);
    verifyCode.reset();
    submitCode(digits);
  }

  return (
    <form
      className="flex flex-col gap-5"
      onSubmit={(event) => {
        event.preventDefault();
        submitCode(code);
      }}
    >
      <div>
        <h2 className="text-title">{t('auth.code.title')}</h2>
        <p className="mt-1.5 whitespace-pre-line text-muted">
          {t('auth.code.description', { phone: formatPhone(phone) })}
        </p>
      </div>
      <TextField
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('auth.code.label')}
        error={verifyCode.isError ? getErrorMessage(verifyCode.error) : undefined}
        value={code}
        onChange={(event) => changeCode(event.target.value)}
        className="[&_input]:h-14 [&_input]:text-center [&_input]:text-title [&_input]:tracking-[0.5em]"
      />
      <Button
        type="submit"
        variant="primary"
        size="large"
        disabled={code.length < CODE_LENGTH}
        loading={verifyCode.isPending}
      >
        {t('auth.code.submit')}
      </Button>
      <div className="flex justify-between">
        <Button variant="ghost" size="small" onClick={onBack}>
          {t('shell.signIn.changeNumber')}
        </Button>
        <Button variant="ghost" size="small" disabled={resendInSec > 0} onClick={onResend}>
          {resendInSec > 0
            ? t('auth.code.resendIn', { time: formatDuration(resendInSec) })
            : t('auth.code.resend')}
        </Button>
      </div>
    </form>
  );
}
