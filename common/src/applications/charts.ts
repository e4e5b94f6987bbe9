import type { Analytics, Funnel } from '../api/generated';
import { getScoreBand, type ScoreBand } from '../scores';

const FUNNEL_STAGES = ['invited', 'started', 'completed', 'shortlisted'] as const;
const SCORE_BANDS: ScoreBand[] = ['low', 'medium', 'high'];

export interface FunnelStage {
  stage: keyof Funnel;
  count: number;
  /** The bar's length, from 0 to 1: the share of everyone invited. */
  fraction: number;
  /** The share of the previous stage. Null for the first stage, or after an empty one. */
  conversion: number | null;
}

export function computeFunnelStages(funnel: Funnel): FunnelStage[] {
  const counts = FUNNEL_STAGES.map((stage) => funnel[stage]);
  return FUNNEL_STAGES.map((stage, index) => {
    const count = funnel[stage];
    const previousCount = counts[index - 1];
    return {
      stage,
      count,
      fraction: funnel.invited === 0 ? 0 : count / funnel.invited,
      conversion: previousCount ? count / previousCount : null,
    };
  });
}

/** The histogram's legend. No bin spans two bands, because the bands start at multiples of ten. */
export function countByScoreBand(
  histogram: Analytics['histogram'],
): { band: ScoreBand; minScore: number; count: number }[] {
  return SCORE_BANDS.map((band) => {
    const bins = histogram.filter(({ minScore }) => getScoreBand(minScore) === band);
    return {
      band,
      minScore: bins[0]?.minScore ?? 0,
      count: bins.reduce((sum, { count }) => sum + count, 0),
    };
  });
}
