import type { Analytics } from './schemas.ts';

const BIN_WIDTH = 10;
const BIN_COUNT = 10;
const MAX_SCORE = 100;

export interface ScoreCount {
  score: number;
  count: number;
}

export function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}

/** The bins are 0–9, 10–19 and so on. The last one also holds 100. */
export function buildHistogram(scoreCounts: ScoreCount[]): Analytics['histogram'] {
  return Array.from({ length: BIN_COUNT }, (_, index) => {
    const minScore = index * BIN_WIDTH;
    const maxScore = index === BIN_COUNT - 1 ? MAX_SCORE : minScore + BIN_WIDTH - 1;
    const count = sumCounts(
      scoreCounts.filter(({ score }) => score >= minScore && score <= maxScore),
    );
    return { minScore, maxScore, count };
  });
}

export function computeAverageScore(scoreCounts: ScoreCount[]): number | null {
  if (scoreCounts.length === 0) return null;
  const scoreSum = scoreCounts.reduce((sum, { score, count }) => sum + score * count, 0);
  return Math.round(scoreSum / sumCounts(scoreCounts));
}
