import { COMPETENCIES, type Competency } from '../../domain/competency.ts';
import { getCompleteScore } from '../reports/aggregation.ts';
import type { CompetencyScore, ScoreSummary } from '../reports/schemas.ts';
import type { CoachingPoint, CoachingTrend, CompetencyTrend, PreviousAttempt } from './schemas.ts';

export interface Attempt {
  reportId: string;
  createdAt: Date;
  score: ScoreSummary;
  competencyScores: CompetencyScore[];
}

const MAX_POINT_COUNT = 10;
const RECENT_POINT_COUNT = 3;

function findScore(attempt: Attempt, competency: Competency): number | null {
  return attempt.competencyScores.find((entry) => entry.competency === competency)?.score ?? null;
}

/** `attempts` is newest first. Returns null if `getScore` gives no attempt a score. */
function buildTrend(
  attempts: Attempt[],
  getScore: (attempt: Attempt) => number | null,
): CoachingTrend | null {
  const points: CoachingPoint[] = [];
  for (const attempt of attempts) {
    const { reportId, createdAt } = attempt;
    const score = getScore(attempt);
    if (score !== null) points.unshift({ reportId, createdAt, score });
    if (points.length === MAX_POINT_COUNT) break;
  }
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last) return null;

  const recentPoints = points.slice(-RECENT_POINT_COUNT);
  const recentSum = recentPoints.reduce((sum, { score }) => sum + score, 0);
  return {
    points,
    recentScore: Math.round(recentSum / recentPoints.length),
    change: points.length > 1 ? last.score - first.score : null,
  };
}

export function buildOverallTrend(attempts: Attempt[]): CoachingTrend | null {
  return buildTrend(attempts, ({ score }) => getCompleteScore(score));
}

/** Returns the weakest competency first. */
export function buildCompetencyTrends(attempts: Attempt[]): CompetencyTrend[] {
  return COMPETENCIES.flatMap((competency) => {
    const trend = buildTrend(attempts, (attempt) => findScore(attempt, competency));
    return trend ? [{ competency, ...trend }] : [];
  }).sort((left, right) => left.recentScore - right.recentScore);
}

export function compareAttempts(current: Attempt, previous: Attempt): PreviousAttempt {
  const currentScore = getCompleteScore(current.score);
  const previousScore = getCompleteScore(previous.score);
  return {
    reportId: previous.reportId,
    createdAt: previous.createdAt,
    score: previous.score,
    overallChange:
      currentScore === null || previousScore === null ? null : currentScore - previousScore,
    competencyChanges: current.competencyScores.flatMap(({ competency, score }) => {
      const earlierScore = findScore(previous, competency);
      return earlierScore === null ? [] : [{ competency, change: score - earlierScore }];
    }),
  };
}
