import type { CompetencyDefinition } from '../competency-model.ts';
import type { RatedAnswer } from '../rubric/rate-answer.ts';
import type { Criterion, ScoringQuestion } from '../scorer.ts';
import type { Quote } from './quotes.ts';

/** What every part of the feedback is written from. */
export interface FeedbackContext {
  transcript: string;
  quotes: Quote[];
  question: ScoringQuestion;
  definition: CompetencyDefinition;
  answer: RatedAnswer;
}

export function getCriterionScore({ answer }: FeedbackContext, criterion: Criterion): number {
  return answer.criterionScores[criterion];
}

/** Returns the competency's name as it appears inside a sentence. */
export function getCompetencyName({ definition, question }: FeedbackContext): string {
  return definition.name[question.language].toLowerCase();
}
