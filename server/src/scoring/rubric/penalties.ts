import type { QuestionKind } from './question-kind.ts';
import type { Signals } from './signals.ts';
import {
  computeLengthFactor,
  MIN_TOKEN_COUNT,
  saturate,
  sumSignals,
  type SignalWeights,
} from './weights.ts';

/** The ways in which a text can fail to be an answer, most specific first. */
export const PENALTY_NAMES = [
  'instruction',
  'repetition',
  'questionReadBack',
  'keywordList',
  'template',
  'noSubstance',
  'recitation',
  'offTopic',
  'evasion',
  'complaint',
  'vagueness',
] as const;
export type PenaltyName = (typeof PENALTY_NAMES)[number];

/** Each penalty is the share of the score that it removes, from 0 to 1. */
export type Penalties = Record<PenaltyName, number>;

/** An example may come from any job or from private life, so it needs fewer on-topic words. */
const EXAMPLE_ALLOWANCE = 1.1;
/** Practical wording also fits a recipe, so it cannot make an answer on topic by itself. */
const MAX_PRACTICALITY = 3;
/** An answer with fewer actions by the speaker is a description, not an account of work. */
const MIN_OWN_ACTION_COUNT = 2;

/** Rises linearly from 0 at `from` to 1 at `to`. */
function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

/** Weighs the signs of an answer about work against those of small talk. It takes several. */
function measureTopicality(signals: Signals, questionKind: QuestionKind): number {
  const lengthFactor = computeLengthFactor(signals.tokens.length);
  const vocabulary = sumSignals(signals, {
    onTopicTerms: 0.45,
    questionTerms: 0.15,
    keyTerms: 0.45,
    competencyTerms: 0.45,
    workplaceTerms: 0.3,
    spokenOccupationTerms: 0.3,
    offTopicTerms: -1.1,
  });
  const practicality = sumSignals(signals, {
    directAction: 0.7,
    condition: 0.9,
    specificWords: 0.2,
  });
  const allowance = questionKind === 'experience' ? EXAMPLE_ALLOWANCE : 0;
  return (
    vocabulary * lengthFactor + Math.min(practicality * lengthFactor, MAX_PRACTICALITY) + allowance
  );
}

/**
 * Returns the share of the off-topic penalty that applies, from 0 to 1. No word list covers every
 * trade, so a short, specific account of the speaker's own actions can be relevant without any of
 * the expected terms. Such an answer is penalised only if it has an off-topic term.
 */
function measureOffTopicConfidence({ spans, tokens }: Signals): number {
  if (spans.offTopicTerms.length > 0 || spans.ownActions.length < MIN_OWN_ACTION_COUNT) return 1;
  return Math.max(ramp(spans.specificWords.length, 6, 4), ramp(tokens.length, 50, 90));
}

export function computePenalties(signals: Signals, questionKind: QuestionKind): Penalties {
  const { spans } = signals;
  const per100Tokens = (weights: SignalWeights) =>
    (100 * sumSignals(signals, weights)) / Math.max(signals.tokens.length, MIN_TOKEN_COUNT);
  // A real answer uses the vocabulary of the job among many words of its own.
  const jargonExcess = sumSignals(signals, { jargon: 1, concreteWords: -0.6 });
  // Anyone can supply business language or the question's words, so the speaker's own count most.
  const substance = sumSignals(signals, {
    specificNouns: 0.65,
    specificWords: 0.55,
    condition: 0.5,
    keyTerms: 0.3,
    questionTerms: 0.35,
    workplaceTerms: 0.2,
    directAction: 0.1,
    vague: -0.15,
    template: -0.4,
  });

  return {
    instruction: spans.instruction.length > 0 ? 0.9 : 0,
    repetition:
      0.8 *
      Math.max(ramp(signals.repeatedShare, 0.2, 0.45), ramp(signals.restatedShare, 0.3, 0.45)),
    questionReadBack: 0.8 * ramp(signals.copiedShare, 0.4, 0.8),
    keywordList: 0.85 * Math.max(ramp(signals.listedShare, 0.3, 0.6), ramp(jargonExcess, 1.5, 3.5)),
    recitation:
      ramp(per100Tokens({ personalVoice: 1, selfReferences: 1, definition: -1 }), 2.5, 0) *
      (0.7 + 0.2 * saturate(spans.definition.length)),
    template: 0.7 * ramp(per100Tokens({ template: 1 }), 2, 7) * ramp(spans.details.length, 8, 4),
    noSubstance: 0.8 * ramp(substance, 3.3, 1.3),
    offTopic:
      0.8 *
      ramp(measureTopicality(signals, questionKind), 4.5, 2.5) *
      measureOffTopicConfidence(signals),
    evasion: 0.6 * saturate(per100Tokens({ evasion: 0.35 })),
    complaint: 0.8 * saturate(per100Tokens({ complaint: 0.25, negativity: 0.07 }) - 0.25),
    vagueness: 0.7 * saturate(per100Tokens({ vague: 0.2, generalization: 0.06 }) - 0.25),
  };
}
