import type { AuditAction, AuditEntry } from '@spotlit/common/api';
import { useAuditEntries } from '@spotlit/common/queries/operatorAdministration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTimeOutline } from 'react-icons/io5';

import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { FLEXIBLE_COLUMN, TimeCell } from '../components/cells';
import { FilterSelect } from '../components/FilterSelect';

function SubjectCell({ entry: { action, subject, details } }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const name = subject[useLanguage()];
  const { formatMoney } = useFormatter();
  // The subject of a price or job entry is a code.
  const namesByAction: Partial<Record<AuditAction, Record<string, string>>> = {
    price_changed: t('operator.prices.names', { returnObjects: true }),
    job_retried: t('operator.jobs.names', { returnObjects: true }),
    job_discarded: t('operator.jobs.names', { returnObjects: true }),
  };
  const { note, role, previousAmountFen, amountFen, stock, rowCount, releasedCreditCode } = details;
  const detailTexts = [
    note,
    role && t(`labels.role.${role}`),
    [previousAmountFen, amountFen]
      .filter((amount) => amount !== undefined)
      .map(formatMoney)
      .join(' → '),
    stock !== undefined && t('operator.audit.stock', { stock }),
    rowCount !== undefined && t('operator.audit.rowCount', { count: rowCount }),
    releasedCreditCode && t('operator.audit.released', { creditCode: releasedCreditCode }),
  ];
  return (
    <div className="wrap-anywhere">
      <p>{namesByAction[action]?.[name] ?? name}</p>
      <p className="text-caption text-muted">{detailTexts.filter(Boolean).join(' · ')}</p>
    </div>
  );
}

export function AuditPage(): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<AuditAction>();
  const query = useAuditEntries({ action, limit: 50 });
  const actionLabels: Record<AuditAction, string> = t('operator.audit.actions', {
    returnObjects: true,
  });

  const columns: Column<AuditEntry>[] = [
    {
      header: t('operator.audit.time'),
      renderCell: ({ createdAt }) => <TimeCell time={createdAt} />,
    },
    {
      header: t('labels.role.operator'),
      className: 'max-w-48 min-w-32 truncate',
      renderCell: ({ operator }) =>
        operator
          ? (operator.displayName ?? t('operator.audit.deletedAccount'))
          : t('operator.audit.command'),
    },
    {
      header: t('operator.audit.action'),
      className: 'min-w-48 font-semibold',
      renderCell: (entry) => actionLabels[entry.action],
    },
    {
      header: t('operator.audit.subject'),
      className: FLEXIBLE_COLUMN,
      renderCell: (entry) => <SubjectCell entry={entry} />,
    },
  ];

  return (
    <Page
      title={t('operator.nav.audit')}
      subtitle={t('operator.audit.subtitle')}
      actions={
        <FilterSelect
          label={t('operator.audit.action')}
          allLabel={t('operator.audit.allActions')}
          labels={actionLabels}
          value={action}
          onChange={setAction}
        />
      }
    >
      <PagedTable
        label={t('operator.nav.audit')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={
          <EmptyState
            icon={IoTimeOutline}
            title={t('operator.audit.empty')}
            message={t('operator.audit.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
