import type { Report } from '@spotlit/common/api';
import { useOwnApplication } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinReportOffer } from '@/components/pool/PinReportOffer';
import { ReportShares } from '@/components/shares/ReportShares';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';

import { HumanReviewRequest } from './HumanReviewRequest';
import { OwnApplicationCard } from './OwnApplicationCard';

function ApplicationSection({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('applications.own.section')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/my-applications') }}
    >
      <QueryState query={useOwnApplication(reportId)} compact>
        {(application) => (
          <>
            <OwnApplicationCard application={application} />
            <HumanReviewRequest application={application} />
          </>
        )}
      </QueryState>
    </Section>
  );
}

/** The application's status, Request human review and the ways to share, on the candidate's report. */
export function CandidateReportActions({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {report.opening && <ApplicationSection reportId={report.id} />}
      <Section title={t('coaching.next.share')}>
        <ReportShares report={report} />
        <PinReportOffer reportId={report.id} />
      </Section>
    </>
  );
}
