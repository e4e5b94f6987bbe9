import type { CompetencyScore, ScoreSummary } from '@spotlit/common/api';
import { listScoreNotes } from '@spotlit/common/reports/summary';
import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';

/** The number and its band, as text. */
export function ScoreText({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  if (score === null)
    return <span className="text-caption whitespace-nowrap text-muted">{t('common.noScore')}</span>;
  return (
    <span data-tone={getScoreTone(score)} className="whitespace-nowrap text-tone-text tabular-nums">
      <span className="text-body font-semibold">{score}</span>{' '}
      <span className="text-caption">{t(`labels.scoreBand.${getScoreBand(score)}`)}</span>
    </span>
  );
}

/** Says which answers were unscored, typed or flagged. Renders nothing if none was. */
export function ScoreNotes({ score }: { score: ScoreSummary | null }): ReactElement | null {
  const { t } = useTranslation();
  const notes = listScoreNotes(score).map(({ kind, values }) =>
    t(`labels.scoreNote.${kind}`, values),
  );
  if (notes.length === 0) return null;
  return (
    <p data-tone="warning" className="text-caption text-tone-text">
      {notes.join(' · ')}
    </p>
  );
}

export function ScoreCell({ score }: { score: ScoreSummary | null }): ReactElement {
  if (!score) return <span className="text-muted">–</span>;
  return (
    <div className="min-w-22">
      <ScoreText score={score.overall} />
      <ScoreNotes score={score} />
    </div>
  );
}

export function ScoreRing({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  const band = score === null ? t('common.noScore') : t(`labels.scoreBand.${getScoreBand(score)}`);
  return (
    <div
      role="img"
      aria-label={score === null ? band : t('common.score', { score, band })}
      data-tone={score === null ? 'neutral' : getScoreTone(score)}
      className="relative flex size-28 shrink-0 flex-col items-center justify-center"
    >
      <svg
        viewBox="0 0 100 100"
        fill="none"
        strokeWidth={7}
        className="absolute inset-0 -rotate-90"
      >
        <circle cx={50} cy={50} r={46} className="stroke-surface" />
        {!!score && (
          <circle
            cx={50}
            cy={50}
            r={46}
            pathLength={100}
            strokeDasharray={`${score} 100`}
            strokeLinecap="round"
            className="stroke-tone"
          />
        )}
      </svg>
      <span className="font-heading text-[2.25rem] leading-none font-bold">{score ?? '–'}</span>
      <span className="text-caption font-semibold text-tone-text">{band}</span>
    </div>
  );
}

export function ScoreBar({ label, score }: { label: string; score: number }): ReactElement {
  return (
    <div className="space-y-1">
      <p className="flex items-baseline justify-between gap-2 text-secondary">
        {label}
        <ScoreText score={score} />
      </p>
      <ProgressBar label={label} progress={score / 100} tone={getScoreTone(score)} />
    </div>
  );
}

export function CompetencyBars({ scores }: { scores: CompetencyScore[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex grow flex-col justify-around gap-3">
      {scores.map(({ competency, score }) => (
        <ScoreBar key={competency} label={t(`labels.competency.${competency}`)} score={score} />
      ))}
    </div>
  );
}
