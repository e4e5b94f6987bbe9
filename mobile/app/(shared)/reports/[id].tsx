import { useReport } from '@spotlit/common/queries/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateReport } from '@/components/reports/CandidateReport';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { ReportView } from '@/components/reports/ReportView';
import { ShareReportButton } from '@/components/shares/ShareReportButton';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  const candidateName =
    query.data?.audience === 'candidate' ? null : query.data?.candidate.displayName;

  return (
    <Screen
      glow
      header={
        <Header
          title={candidateName ?? t('reports.title')}
          actions={
            query.data?.audience === 'candidate' && <ShareReportButton report={query.data} />
          }
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ReportSkeleton />}>
        {(report) =>
          report.audience === 'candidate' ? (
            <CandidateReport report={report} />
          ) : (
            <ReportView report={report} />
          )
        }
      </QueryState>
    </Screen>
  );
}
