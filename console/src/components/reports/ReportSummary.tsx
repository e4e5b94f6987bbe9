import type { Report } from '@spotlit/common/api';
import { MIN_RADAR_AXES } from '@spotlit/common/reports/radar';
import { countInterruptions, findExtremes } from '@spotlit/common/reports/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { RadarChart } from './RadarChart';
import { CompetencyBars, ScoreNotes, ScoreRing } from './scores';

const EXTREMES = ['strongest', 'weakest'] as const;

export function ReportSummary({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { score, competencyScores, answers, audience } = report;
  const extremes = findExtremes(competencyScores);
  const interruptionCount = audience === 'candidate' ? 0 : countInterruptions(answers);

  return (
    <div className="flex flex-wrap items-center justify-center gap-x-4 gap-y-3">
      <div className="flex min-w-64 flex-1 items-center gap-5">
        <ScoreRing score={score.overall} />
        <div className="space-y-2">
          {extremes &&
            EXTREMES.map((extreme) => (
              <p key={extreme} className="font-semibold">
                <span className="block text-caption font-normal text-muted">
                  {t(`reports.${extreme}`)}
                </span>
                {t(`labels.competency.${extremes[extreme].competency}`)}
              </p>
            ))}
          <ScoreNotes score={score} />
          {interruptionCount > 0 && (
            <p className="text-caption text-muted">
              {t('reports.totalInterruptions', { count: interruptionCount })}
            </p>
          )}
        </div>
      </div>
      <div className="w-95">
        {score.overall === null && (
          <Notice title={t('reports.noOverallTitle')}>{t('reports.noOverallMessage')}</Notice>
        )}
        {competencyScores.length >= MIN_RADAR_AXES ? (
          <RadarChart scores={competencyScores} />
        ) : (
          <CompetencyBars scores={competencyScores} />
        )}
      </div>
    </div>
  );
}
