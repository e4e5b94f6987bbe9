import { useLeaveCompany } from '@spotlit/common/queries/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { endSession } from '@/stores/session';

export function LeaveCompanyButton(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const leaveCompany = useLeaveCompany();

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.team.leaveTitle'),
      message: t('company.team.leaveMessage'),
      confirmLabel: t('company.team.leave'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await leaveCompany.mutateAsync({});
    await endSession();
  }

  return (
    <Button
      title={t('company.team.leave')}
      variant="ghost"
      icon="exit-outline"
      onPress={confirmAndLeave}
    />
  );
}
