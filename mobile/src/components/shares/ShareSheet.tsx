import type { CompanySummary, Report } from '@spotlit/common/api';
import { useReportShares, useShareReport } from '@spotlit/common/queries/shares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

import { RecipientPicker } from './RecipientPicker';

interface ShareSheetProps {
  report: Report;
  visible: boolean;
  onClose: () => void;
}

export function ShareSheet({ report, visible, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const shares = useReportShares(report.id);
  const shareReport = useShareReport();
  const excludedIds = [...(shares.data ?? []), report.opening].flatMap(
    (grant) => grant?.company.id ?? [],
  );

  async function confirmShare({
    id: companyId,
    name: company,
    isVerified,
  }: CompanySummary): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: t('applications.share.confirmTitle', { company }),
      message: t(`applications.share.${isVerified ? 'confirmMessage' : 'confirmUnverified'}`),
      confirmLabel: t('common.share'),
    });
    if (!isConfirmed) return;
    shareReport.mutate(
      { path: { reportId: report.id, companyId } },
      { onSuccess: () => showToast(t('applications.share.shared', { company })) },
    );
  }

  return (
    <Sheet visible={visible} size="full" title={t('applications.share.title')} onClose={onClose}>
      <RecipientPicker
        excludedIds={excludedIds}
        onSelect={(company) => void confirmShare(company)}
      />
    </Sheet>
  );
}
