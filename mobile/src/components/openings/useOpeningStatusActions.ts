import type { Opening } from '@spotlit/common/api';
import { useSetOpeningStatus } from '@spotlit/common/queries/openings';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { showToast } from '@/components/ui/toast';

interface OpeningStatusActions {
  /** Asks first. */
  closeOpening: () => Promise<void>;
  reopenOpening: () => Promise<void>;
}

export function useOpeningStatusActions({
  id,
  title,
}: Pick<Opening, 'id' | 'title'>): OpeningStatusActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setOpeningStatus = useSetOpeningStatus();
  const path = { openingId: id };
  return {
    async closeOpening() {
      const isConfirmed = await confirm({
        title: t('openings.actions.closeTitle', { title }),
        message: t('openings.actions.closeMessage'),
        confirmLabel: t('openings.actions.close'),
        destructive: true,
      });
      if (!isConfirmed) return;
      await setOpeningStatus.mutateAsync({ path, body: { status: 'closed' } });
      showToast(t('openings.actions.closed'));
    },
    async reopenOpening() {
      await setOpeningStatus.mutateAsync({ path, body: { status: 'open' } });
      showToast(t('openings.actions.reopened'));
    },
  };
}
