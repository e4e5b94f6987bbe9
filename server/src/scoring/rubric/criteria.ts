import type { Criterion } from '../scorer.ts';
import type { QuestionKind } from './question-kind.ts';
import type { Signals } from './signals.ts';
import { computeLengthFactor, saturate, sumSignals, type SignalWeights } from './weights.ts';

/** Each rating is from 0 to 1. */
export type Ratings = Record<Criterion, number>;

const SUBJECT_WEIGHTS: SignalWeights = {
  questionTerms: 0.55,
  keyTerms: 0.65,
  occupationTerms: 0.2,
  offTopicTerms: -0.55,
  followThrough: 0.15,
};

const WEIGHTS = {
  // An example may come from any job, while a reasoning question names its subject.
  experienceRelevance: {
    ...SUBJECT_WEIGHTS,
    workplaceTerms: 0.6,
    spokenOccupationTerms: 0.25,
    competencyTerms: 0.4,
    directAction: 0.2,
  },
  reasoningRelevance: {
    ...SUBJECT_WEIGHTS,
    workplaceTerms: 0.3,
    spokenOccupationTerms: 0.2,
    competencyTerms: 0.25,
    directAction: 0.15,
  },
  situation: { situation: 1.5 },
  steps: { sequence: 0.45, ownActions: 0.2, directAction: 0.2, impliedActions: 0.08 },
  result: { outcome: 1.2, followThrough: 0.5, result: 0.4, quantities: 0.2 },
  reasoning: { reason: 0.9, condition: 0.9, followThrough: 0.6, outcome: 0.5 },
  specifics: { quantities: 0.3, details: 0.04, occupationTerms: 0.08, keyTerms: 0.07 },
  ownership: { ownActions: 0.25, ownership: 0.3, directAction: 0.15, impliedActions: 0.06 },
  competency: {
    competencyTerms: 0.6,
    followThrough: 0.3,
    directAction: 0.25,
    outcome: 0.2,
    occupationTerms: 0.15,
  },
} satisfies Record<string, SignalWeights>;

export function rateCriteria(signals: Signals, questionKind: QuestionKind): Ratings {
  const lengthFactor = computeLengthFactor(signals.tokens.length);
  const rate = (name: keyof typeof WEIGHTS) =>
    saturate(sumSignals(signals, WEIGHTS[name]) * lengthFactor);

  const story = 0.15 * rate('situation') + 0.45 * rate('steps') + 0.4 * rate('result');
  const explanation = 0.55 * rate('steps') + 0.45 * rate('reasoning');
  return {
    relevance: rate(`${questionKind}Relevance`),
    // An example is also a good way to answer a reasoning question.
    structure: questionKind === 'experience' ? story : Math.max(story, explanation),
    specifics: rate('specifics'),
    ownership: rate('ownership'),
    competency: rate('competency'),
  };
}
