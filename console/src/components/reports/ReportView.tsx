import type { Report } from '@spotlit/common/api';
import { getScoreTone } from '@spotlit/common/scores';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Answer } from './Answer';
import { ReportSummary } from './ReportSummary';

/** A whole report, for any audience. The screen shows one answer at a time, and print shows all. */
export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <div className="space-y-4">
      <ReportSummary report={report} />
      <div
        role="group"
        aria-label={t('reports.answers')}
        className="flex flex-wrap gap-2 print:hidden"
      >
        {report.answers.map(({ id, index, score }) => (
          <button
            key={id}
            aria-pressed={index === currentIndex}
            onClick={() => setCurrentIndex(index)}
            className="h-9 rounded-pill border border-line bg-surface-secondary px-4 font-semibold tabular-nums hover:bg-surface aria-pressed:border-brand aria-pressed:bg-brand-tint"
          >
            {t('reports.questionChip', { number: index + 1 })}{' '}
            <span
              data-tone={score === null ? 'neutral' : getScoreTone(score)}
              className="ml-1 text-tone-text"
            >
              {score ?? '–'}
            </span>
          </button>
        ))}
      </div>
      {report.answers.map((answer) => (
        <Answer
          key={answer.id}
          answer={answer}
          report={report}
          isCurrent={answer.index === currentIndex}
        />
      ))}
      <p className="text-caption text-muted">{t('results.scoringNote')}</p>
    </div>
  );
}
