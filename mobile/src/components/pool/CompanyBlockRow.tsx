import type { CompanySummary } from '@spotlit/common/api';
import { useBlockCompany, useUnblockCompany } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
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
    !isVerified && t('pool.blocks.unverified'),
  ].filter(Boolean);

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
    <Row>
      <Avatar name={name} size={40} />
      <Column gap="none" fill>
        <Text variant="label" color={isBlocked ? 'muted' : 'primary'}>
          {name}
        </Text>
        {notes.length > 0 && (
          <Text variant="caption" color="muted">
            {notes.join(' · ')}
          </Text>
        )}
      </Column>
      <Button
        title={t(`pool.blocks.${action}`)}
        accessibilityLabel={t(`pool.blocks.${action}Name`, { name })}
        variant="secondary"
        size="small"
        onPress={
          isBlocked ? () => unblockCompany.mutateAsync({ path: { companyId } }) : confirmBlock
        }
      />
    </Row>
  );
}
