import type { Redemption } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useGifts, useSettleGift } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useLanguage } from '@/i18n/language';

import { createActionsColumn, FLEXIBLE_COLUMN, TimeCell } from '../components/cells';
import { NoteDialog } from '../components/NoteDialog';
import { StatusTabs } from '../components/StatusTabs';
import { RewardCell } from './RewardCell';

type Outcome = 'shipped' | 'cancelled';

function AddressCell({ gift: { deliveryAddress } }: { gift: Redemption }): ReactElement {
  const { t } = useTranslation();
  if (!deliveryAddress) return <p className="text-muted">{t('operator.gifts.noAddress')}</p>;
  const { recipient, phone, address } = deliveryAddress;
  return (
    <div className="wrap-anywhere">
      <p className="font-semibold">
        {recipient} · {formatPhone(phone)}
      </p>
      <p className="text-secondary">{address}</p>
    </div>
  );
}

export function GiftsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [status, setStatus] = useState<'awaiting_shipment' | Outcome>('awaiting_shipment');
  const [dialog, setDialog] = useState<{ gift: Redemption; outcome: Outcome }>();
  const query = useGifts({ status, limit: 50 });
  const settleGift = useSettleGift();

  const actionsColumn = createActionsColumn<Redemption>((gift) => (
    <>
      <Button size="small" onClick={() => setDialog({ gift, outcome: 'shipped' })}>
        {t('operator.gifts.ship')}
      </Button>
      <Button
        size="small"
        variant="ghost"
        onClick={() => setDialog({ gift, outcome: 'cancelled' })}
      >
        {t('common.cancel')}
      </Button>
    </>
  ));
  const columns: Column<Redemption>[] = [
    {
      header: t('labels.rewardKind.gift'),
      className: 'max-w-72 min-w-64',
      renderCell: ({ reward, cost }) => (
        <RewardCell
          icon={reward.icon}
          title={reward.name[language]}
          detail={t('operator.courses.pointTotal', { count: cost })}
        />
      ),
    },
    {
      header: t('operator.gifts.address'),
      className: FLEXIBLE_COLUMN,
      renderCell: (gift) => <AddressCell gift={gift} />,
    },
    {
      header: t('operator.gifts.redeemedAt'),
      renderCell: ({ createdAt }) => <TimeCell time={createdAt} />,
    },
    status === 'awaiting_shipment'
      ? actionsColumn
      : {
          header: t('operator.gifts.note'),
          className: 'min-w-56 wrap-anywhere text-secondary',
          renderCell: ({ note }) => note,
        },
  ];

  return (
    <Page
      title={t('operator.nav.gifts')}
      subtitle={t('operator.gifts.subtitle')}
      actions={
        <StatusTabs
          labels={t('operator.gifts.statuses', { returnObjects: true })}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedTable
        label={t('operator.nav.gifts')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={
          <EmptyState
            icon={IoCubeOutline}
            title={t('operator.gifts.empty')}
            message={t('operator.gifts.emptyMessage')}
          />
        }
      />
      {dialog && (
        <NoteDialog
          text={t(`operator.gifts.${dialog.outcome}`, {
            returnObjects: true,
            name: dialog.gift.reward.name[language],
          })}
          destructive={dialog.outcome === 'cancelled'}
          save={(note) =>
            settleGift.mutateAsync({
              path: { redemptionId: dialog.gift.id },
              body: { status: dialog.outcome, note },
            })
          }
          onClose={() => setDialog(undefined)}
        >
          <div className="rounded-input bg-surface-secondary p-3.5">
            <AddressCell gift={dialog.gift} />
          </div>
        </NoteDialog>
      )}
    </Page>
  );
}
