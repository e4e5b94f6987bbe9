import type { InterviewSummary } from '@spotlit/common/api';
import { useDeleteInterview } from '@spotlit/common/queries/interviews';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { goBack } from '@/navigation/goBack';
import { discardLocalInterview } from '@/uploads/answerActions';

/** Returns a function that asks first, deletes the interview and its recordings, and goes back. */
export function useConfirmedDeletion({ id, company }: InterviewSummary): () => Promise<void> {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const confirm = useConfirm();
  const deletion = useDeleteInterview();

  return async () => {
    const isConfirmed = await confirm({
      title: t('interview.deletion.title'),
      message: company
        ? t('interview.deletion.openingMessage', { company: company.name })
        : t('interview.deletion.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync({ path: { interviewId: id } });
    goBack();
    showToast(t('interview.deletion.done'));
    await discardLocalInterview(files, id);
  };
}
