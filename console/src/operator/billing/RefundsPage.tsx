import type { Refund } from '@spotlit/common/api';
import { useMarkRefunded, useRefunds } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoReceiptOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';

import { createActionsColumn, FLEXIBLE_COLUMN, TimeCell, TwoLineCell } from '../components/cells';
import { StatusTabs } from '../components/StatusTabs';

export function RefundsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [status, setStatus] = useState<'due' | 'refunded'>('due');
  const query = useRefunds({ status });
  const markRefunded = useMarkRefunded();

  async function confirmRefund({ id, amountFen, transactionId }: Refund): Promise<void> {
    const text = t('operator.refunds.complete', {
      returnObjects: true,
      amount: formatMoney(amountFen),
      transactionId,
    });
    if (await requestConfirmation(text)) markRefunded.mutate({ path: { refundId: id } });
  }

  const columns: Column<Refund>[] = [
    {
      header: t('operator.refunds.payment'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ companyName, transactionId }) => (
        <TwoLineCell
          title={companyName ?? t('operator.refunds.unknownCompany')}
          detail={transactionId}
        />
      ),
    },
    {
      header: t('operator.refunds.reason'),
      className: 'whitespace-nowrap text-secondary',
      renderCell: ({ reason }) => t(`operator.refunds.reasons.${reason}`),
    },
    {
      header: t('operator.refunds.amount'),
      className: 'text-right font-semibold',
      renderCell: ({ amountFen }) => formatMoney(amountFen),
    },
    {
      header: t('operator.refunds.receivedAt'),
      renderCell: ({ receivedAt }) => <TimeCell time={receivedAt} />,
    },
    status === 'due'
      ? createActionsColumn((refund) => (
          <Button size="small" onClick={() => confirmRefund(refund)}>
            {t('operator.refunds.complete.confirmLabel')}
          </Button>
        ))
      : {
          header: t('operator.refunds.statuses.refunded'),
          renderCell: ({ refundedAt }) => refundedAt && <TimeCell time={refundedAt} />,
        },
  ];

  return (
    <Page
      title={t('operator.nav.refunds')}
      subtitle={t('operator.refunds.subtitle')}
      actions={
        <StatusTabs
          labels={t('operator.refunds.statuses', { returnObjects: true })}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedTable
        label={t('operator.nav.refunds')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={
          <EmptyState
            icon={IoReceiptOutline}
            title={t('operator.refunds.empty')}
            message={t('operator.refunds.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
