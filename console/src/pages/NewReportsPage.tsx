import { useNewReports } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';

import { ApplicationsView } from '@/components/applications/ApplicationsView';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { useFormatter } from '@/hooks/useFormatter';

export function NewReportsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const title = t('applications.newReports.title');
  return (
    <Page title={title} subtitle={t('applications.newReports.subtitle')}>
      <ApplicationsView
        label={title}
        query={useNewReports()}
        basePath="/new-reports"
        getSubtitle={({ opening, activityAt }) =>
          `${opening.title} · ${formatRelativeTime(activityAt)}`
        }
        empty={
          <EmptyState
            icon={IoCheckmarkDone}
            title={t('applications.newReports.emptyTitle')}
            message={t('applications.newReports.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
