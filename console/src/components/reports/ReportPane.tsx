import type { Report } from '@spotlit/common/api';
import { STATUS_TONES } from '@spotlit/common/applications/status';
import { useOwnApplication } from '@spotlit/common/queries/applications';
import { useReport } from '@spotlit/common/queries/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/results/DetailPane';
import { QueryState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { ReportView } from './ReportView';

function OwnApplicationStatus({ reportId }: { reportId: string }): ReactElement | undefined {
  const { t } = useTranslation();
  const status = useOwnApplication(reportId).data?.status;
  return (
    status && (
      <StatusChip tone={STATUS_TONES[status]} label={t(`labels.ownApplicationStatus.${status}`)} />
    )
  );
}

function LoadedReport({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { audience, candidate, opening, position, createdAt } = report;
  const isOwn = audience === 'candidate';
  const positionTitle = opening?.title ?? position.title[language];
  const details = isOwn
    ? [candidate.displayName, opening?.company.name ?? t('reports.practice')]
    : [positionTitle];

  return (
    <DetailPane
      title={isOwn ? positionTitle : (candidate.displayName ?? t('applications.anonymous'))}
      subtitle={[...details, formatDate(createdAt)].filter(Boolean).join(' · ')}
      actions={isOwn && opening && <OwnApplicationStatus reportId={report.id} />}
    >
      <ReportView report={report} />
    </DetailPane>
  );
}

/** The user's own report, or one that was shared with their company. */
export function ReportPane({ reportId }: { reportId: string }): ReactElement {
  return (
    <QueryState query={useReport(reportId)}>
      {(report) => <LoadedReport report={report} />}
    </QueryState>
  );
}
