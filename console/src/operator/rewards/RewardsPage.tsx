import type { OperatorReward } from '@spotlit/common/api';
import { useOperatorRewards } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoGiftOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { createActionsColumn, FLEXIBLE_COLUMN } from '../components/cells';
import { RewardCell } from './RewardCell';
import { RewardDialog } from './RewardDialog';

function ListingChip({ reward: { isListed, stock } }: { reward: OperatorReward }): ReactElement {
  const { t } = useTranslation();
  if (!isListed) return <StatusChip label={t('operator.rewards.hidden')} />;
  if (stock === 0) return <StatusChip tone="danger" label={t('operator.rewards.outOfStock')} />;
  return <StatusChip tone="success" label={t('operator.rewards.listed')} />;
}

export function RewardsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatter();
  const query = useOperatorRewards();
  const [dialog, setDialog] = useState<{ reward?: OperatorReward }>();

  const columns: Column<OperatorReward>[] = [
    {
      header: t('operator.rewards.reward'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ icon, name, description }) => (
        <RewardCell icon={icon} title={name[language]} detail={description[language]} />
      ),
    },
    {
      header: t('operator.type'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ kind }) => t(`labels.rewardKind.${kind}`),
    },
    {
      header: t('operator.rewards.audience'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ audience }) => t(`operator.rewards.audiences.${audience}`),
    },
    {
      header: t('operator.courses.points'),
      className: 'text-right',
      renderCell: ({ cost }) => formatNumber(cost),
    },
    {
      header: t('operator.rewards.stock'),
      className: 'text-right',
      renderCell: ({ stock }) => formatNumber(stock),
    },
    { header: t('operator.status'), renderCell: (reward) => <ListingChip reward={reward} /> },
    createActionsColumn((reward) => (
      <Button size="small" onClick={() => setDialog({ reward })}>
        {t('common.edit')}
      </Button>
    )),
  ];

  return (
    <Page
      title={t('operator.nav.rewards')}
      subtitle={t('operator.rewards.subtitle')}
      actions={
        <Button variant="primary" icon={IoAdd} onClick={() => setDialog({})}>
          {t('operator.rewards.add')}
        </Button>
      }
    >
      <PagedTable
        label={t('operator.nav.rewards')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={<EmptyState icon={IoGiftOutline} title={t('operator.rewards.empty')} />}
      />
      {dialog && <RewardDialog reward={dialog.reward} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
