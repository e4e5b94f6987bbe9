import type { DisputeStatus, OperatorDispute } from '@spotlit/common/api';
import { useDisputes, useResolveDispute } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoFlagOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';

import { createActionsColumn, FLEXIBLE_COLUMN, TimeCell, TwoLineCell } from '../components/cells';
import { NoteDialog } from '../components/NoteDialog';
import { StatusTabs } from '../components/StatusTabs';
import { ContactCell } from './ContactCell';

export function DisputesPage(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DisputeStatus>('open');
  const [dialog, setDialog] = useState<{
    dispute: OperatorDispute;
    outcome: 'upheld' | 'dismissed';
  }>();
  const query = useDisputes({ status });
  const resolveDispute = useResolveDispute();

  const actionsColumn = createActionsColumn<OperatorDispute>((dispute) => (
    <>
      <Button size="small" onClick={() => setDialog({ dispute, outcome: 'upheld' })}>
        {t('operator.disputes.upheld.submit')}
      </Button>
      <Button
        size="small"
        variant="ghost"
        onClick={() => setDialog({ dispute, outcome: 'dismissed' })}
      >
        {t('operator.disputes.dismissed.submit')}
      </Button>
    </>
  ));
  const columns: Column<OperatorDispute>[] = [
    {
      header: t('operator.disputes.holder'),
      className: 'max-w-72',
      renderCell: ({ company, creditCode }) => (
        <TwoLineCell
          title={company.name}
          detail={`${creditCode} · ${t(`operator.companies.statuses.${company.isVerified ? 'verified' : 'unverified'}`)}`}
        />
      ),
    },
    {
      header: t('operator.disputes.claimant'),
      renderCell: ({ claimant }) => <ContactCell contact={claimant} />,
    },
    {
      header: t('operator.disputes.claim'),
      className: `${FLEXIBLE_COLUMN} wrap-anywhere text-secondary`,
      renderCell: ({ reason }) => reason,
    },
    {
      header: t('operator.disputes.filedAt'),
      renderCell: ({ createdAt }) => <TimeCell time={createdAt} />,
    },
    ...(status === 'open' ? [actionsColumn] : []),
  ];

  return (
    <Page
      title={t('operator.nav.disputes')}
      subtitle={t('operator.disputes.subtitle')}
      actions={
        <StatusTabs
          labels={t('operator.disputes.statuses', { returnObjects: true })}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedTable
        label={t('operator.nav.disputes')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={
          <EmptyState
            icon={IoFlagOutline}
            title={t('operator.disputes.empty')}
            message={t('operator.disputes.emptyMessage')}
          />
        }
      />
      {dialog && (
        <NoteDialog
          text={t(`operator.disputes.${dialog.outcome}`, {
            returnObjects: true,
            name: dialog.dispute.company.name,
          })}
          destructive={dialog.outcome === 'upheld'}
          save={(reason) =>
            resolveDispute.mutateAsync({
              path: { disputeId: dialog.dispute.id },
              body: { outcome: dialog.outcome, reason },
            })
          }
          onClose={() => setDialog(undefined)}
        />
      )}
    </Page>
  );
}
