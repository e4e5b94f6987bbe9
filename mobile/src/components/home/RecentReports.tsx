import { useLatestInterviews } from '@spotlit/common/queries/interviews';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InterviewCard } from '@/components/reports/InterviewCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';

import { HOME_INTERVIEW_COUNT } from './useNextAction';

export function RecentReports(): ReactElement {
  const { t } = useTranslation();
  const query = useLatestInterviews('done', HOME_INTERVIEW_COUNT);
  const seeAll = { label: t('common.seeAll'), onPress: () => router.navigate('/reports') };
  return (
    <Section title={t('home.recentReports')} action={query.data?.items.length ? seeAll : undefined}>
      <QueryState query={query} compact>
        {({ items }) =>
          items.length === 0 ? (
            <ListRow
              icon="document-text-outline"
              tone="neutral"
              title={t('reports.list.emptyTitle')}
              subtitle={t('home.noReports')}
            />
          ) : (
            items.map((interview) => <InterviewCard key={interview.id} interview={interview} />)
          )
        }
      </QueryState>
    </Section>
  );
}
