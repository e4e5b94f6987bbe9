import type { ImportRowError, ImportSummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Table, type Column } from '@/components/ui/Table';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

type SampleRow = ImportSummary['sample']['rows'][number];

function RowErrors({ summary: { errors, errorCount } }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const columns: Column<ImportRowError>[] = [
    {
      header: t('operator.imports.row'),
      className: 'w-16 font-semibold',
      renderCell: ({ rowNumber }) => rowNumber,
    },
    {
      header: t('operator.imports.column'),
      className: 'whitespace-nowrap',
      renderCell: ({ column }) => column?.[language] ?? '–',
    },
    {
      header: t('operator.imports.value'),
      className: 'w-1/3 wrap-anywhere text-secondary',
      renderCell: ({ value }) => value || '–',
    },
    {
      header: t('operator.imports.problem'),
      renderCell: ({ code, limit }) => t(`operator.imports.problems.${code}`, { limit }),
    },
  ];
  return (
    <>
      <Notice tone="danger" title={t('operator.imports.errorCount', { count: errorCount })}>
        {t('operator.imports.fixErrors')}{' '}
        {errorCount > errors.length && t('operator.imports.firstErrors', { count: errors.length })}
      </Notice>
      <div>
        <Table
          label={t('operator.imports.problem')}
          columns={columns}
          rows={errors}
          getRowKey={({ rowNumber, column, code }) => `${rowNumber} ${column?.en} ${code}`}
        />
      </div>
    </>
  );
}

function ValidFile({
  summary: { rowCount, totals, sample },
}: {
  summary: ImportSummary;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatter();
  const columns: Column<SampleRow>[] = [
    {
      header: t('operator.imports.row'),
      className: 'w-16 text-muted',
      renderCell: ({ rowNumber }) => rowNumber,
    },
    ...sample.columns.map((header, index) => ({
      header: header[language],
      renderCell: ({ cells }: SampleRow) => cells[index],
    })),
  ];
  return (
    <>
      <dl className="grid grid-cols-4 gap-4">
        {[{ name: 'rows' as const, count: rowCount }, ...totals].map(({ name, count }) => (
          <div
            key={name}
            className="rounded-card border border-line bg-surface-secondary px-5 py-4"
          >
            <dt className="text-muted">{t(`operator.imports.totals.${name}`)}</dt>
            <dd className="font-heading text-display font-bold tabular-nums">
              {formatNumber(count)}
            </dd>
          </div>
        ))}
      </dl>
      <h2 className="text-heading">{t('operator.imports.sample')}</h2>
      <div>
        <Table
          label={t('operator.imports.sample')}
          columns={columns}
          rows={sample.rows}
          getRowKey={({ rowNumber }) => String(rowNumber)}
        />
      </div>
    </>
  );
}

export function ImportPreview({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {summary.ignoredHeaders.length > 0 && (
        <Notice tone="warning">
          {t('operator.imports.ignoredColumns', { names: summary.ignoredHeaders.join(', ') })}
        </Notice>
      )}
      {summary.errorCount > 0 ? <RowErrors summary={summary} /> : <ValidFile summary={summary} />}
    </>
  );
}
