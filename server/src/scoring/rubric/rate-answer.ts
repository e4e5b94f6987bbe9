import type { Competency } from '../../domain/competency.ts';
import { classifyText, type ClassProbabilities } from '../classifier/classify-text.ts';
import { loadModel } from '../classifier/model.ts';
import { Criterion, type ScoringQuestion } from '../scorer.ts';
import { rateCriteria, type Ratings } from './criteria.ts';
import { computePenalties, type Penalties } from './penalties.ts';
import { asksAboutPrivateLife, getQuestionKind, type QuestionKind } from './question-kind.ts';
import { extractSignals, type Signals } from './signals.ts';

const CRITERION_WEIGHTS: Ratings = {
  relevance: 0.1,
  structure: 0.25,
  specifics: 0.35,
  ownership: 0.15,
  competency: 0.15,
};

export interface RatedAnswer {
  score: number;
  /** From 0 to 100, after the penalties. */
  criterionScores: Record<Criterion, number>;
  ratings: Ratings;
  penalties: Penalties;
  signals: Signals;
  questionKind: QuestionKind;
}

function acceptPrivateLife(probabilities: ClassProbabilities): ClassProbabilities {
  return { ...probabilities, answer: probabilities.answer + probabilities.offTopic, offTopic: 0 };
}

/** The score is the weighted mean of the criterion scores, which already include the penalties. */
export function rateAnswer(
  transcript: string,
  competency: Competency,
  question: ScoringQuestion,
): RatedAnswer {
  const questionKind = getQuestionKind(question);
  const signals = extractSignals(transcript, competency, question);
  const ratings = rateCriteria(signals, questionKind);
  const probabilities = classifyText(signals, questionKind, loadModel(question.language));
  const penalties = computePenalties(
    signals,
    asksAboutPrivateLife(question) ? acceptPrivateLife(probabilities) : probabilities,
  );
  const retainedShare = Object.values(penalties).reduce(
    (share, penalty) => share * (1 - penalty),
    1,
  );

  const criterionScores = { ...ratings };
  let weightedScore = 0;
  for (const criterion of Criterion.options) {
    criterionScores[criterion] = Math.round(100 * ratings[criterion] * retainedShare);
    weightedScore += criterionScores[criterion] * CRITERION_WEIGHTS[criterion];
  }
  const score = Math.round(weightedScore);
  return { score, criterionScores, ratings, penalties, signals, questionKind };
}
