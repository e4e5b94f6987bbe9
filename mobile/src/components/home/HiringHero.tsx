import { useNewReports } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewQueueCard } from '@/components/applications/ReviewQueueCard';
import { CreatePositionCard } from '@/components/openings/CreatePositionCard';
import { useLatestOpenings } from '@/components/openings/useLatestOpenings';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';

const MAX_REPORT_COUNT = 20;

/** The employer's next action: to review the new reports, or else to create a position. */
export function HiringHero(): ReactElement {
  const { t } = useTranslation();
  const newReports = useNewReports(MAX_REPORT_COUNT);
  const reports = newReports.data?.pages[0]?.items ?? [];
  const hasNoOpenings = useLatestOpenings().data?.pages[0]?.items.length === 0;

  if (hasNoOpenings && reports.length === 0) return <CreatePositionCard />;
  return (
    <QueryState query={newReports} compact skeleton={<SkeletonList count={1} height={220} />}>
      {() =>
        reports.length > 0 ? (
          <ReviewQueueCard reports={reports} hasMore={newReports.hasNextPage} />
        ) : (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('applications.newReports.emptyTitle')}
            subtitle={t('applications.newReports.emptyMessage')}
          />
        )
      }
    </QueryState>
  );
}
