import { useRequestCode } from '@spotlit/common/queries/accounts';

import { getLanguage } from '@/i18n/language';
import { useSignInStore } from '@/stores/signIn';

/** Returns a function that has a code sent to phone, unless one was sent within the cooldown. */
export function useSendCode(): (phone: string) => Promise<void> {
  const requestCode = useRequestCode();

  return async (phone) => {
    const { codeRequest } = useSignInStore.getState();
    if (codeRequest?.phone === phone && Date.now() < codeRequest.resendAtMs) return;

    const sentCode = await requestCode.mutateAsync({ body: { phone, language: getLanguage() } });
    const resendAtMs = Date.now() + sentCode.resendAfterSec * 1000;
    useSignInStore.setState({ codeRequest: { phone: sentCode.phone, resendAtMs } });
  };
}
