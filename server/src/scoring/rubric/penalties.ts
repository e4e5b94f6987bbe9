import type { Signals } from './signals.ts';
import { MIN_TOKEN_COUNT, saturate, sumSignals, type SignalWeights } from './weights.ts';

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

/** Rises linearly from 0 at `from` to 1 at `to`. */
function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function computePenalties(signals: Signals, relevance: number): Penalties {
  const { spans } = signals;
  const per100Tokens = (weights: SignalWeights) =>
    (100 * sumSignals(signals, weights)) / Math.max(signals.tokens.length, MIN_TOKEN_COUNT);
  // A real answer uses the vocabulary of the job among many words of its own.
  const jargonExcess = sumSignals(signals, { jargon: 1, concreteWords: -0.6 });
  // Anyone can supply business language or the question's words, so the speaker's own count most.
  const substance = sumSignals(signals, {
    specificNouns: 0.5,
    specificWords: 0.4,
    condition: 0.4,
    keyTerms: 0.25,
    questionTerms: 0.2,
    workplaceTerms: 0.2,
    quantities: 0.1,
    vague: -0.2,
    template: -0.3,
  });

  return {
    instruction: spans.instruction.length > 0 ? 0.9 : 0,
    repetition: 0.8 * Math.max(ramp(signals.repeatedShare, 0.2, 0.45), ramp(signals.restatedShare, 0.3, 0.45)),
    questionReadBack: 0.8 * ramp(signals.copiedShare, 0.4, 0.8),
    keywordList: 0.85 * Math.max(ramp(signals.listedShare, 0.3, 0.6), ramp(jargonExcess, 1.5, 3.5)),
    recitation:
      ramp(per100Tokens({ personalVoice: 1, selfReferences: 1, definition: -1 }), 2.5, 0) *
      (0.7 + 0.2 * saturate(spans.definition.length)),
    template: 0.7 * ramp(per100Tokens({ template: 1 }), 2, 7) * ramp(spans.details.length, 8, 4),
    noSubstance: 0.8 * ramp(substance, 3.3, 1.3),
    offTopic: 0.8 * ramp(relevance, 0.65, 0.15),
    evasion: 0.6 * saturate(per100Tokens({ evasion: 0.35 })),
    complaint: 0.8 * saturate(per100Tokens({ complaint: 0.25, negativity: 0.07 }) - 0.25),
    vagueness: 0.7 * saturate(per100Tokens({ vague: 0.2, generalization: 0.06 }) - 0.25),
  };
}
