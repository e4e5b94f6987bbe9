import { useNewReports } from '@spotlit/common/queries/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewReportCard } from '@/components/applications/NewReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function NewReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('applications.newReports.title')}
          subtitle={t('applications.newReports.subtitle')}
        />
      }
    >
      <PagedList
        query={useNewReports()}
        keyExtractor={(report) => report.id}
        renderItem={(report) => <NewReportCard report={report} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('applications.newReports.emptyTitle')}
            message={t('applications.newReports.emptyMessage')}
            action={{
              label: t('common.goHome'),
              onPress: () => router.dismissTo('/employer/home'),
            }}
          />
        }
      />
    </Screen>
  );
}
