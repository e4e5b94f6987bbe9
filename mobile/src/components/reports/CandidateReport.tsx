import type { Report } from '@spotlit/common/api';
import { useReportCoaching } from '@spotlit/common/queries/reports';
import { findExtremes } from '@spotlit/common/reports/summary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateReportActions } from '@/components/applications/CandidateReportActions';
import { AttemptComparison } from '@/components/coaching/AttemptComparison';
import { FocusCard } from '@/components/coaching/FocusCard';
import { ProgressLink } from '@/components/coaching/ProgressLink';
import { RecommendedCourses } from '@/components/courses/RecommendedCourses';
import { getPracticeHref } from '@/components/positions/getPracticeHref';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { DeleteReportButton } from './DeleteReportButton';
import { ReportView } from './ReportView';

/** The report as its own candidate sees it, with coaching and actions. */
export function CandidateReport({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { previousAttempt, focus } = useReportCoaching(report.id).data ?? {};
  const weakest = findExtremes(report.competencyScores)?.weakest ?? report.competencyScores.at(0);
  return (
    <ReportView
      report={report}
      header={previousAttempt && <AttemptComparison previousAttempt={previousAttempt} />}
      footer={
        <>
          <Section title={t('coaching.next.title')}>
            {focus && <FocusCard focus={focus} />}
            <ListRow
              icon="refresh"
              title={t('coaching.next.again')}
              onPress={() => router.push(getPracticeHref(report.position.id))}
            />
            <ProgressLink />
          </Section>
          {weakest && <RecommendedCourses competency={weakest.competency} />}
          <CandidateReportActions report={report} />
          <DeleteReportButton report={report} />
        </>
      }
    />
  );
}
