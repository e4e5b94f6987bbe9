import type { ExpertColleague, Thread } from '@spotlit/common/api';
import { useCloseThread, useHandOverThread } from '@spotlit/common/queries/experts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { goBack } from '@/navigation/goBack';

import { HandoverOptions } from './HandoverOptions';

export function ThreadActions({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const handOverThread = useHandOverThread();
  const closeThread = useCloseThread();
  const [openSheet, setOpenSheet] = useState<'actions' | 'handover' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const path = { threadId: thread.id };

  async function confirmHandover(colleague: ExpertColleague | null): Promise<void> {
    closeSheet();
    const isConfirmed = await confirm({
      title: colleague
        ? t('expert.actions.confirmColleague', {
            name: colleague.displayName ?? t('chat.hrExpert'),
          })
        : t('expert.actions.confirmQueue'),
      message: t('expert.actions.confirmMessage'),
      confirmLabel: t('expert.actions.handOver'),
    });
    if (!isConfirmed) return;
    // Losing access unmounts this component, which would drop the callbacks of mutate().
    await handOverThread.mutateAsync({ path, body: { expertId: colleague?.id ?? null } });
    showToast(t('expert.actions.handedOver'), { tone: 'success' });
    goBack();
  }

  async function confirmClosing(): Promise<void> {
    closeSheet();
    const isConfirmed = await confirm({
      title: t('expert.actions.closeTitle'),
      message: t('expert.actions.closeMessage'),
      confirmLabel: t('expert.actions.close'),
    });
    if (isConfirmed) closeThread.mutate({ path });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('expert.actions.title')}
        onPress={() => setOpenSheet('actions')}
      />
      <Sheet
        visible={openSheet === 'actions'}
        title={t('expert.actions.title')}
        onClose={closeSheet}
      >
        <ListRow
          variant="plain"
          icon="swap-horizontal"
          title={t('expert.actions.handOver')}
          subtitle={t('expert.actions.handOverHint')}
          onPress={() => setOpenSheet('handover')}
        />
        {thread.type !== 'order' && (
          <ListRow
            variant="plain"
            icon="checkmark-done"
            tone="success"
            title={t('expert.actions.close')}
            subtitle={t('expert.actions.closeHint')}
            onPress={() => void confirmClosing()}
          />
        )}
      </Sheet>
      <Sheet
        visible={openSheet === 'handover'}
        title={t('expert.actions.handOver')}
        onClose={closeSheet}
      >
        <HandoverOptions
          onSelect={(colleague) => void confirmHandover(colleague).catch(showErrorToast)}
        />
      </Sheet>
    </>
  );
}
