import type { OwnApplication } from '@spotlit/common/api';
import { useOwnApplications } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnApplicationCard } from '@/components/applications/OwnApplicationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

function getPressHandler({
  status,
  reportId,
  interviewId,
}: OwnApplication): (() => void) | undefined {
  if (reportId) return () => router.push(`/reports/${reportId}`);
  return status === 'started' ? () => router.push(`/interviews/${interviewId}`) : undefined;
}

export default function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<Header title={t('applications.own.title')} />}>
      <PagedList
        query={useOwnApplications()}
        keyExtractor={(application) => application.id}
        renderItem={(application) => (
          <OwnApplicationCard application={application} onPress={getPressHandler(application)} />
        )}
        empty={
          <EmptyState
            icon="briefcase"
            title={t('applications.own.emptyTitle')}
            message={t('applications.own.emptyMessage')}
            action={{
              label: t('applications.own.emptyAction'),
              onPress: () => router.push('/invite'),
            }}
          />
        }
      />
    </Screen>
  );
}
