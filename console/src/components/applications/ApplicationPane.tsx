import type { ApplicationDetail } from '@spotlit/common/api';
import { getApplicantName } from '@spotlit/common/applications/names';
import { formatPhone } from '@spotlit/common/phone';
import { useApplication } from '@spotlit/common/queries/applications';
import { useReport } from '@spotlit/common/queries/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMail, IoPersonRemove, IoVideocam } from 'react-icons/io5';

import { ReportView } from '@/components/reports/ReportView';
import { DetailPane } from '@/components/results/DetailPane';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useFormatter } from '@/hooks/useFormatter';

import { DecisionControls } from './DecisionControls';
import { RatingCard } from './RatingCard';
import { TeamNotes } from './TeamNotes';

interface ApplicationProps {
  application: ApplicationDetail;
}

function MissingReport({
  application: { status, activityAt, opening },
}: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  if (status !== 'invited' && status !== 'started') {
    return (
      <EmptyState
        icon={IoPersonRemove}
        tone="neutral"
        title={t('applications.detail.withdrawn.title')}
        message={t('applications.detail.withdrawn.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={status === 'invited' ? IoMail : IoVideocam}
      title={t(`applications.detail.${status}.title`)}
      message={t(`applications.detail.${status}.message`, { date: formatDate(activityAt) })}
    >
      <LinkButton to={`/openings/${opening.id}/invite`}>
        {t('applications.detail.remind')}
      </LinkButton>
    </EmptyState>
  );
}

function ApplicationReport({
  application,
  reportId,
}: ApplicationProps & { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const { id, isReviewPending, reviewReason: reason } = application;
  return (
    <>
      {isReviewPending && (
        <Notice title={t('applications.reviewRequested')}>
          <p>{t('applications.detail.reviewHint')}</p>
          {reason && (
            <p className="text-primary">{t('applications.detail.reviewReason', { reason })}</p>
          )}
        </Notice>
      )}
      <QueryState query={useReport(reportId)}>
        {(report) => <ReportView report={report} />}
      </QueryState>
      <div className="grid gap-4 @xl:grid-cols-[15rem_1fr] print:hidden">
        <RatingCard application={application} />
        <TeamNotes applicationId={id} />
      </div>
    </>
  );
}

function LoadedApplication({ application }: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name, phone, opening, activityAt, reportId } = application;
  const details = [name && phone && formatPhone(phone), opening.title, formatDate(activityAt)];
  return (
    <DetailPane
      title={getApplicantName(application) ?? t('applications.anonymous')}
      subtitle={details.filter(Boolean).join(' · ')}
      isPrintable={reportId !== null}
      actions={reportId && <DecisionControls application={application} />}
    >
      {reportId ? (
        <ApplicationReport application={application} reportId={reportId} />
      ) : (
        <MissingReport application={application} />
      )}
    </DetailPane>
  );
}

export function ApplicationPane({ applicationId }: { applicationId: string }): ReactElement {
  return (
    <QueryState query={useApplication(applicationId)}>
      {(application) => <LoadedApplication application={application} />}
    </QueryState>
  );
}
