import type { FailedJob } from '@spotlit/common/api';
import {
  useDiscardFailedJob,
  useFailedJobs,
  useRetryFailedJob,
} from '@spotlit/common/queries/operatorAdministration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';
import { showToast } from '@/components/ui/toast';

import { createActionsColumn, FLEXIBLE_COLUMN, TimeCell } from '../components/cells';

function formatPayload(payload: FailedJob['payload']): string {
  return Object.entries(payload ?? {})
    .map(([key, value]) => `${key}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
    .join(' · ');
}

export function FailedJobsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useFailedJobs();
  const retryJob = useRetryFailedJob();
  const discardJob = useDiscardFailedJob();
  const jobNames: Record<string, string> = t('operator.jobs.names', { returnObjects: true });

  function retry({ id: jobId }: FailedJob): void {
    retryJob.mutate(
      { path: { jobId } },
      { onSuccess: () => showToast(t('operator.jobs.retried')) },
    );
  }

  async function confirmDiscard({ id: jobId }: FailedJob): Promise<void> {
    const text = t('operator.jobs.discard', { returnObjects: true });
    if (await requestConfirmation({ ...text, destructive: true }))
      discardJob.mutate({ path: { jobId } });
  }

  const columns: Column<FailedJob>[] = [
    {
      header: t('operator.jobs.job'),
      className: 'whitespace-nowrap font-semibold',
      renderCell: ({ name }) => jobNames[name] ?? name,
    },
    {
      header: t('operator.jobs.error'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ error, payload }) => (
        <>
          <p className="wrap-anywhere">{error}</p>
          <p className="truncate text-caption text-muted">{formatPayload(payload)}</p>
        </>
      ),
    },
    {
      header: t('operator.jobs.failedAt'),
      renderCell: ({ createdAt }) => <TimeCell time={createdAt} />,
    },
    createActionsColumn((job) => (
      <>
        <Button size="small" disabled={retryJob.isPending} onClick={() => retry(job)}>
          {t('common.retry')}
        </Button>
        <Button size="small" variant="ghost" onClick={() => confirmDiscard(job)}>
          {t('operator.jobs.discard.confirmLabel')}
        </Button>
      </>
    )),
  ];

  return (
    <Page title={t('operator.nav.jobs')} subtitle={t('operator.jobs.subtitle')}>
      <PagedTable
        label={t('operator.nav.jobs')}
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        empty={
          <EmptyState
            icon={IoCheckmarkDone}
            tone="success"
            title={t('operator.jobs.empty')}
            message={t('operator.jobs.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
