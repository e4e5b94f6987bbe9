import type { Competency } from '../../domain/competency.ts';
import { Criterion, type ScoringQuestion } from '../scorer.ts';
import { rateCriteria, type Ratings } from './criteria.ts';
import { computePenalties } from './penalties.ts';
import { getQuestionKind } from './question-kind.ts';
import { extractSignals } from './signals.ts';

const CRITERION_WEIGHTS: Ratings = {
  relevance: 0.1,
  structure: 0.25,
  specifics: 0.35,
  ownership: 0.15,
  competency: 0.15,
};

export type RatedAnswer = ReturnType<typeof rateAnswer>;

/** The score is the weighted mean of the criterion scores, which already include the penalties. */
export function rateAnswer(transcript: string, competency: Competency, question: ScoringQuestion) {
  const questionKind = getQuestionKind(question);
  const signals = extractSignals(transcript, competency, question);
  const ratings = rateCriteria(signals, questionKind);
  const penalties = computePenalties(signals, ratings.relevance);
  const retainedShare = Object.values(penalties).reduce(
    (share, penalty) => share * (1 - penalty),
    1,
  );

  const criteria = Criterion.options.map((criterion) => ({
    criterion,
    score: Math.round(100 * ratings[criterion] * retainedShare),
  }));
  const score = Math.round(
    criteria.reduce((sum, { criterion, score }) => sum + score * CRITERION_WEIGHTS[criterion], 0),
  );
  return { score, criteria, ratings, penalties, signals, questionKind };
}
