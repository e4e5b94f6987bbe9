import { useCoachingProgress } from '@spotlit/common/queries/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompetencyTrendRow } from '@/components/coaching/CompetencyTrendRow';
import { FocusCard } from '@/components/coaching/FocusCard';
import { OverallTrendCard } from '@/components/coaching/OverallTrendCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCoachingProgress();
  const helpButton = (
    <IconButton
      icon="help-circle-outline"
      label={t('coaching.scoring.title')}
      onPress={() => router.push('/scoring')}
    />
  );

  return (
    <Screen
      header={<Header title={t('coaching.progress.title')} actions={helpButton} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ overall, competencies, focus }) =>
          competencies.length === 0 ? (
            <EmptyState
              icon="trending-up"
              title={t('coaching.progress.emptyTitle')}
              message={t('coaching.progress.emptyMessage')}
              action={{ label: t('positions.title'), onPress: () => router.push('/positions') }}
            />
          ) : (
            <>
              {overall && <OverallTrendCard trend={overall} />}
              {focus && <FocusCard focus={focus} />}
              <Section
                title={t('coaching.progress.competencies')}
                description={t('coaching.progress.competenciesHint')}
              >
                {competencies.map((trend) => (
                  <CompetencyTrendRow key={trend.competency} trend={trend} />
                ))}
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
