import type { Report } from '@spotlit/common/api';
import { useDeleteInterview } from '@spotlit/common/queries/interviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { showToast } from '@/components/ui/toast';
import { goBack } from '@/navigation/goBack';

export function DeleteReportButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteInterview = useDeleteInterview();

  async function deleteReport(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reports.delete.title'),
      message: report.opening
        ? t('reports.delete.openingMessage', { company: report.opening.company?.name })
        : t('reports.delete.practiceMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;

    await deleteInterview.mutateAsync({ path: { interviewId: report.interviewId } });
    showToast(t('reports.delete.done'));
    goBack();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      title={t('reports.delete.action')}
      onPress={deleteReport}
    />
  );
}
