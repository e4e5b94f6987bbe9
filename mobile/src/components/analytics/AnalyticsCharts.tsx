import type { Analytics } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBar } from '@/components/reports/ScoreBar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

import { FunnelChart } from './FunnelChart';
import { KeyFigures } from './KeyFigures';
import { ScoreHistogram } from './ScoreHistogram';

const SCORE_NOTES = ['partial', 'typed', 'flagged'] as const;

function ScoreCharts({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  if (analytics.completeCount === 0) {
    return (
      <EmptyState
        compact
        icon="bar-chart"
        title={t('analytics.noScoresTitle')}
        message={t('analytics.noScoresMessage')}
      />
    );
  }
  return (
    <>
      <Section title={t('analytics.histogram')}>
        <ScoreHistogram histogram={analytics.histogram} />
      </Section>
      <Section title={t('analytics.competencies')}>
        <Card variant="secondary">
          {analytics.competencyAverages.map(({ competency, score }) => (
            <ScoreBar key={competency} label={t(`labels.competency.${competency}`)} score={score} />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function AnalyticsCharts({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation();
  if (analytics.funnel.invited === 0) {
    const openInvite = () => router.push(`/openings/${analytics.opening.id}/invite`);
    return (
      <EmptyState
        icon="bar-chart"
        title={t('analytics.emptyTitle')}
        message={t('analytics.emptyMessage')}
        action={{ label: t('applications.table.emptyAction'), onPress: openInvite }}
      />
    );
  }

  const notes = SCORE_NOTES.flatMap((note) => {
    const count = analytics[`${note}Count`];
    return count === 0 ? [] : t(`analytics.${note}`, { count });
  });
  return (
    <>
      <KeyFigures analytics={analytics} />
      <Section title={t('analytics.funnel')} description={t('analytics.funnelDescription')}>
        <FunnelChart funnel={analytics.funnel} />
      </Section>
      <ScoreCharts analytics={analytics} />
      {notes.length > 0 && <Notice tone="neutral" message={notes.join('\n')} />}
    </>
  );
}
