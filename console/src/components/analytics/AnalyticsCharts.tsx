import type { Analytics } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBarChart } from 'react-icons/io5';

import { CompetencyBars, ScoreRing } from '@/components/reports/scores';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/states';
import { useFormatter } from '@/hooks/useFormatter';

import { FunnelChart } from './FunnelChart';
import { ScoreHistogram } from './ScoreHistogram';

const SCORE_NOTES = ['partial', 'typed', 'flagged'] as const;

function KeyFigures({
  analytics: { averageScore, completeCount, funnel },
}: {
  analytics: Analytics;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const figures = [
    {
      label: t('analytics.completionRate'),
      value: formatPercent(funnel.completed / funnel.invited),
      detail: t('analytics.ofInvited', { total: formatNumber(funnel.invited) }),
    },
    {
      label: t('analytics.reports'),
      value: formatNumber(completeCount),
      detail: t('analytics.reportUnit', { count: completeCount }),
    },
  ];
  return (
    <div className="flex items-center justify-around gap-4 rounded-card border border-brand-line bg-linear-to-br from-hero-start to-hero-end p-5 text-center text-secondary">
      <div className="space-y-2">
        <p>{t('analytics.averageScore')}</p>
        <div className="text-primary">
          <ScoreRing score={averageScore} />
        </div>
      </div>
      {figures.map(({ label, value, detail }) => (
        <div key={label} className="space-y-2">
          <p>{label}</p>
          <p className="flex h-28 flex-col justify-center text-caption text-muted">
            <span className="font-heading text-display font-bold text-primary">{value}</span>
            {detail}
          </p>
        </div>
      ))}
    </div>
  );
}

export function AnalyticsCharts({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation();
  const { opening, funnel, completeCount, histogram, competencyAverages } = analytics;
  const notes = SCORE_NOTES.filter((note) => analytics[`${note}Count`] > 0).map((note) =>
    t(`analytics.${note}`, { count: analytics[`${note}Count`] }),
  );

  if (funnel.invited === 0) {
    return (
      <EmptyState
        icon={IoBarChart}
        title={t('analytics.emptyTitle')}
        message={t('analytics.emptyMessage')}
      >
        <LinkButton variant="primary" to={`/openings/${opening.id}/invite`}>
          {t('applications.table.emptyAction')}
        </LinkButton>
      </EmptyState>
    );
  }
  return (
    <>
      <div className="grid gap-4 xl:grid-cols-[2fr_3fr]">
        <KeyFigures analytics={analytics} />
        <Card title={t('analytics.funnel')} description={t('analytics.funnelDescription')}>
          <FunnelChart funnel={funnel} />
        </Card>
        {completeCount > 0 && (
          <>
            <Card title={t('analytics.competencies')}>
              <CompetencyBars scores={competencyAverages} />
            </Card>
            <Card title={t('analytics.histogram')}>
              <ScoreHistogram histogram={histogram} />
            </Card>
          </>
        )}
      </div>
      {notes.length > 0 && <Notice tone="neutral">{notes.join(' ')}</Notice>}
      {completeCount === 0 && (
        <EmptyState
          icon={IoBarChart}
          title={t('analytics.noScoresTitle')}
          message={t('analytics.noScoresMessage')}
        />
      )}
    </>
  );
}
