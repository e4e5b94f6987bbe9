import { formatPhone } from '@spotlit/common/phone';
import { useVerifyCode } from '@spotlit/common/queries/accounts';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput';
import { ResendButton } from '@/components/auth/ResendButton';
import { StepScreen } from '@/components/ui/StepScreen';
import { showToast } from '@/components/ui/toast';
import { useSendCode } from '@/hooks/useSendCode';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { getLanguage } from '@/i18n/language';
import { startSession } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

export default function VerifyScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, codeRequest } = useSignInStore();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  if (!codeRequest) return <Redirect href="/welcome" />;
  const { phone, resendAtMs } = codeRequest;

  async function submitCode(enteredCode: string): Promise<void> {
    setIsSubmitting(true);
    try {
      const body = { phone, code: enteredCode, role, language: getLanguage() };
      await startSession(await verifyCode.mutateAsync({ body }));
      useSignInStore.setState({ codeRequest: null });
    } catch (submitError) {
      setError(getErrorMessage(submitError));
      setIsSubmitting(false);
    }
  }

  function changeCode(newCode: string): void {
    if (isSubmitting || newCode === code) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    await sendCode(phone);
    changeCode('');
    showToast(t('auth.code.resent'));
  }

  return (
    <StepScreen
      title={t('auth.code.title')}
      description={t('auth.code.description', { phone: formatPhone(phone) })}
      submitButton={{
        title: t('auth.code.submit'),
        disabled: code.length < CODE_LENGTH,
        loading: isSubmitting,
        onPress: () => submitCode(code),
      }}
    >
      <CodeInput label={t('auth.code.label')} value={code} error={error} onChange={changeCode} />
      <ResendButton key={resendAtMs} resendAtMs={resendAtMs} onPress={resendCode} />
    </StepScreen>
  );
}
