import type { Analytics } from '@spotlit/common/api';
import { countByScoreBand } from '@spotlit/common/applications/charts';
import { getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function ScoreHistogram({ histogram }: Pick<Analytics, 'histogram'>): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...histogram.map(({ count }) => count));

  return (
    <div className="flex flex-col gap-3 text-caption text-muted tabular-nums">
      <p>{t('analytics.countAxis')}</p>
      <div className="flex">
        {histogram.map(({ minScore, maxScore, count }) => (
          <div
            key={minScore}
            role="img"
            aria-label={t('analytics.bin', { minScore, maxScore, count })}
            className="flex-1 text-center"
          >
            <div className="flex h-60 flex-col justify-end border-b border-line-strong px-1.5 pt-6">
              <span className="pb-1 text-small font-semibold text-primary">{count || ''}</span>
              <div
                data-tone={getScoreTone(minScore)}
                style={{ height: `${(100 * count) / maxCount}%` }}
                className="shrink-0 rounded-t-[6px] bg-tone"
              />
            </div>
            <p className="pt-1.5 whitespace-nowrap">
              {minScore}–{maxScore}
            </p>
          </div>
        ))}
      </div>
      <div className="flex flex-wrap items-center gap-2">
        <p className="flex-1">{t('analytics.scoreAxis')}</p>
        {countByScoreBand(histogram).map(({ band, minScore, count }) => (
          <StatusChip
            key={band}
            tone={getScoreTone(minScore)}
            label={`${t(`labels.scoreBand.${band}`)} ${count}`}
          />
        ))}
      </div>
    </div>
  );
}
