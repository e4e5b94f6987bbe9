import type { InterviewSummary } from '@spotlit/common/api';
import { useInterviewHistory } from '@spotlit/common/queries/interviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentText } from 'react-icons/io5';

import { ReportPane } from '@/components/reports/ReportPane';
import { ScoreCell } from '@/components/reports/scores';
import { SplitView } from '@/components/results/SplitView';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

function InterviewResult({
  interview: { status, score },
}: {
  interview: InterviewSummary;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'done') return <ScoreCell score={score} />;
  return (
    <StatusChip
      tone={status === 'failed' ? 'danger' : 'info'}
      label={t(`labels.interviewStatus.${status}`)}
    />
  );
}

export function ReportsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  return (
    <Page title={t('common.tabs.reports')} subtitle={t('reports.list.subtitle')}>
      <SplitView
        label={t('common.tabs.reports')}
        query={useInterviewHistory()}
        basePath="/reports"
        getDetailId={({ reportId }) => reportId}
        titleHeader={t('results.interview')}
        getTitle={({ opening, position }) => opening?.title ?? position.title[language]}
        renderSubtitle={({ company, finishedAt, startedAt }) =>
          `${company?.name ?? t('reports.practice')} · ${formatDate(finishedAt ?? startedAt)}`
        }
        columns={[
          {
            header: t('results.score'),
            renderCell: (interview) => <InterviewResult interview={interview} />,
          },
        ]}
        empty={
          <EmptyState
            icon={IoDocumentText}
            title={t('reports.list.emptyTitle')}
            message={t('results.noReportsMessage')}
          />
        }
        renderDetail={(reportId) => <ReportPane reportId={reportId} />}
      />
    </Page>
  );
}
