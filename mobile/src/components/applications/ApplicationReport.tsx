import type { ApplicationDetail } from '@spotlit/common/api';
import { useReport } from '@spotlit/common/queries/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { ReportView } from '@/components/reports/ReportView';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';

import { CallRow } from './CallRow';
import { RatingCard } from './RatingCard';
import { TeamNotes } from './TeamNotes';

function NextSteps({ phone, candidateId }: Pick<ApplicationDetail, 'phone' | 'candidateId'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('applications.detail.nextSteps')}>
      {!!phone && <CallRow phone={phone} />}
      <ListRow
        icon="shield-checkmark"
        tone="success"
        title={t('applications.detail.backgroundCheck')}
        subtitle={t('applications.detail.backgroundCheckHint')}
        onPress={() => router.push(`/services/background-check?candidateId=${candidateId}`)}
      />
    </Section>
  );
}

export function ApplicationReport({
  application,
  reportId,
}: {
  application: ApplicationDetail;
  reportId: string;
}): ReactElement {
  return (
    <QueryState query={useReport(reportId)} skeleton={<ReportSkeleton />}>
      {(report) => (
        <ReportView
          report={report}
          header={<RatingCard application={application} />}
          footer={
            <>
              <TeamNotes applicationId={application.id} />
              <NextSteps phone={application.phone} candidateId={application.candidateId} />
            </>
          }
        />
      )}
    </QueryState>
  );
}
