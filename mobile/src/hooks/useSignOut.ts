import { useRevokeSession } from '@spotlit/common/queries/accounts';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { endSession } from '@/stores/session';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut({ hasUnsentWork = false } = {}): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revokeSession = useRevokeSession();

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: t(hasUnsentWork ? 'auth.signOut.unsentMessage' : 'auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Signing out must work offline too. A token that was not revoked expires on the server.
    await revokeSession.mutateAsync({}).catch(() => undefined);
    await endSession();
  };
}
