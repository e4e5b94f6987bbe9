import { useSharedReports } from '@spotlit/common/queries/shares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoShareSocial } from 'react-icons/io5';

import { ReportPane } from '@/components/reports/ReportPane';
import { ScoreCell } from '@/components/reports/scores';
import { SplitView } from '@/components/results/SplitView';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

export function SharedReportsPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const title = t('applications.sharedReports.title');
  return (
    <Page title={title} subtitle={t('applications.sharedReports.subtitle')}>
      <SplitView
        label={title}
        query={useSharedReports()}
        basePath="/shared-reports"
        getDetailId={({ reportId }) => reportId}
        titleHeader={t('applications.table.candidate')}
        getTitle={({ candidateName }) => candidateName ?? t('applications.anonymous')}
        renderSubtitle={({ position, createdAt }) =>
          `${position.title[language]} · ${formatDate(createdAt)}`
        }
        columns={[
          {
            header: t('applications.table.score'),
            renderCell: ({ score }) => <ScoreCell score={score} />,
          },
        ]}
        empty={
          <EmptyState
            icon={IoShareSocial}
            title={t('applications.sharedReports.emptyTitle')}
            message={t('applications.sharedReports.emptyMessage')}
          />
        }
        renderDetail={(reportId) => <ReportPane reportId={reportId} />}
      />
    </Page>
  );
}
