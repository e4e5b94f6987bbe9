import type { ApplicationNewReport } from '@spotlit/common/api';
import { useNewReports } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';

import { ApplicantCard } from './ApplicantCard';
import { getApplicationHref } from './applicationHref';

const PREVIEW_COUNT = 3;

export function NewReportCard({ report }: { report: ApplicationNewReport }): ReactElement {
  return (
    <ApplicantCard
      name={report.name}
      positionTitle={report.opening.title}
      date={report.activityAt}
      score={report.score}
      isReviewPending={report.isReviewPending}
      onPress={() =>
        router.push(getApplicationHref(report.id, { sort: 'newest', status: 'completed' }))
      }
    />
  );
}

/** The section of the employer's Home with the latest reports that await a decision. */
export function NewReports(): ReactElement {
  const { t } = useTranslation();
  const newReports = useNewReports(PREVIEW_COUNT);
  const reports = newReports.data?.pages[0]?.items ?? [];
  const seeAll = { label: t('common.seeAll'), onPress: () => router.push('/new-reports') };

  return (
    <Section
      title={t('applications.newReports.title')}
      action={newReports.hasNextPage ? seeAll : undefined}
    >
      <QueryState query={newReports} compact>
        {() =>
          reports.length > 0 ? (
            reports.map((report) => <NewReportCard key={report.id} report={report} />)
          ) : (
            <ListRow
              icon="document-text-outline"
              tone="neutral"
              title={t('applications.newReports.emptyTitle')}
              subtitle={t('applications.newReports.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Section>
  );
}
