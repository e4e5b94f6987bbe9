import { COMPETENCIES } from '../../domain/competency.ts';
import type { AnswerRow } from '../interviews/tables.ts';
import type { CompetencyScore, ScoreSummary } from './schemas.ts';

type AssessedAnswer = Pick<AnswerRow, 'competency' | 'score' | 'flag' | 'transcriptSource'>;

/** Rounds half up. Returns null for no scores. */
function computeRoundedMean(scores: number[]): number | null {
  if (scores.length === 0) return null;
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

/** The overall score is the mean of the rounded competency scores, so a reader can check it. */
export function aggregateScores(
  answers: AssessedAnswer[],
): ScoreSummary & { competencyScores: CompetencyScore[] } {
  const competencyScores = COMPETENCIES.flatMap((competency) => {
    const score = computeRoundedMean(
      answers
        .filter((answer) => answer.competency === competency)
        .flatMap(({ score }) => score ?? []),
    );
    return score === null ? [] : [{ competency, score }];
  });
  return {
    overall: computeRoundedMean(competencyScores.map(({ score }) => score)),
    competencyScores,
    answerCount: answers.length,
    scoredCount: answers.filter(({ score }) => score !== null).length,
    typedCount: answers.filter(({ transcriptSource }) => transcriptSource === 'typed').length,
    flaggedCount: answers.filter(({ flag }) => flag !== null).length,
  };
}

/** A partial score is left out of minimum-score filters, recommendations and averages. */
export function getCompleteScore(summary: ScoreSummary): number | null {
  return summary.scoredCount === summary.answerCount ? summary.overall : null;
}
