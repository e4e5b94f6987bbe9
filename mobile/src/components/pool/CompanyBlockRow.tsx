import type { CompanySummary } from '@spotlit/common/api';
import { useBlockCompany, useUnblockCompany } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';

interface CompanyBlockRowProps {
  company: CompanySummary;
  isBlocked: boolean;
  downloadedAt?: string;
}

export function CompanyBlockRow({
  company,
  isBlocked,
  downloadedAt,
}: CompanyBlockRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const confirm = useConfirm();
  const blockCompany = useBlockCompany();
  const unblockCompany = useUnblockCompany();
  const { id: companyId, name, isVerified } = company;
  const action = isBlocked ? 'unblock' : 'block';
  const notes = [
    downloadedAt && formatRelativeTime(downloadedAt),
    !isVerified && t('labels.verification.unverified'),
  ];

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pool.blocks.confirmTitle', { name }),
      message: t('pool.blocks.confirmMessage'),
      confirmLabel: t('pool.blocks.confirm'),
      destructive: true,
    });
    if (isConfirmed) await blockCompany.mutateAsync({ path: { companyId } });
  }

  return (
    <ListRow
      variant="plain"
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={notes.filter(Boolean).join(' · ')}
      trailing={
        <Button
          title={t(`pool.blocks.${action}`)}
          accessibilityLabel={t(`pool.blocks.${action}Name`, { name })}
          variant={isBlocked ? 'ghost' : 'secondary'}
          size="small"
          onPress={
            isBlocked ? () => unblockCompany.mutateAsync({ path: { companyId } }) : confirmBlock
          }
        />
      }
    />
  );
}
