import type { ApplicationNewReport } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ApplicantCard } from './ApplicantCard';
import { getNewReportHref } from './applicationHref';

export function NewReportCard({ report }: { report: ApplicationNewReport }): ReactElement {
  return (
    <ApplicantCard
      name={report.name}
      positionTitle={report.opening.title}
      date={report.activityAt}
      score={report.score}
      isReviewPending={report.isReviewPending}
      onPress={() => router.push(getNewReportHref(report.id))}
    />
  );
}
