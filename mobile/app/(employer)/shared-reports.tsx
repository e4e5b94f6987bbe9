import { useSharedReports } from '@spotlit/common/queries/shares';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantCard } from '@/components/applications/ApplicantCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useLanguage } from '@/i18n/language';

export default function SharedReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('applications.sharedReports.title')}
          subtitle={t('applications.sharedReports.subtitle')}
        />
      }
    >
      <PagedList
        query={useSharedReports()}
        keyExtractor={(share) => share.id}
        renderItem={(share) => (
          <ApplicantCard
            name={share.candidateName}
            positionTitle={share.position.title[language]}
            date={share.createdAt}
            score={share.score}
            onPress={() => router.push(`/reports/${share.reportId}`)}
          />
        )}
        empty={
          <EmptyState
            icon="share-social"
            title={t('applications.sharedReports.emptyTitle')}
            message={t('applications.sharedReports.emptyMessage')}
            action={{
              label: t('applications.sharedReports.emptyAction'),
              onPress: () => router.dismissTo('/employer/talent'),
            }}
          />
        }
      />
    </Screen>
  );
}
