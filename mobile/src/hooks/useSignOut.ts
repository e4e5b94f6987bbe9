import { useRevokeSession } from '@spotlit/common/queries/accounts';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { useUnsentMessageCount } from '@/outbox/outboxStore';
import { useResumeDraft } from '@/stores/resumeDraft';
import { endSession } from '@/stores/session';
import { useUnsentAnswerCount } from '@/uploads/queueHooks';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revokeSession = useRevokeSession();
  const unsentCount = useUnsentAnswerCount() + useUnsentMessageCount();
  const hasResumeDraft = useResumeDraft(({ draft }) => draft !== null);
  const hasUnsentWork = unsentCount > 0 || hasResumeDraft;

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
