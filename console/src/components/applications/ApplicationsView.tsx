import type { ApplicationSummary } from '@spotlit/common/api';
import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import { getApplicantName } from '@spotlit/common/applications/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreCell } from '@/components/reports/scores';
import { SplitView } from '@/components/results/SplitView';
import type { Column } from '@/components/ui/Table';

import { ApplicationPane } from './ApplicationPane';

interface ApplicationsViewProps<Row> {
  label: string;
  query: PagedQuery<Page<Row>>;
  basePath: string;
  getSubtitle: (row: Row) => string;
  extraColumns?: Column<Row>[];
  empty: ReactNode;
}

/** A table of applications beside the open one, with the shortcuts for deciding. */
export function ApplicationsView<Row extends ApplicationSummary>({
  getSubtitle,
  extraColumns = [],
  ...splitViewProps
}: ApplicationsViewProps<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <SplitView
      {...splitViewProps}
      hasDecisions
      getDetailId={({ id }) => id}
      titleHeader={t('applications.table.candidate')}
      getTitle={(row) => getApplicantName(row) ?? t('applications.anonymous')}
      renderSubtitle={(row) => (
        <>
          <p className="truncate">{getSubtitle(row)}</p>
          {row.humanRating !== null && (
            <p>{t('applications.teamRating', { rating: row.humanRating.toFixed(1) })}</p>
          )}
          {row.isReviewPending && (
            <p data-tone="info" className="text-tone-text">
              {t('applications.reviewRequested')}
            </p>
          )}
        </>
      )}
      columns={[
        {
          header: t('applications.table.score'),
          renderCell: ({ score }) => <ScoreCell score={score} />,
        },
        ...extraColumns,
      ]}
      renderDetail={(id) => <ApplicationPane applicationId={id} />}
    />
  );
}
