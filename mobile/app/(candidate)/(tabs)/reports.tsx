import { useInterviewHistory } from '@spotlit/common/queries/interviews';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressLink } from '@/components/coaching/ProgressLink';
import { InterviewCard } from '@/components/reports/InterviewCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInterviewHistory();
  const hasReport = query.data?.pages.some(({ items }) => items.some(({ reportId }) => reportId));
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.tabs.reports')} subtitle={t('reports.list.subtitle')} />}
    >
      <PagedList
        query={query}
        header={hasReport && <ProgressLink />}
        keyExtractor={({ id }) => id}
        renderItem={(interview) => <InterviewCard interview={interview} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
            action={{ label: t('home.hero.first.title'), onPress: () => router.push('/positions') }}
          />
        }
      />
    </Screen>
  );
}
