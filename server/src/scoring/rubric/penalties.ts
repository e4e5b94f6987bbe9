import type { z } from 'zod';
import type { ClassProbabilities } from '../classifier/classify-text.ts';
import { TextClass } from '../classifier/text-class.ts';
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

/** The classifier's penalty is 0 up to the first probability of a non-answer, and full from the second. */
const NON_ANSWER_PROBABILITIES = { from: 0.35, to: 0.85 };
/** A shorter non-answer is reported as holding too little, whatever its most probable class. */
const MIN_CLASSIFIED_TOKEN_COUNT = 4;

const NonAnswerClass = TextClass.exclude(['answer']);

/** Only a rule, which has the words to show for it, reports an instruction or a question read back. */
const CLASS_PENALTIES: Record<
  z.infer<typeof NonAnswerClass>,
  { name: PenaltyName; max: number }
> = {
  offTopic: { name: 'offTopic', max: 0.8 },
  recitation: { name: 'recitation', max: 0.8 },
  keywordList: { name: 'keywordList', max: 0.8 },
  // Empty phrases rate low already, and a thin but honest answer resembles them.
  noSubstance: { name: 'noSubstance', max: 0.65 },
  questionReadBack: { name: 'noSubstance', max: 0.8 },
  instruction: { name: 'offTopic', max: 0.8 },
};

/** Rises linearly from 0 at `from` to 1 at `to`. */
function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

/** The penalties for what can be counted directly. */
function computeRulePenalties(signals: Signals): Penalties {
  const { spans } = signals;
  const per100Tokens = (weights: SignalWeights) =>
    (100 * sumSignals(signals, weights)) / Math.max(signals.tokens.length, MIN_TOKEN_COUNT);
  // A real answer uses the vocabulary of the job among many words of its own.
  const jargonExcess = sumSignals(signals, { jargon: 1, concreteWords: -0.6 });
  const keyTermExcess = sumSignals(signals, { keyTerms: 1, specificWords: -1 });
  const keyTermShare = spans.keyTerms.length / Math.max(signals.tokens.length, 1);
  // Anyone can supply business language or the question's words, so the speaker's own count most.
  const substance = sumSignals(signals, {
    specificNouns: 0.65,
    specificWords: 0.55,
    condition: 0.5,
    quantities: 0.5,
    keyTerms: 0.3,
    questionTerms: 0.35,
    workplaceTerms: 0.2,
    directAction: 0.1,
    vague: -0.15,
    template: -0.4,
  });
  const hasSpeaker = spans.selfReferences.length + spans.personalVoice.length > 0;

  return {
    instruction: spans.instruction.length > 0 ? 0.9 : 0,
    repetition:
      0.8 *
      Math.max(ramp(signals.repeatedShare, 0.2, 0.45), ramp(signals.restatedShare, 0.3, 0.45)),
    questionReadBack: 0.8 * ramp(signals.copiedShare, 0.4, 0.8),
    keywordList:
      0.85 *
      Math.max(
        ramp(signals.listedShare, 0.3, 0.6),
        ramp(jargonExcess, 1.5, 3.5),
        ramp(keyTermExcess, 1, 3) * ramp(keyTermShare, 0.12, 0.18),
      ),
    recitation: spans.definition.length > 0 && !hasSpeaker ? 0.8 : 0,
    template: 0.7 * ramp(per100Tokens({ template: 1 }), 2, 7) * ramp(spans.details.length, 8, 4),
    noSubstance: 0.8 * ramp(substance, 2, 0.5),
    offTopic: 0,
    evasion: 0.6 * saturate(per100Tokens({ evasion: 0.35 })),
    complaint: 0.8 * saturate(per100Tokens({ complaint: 0.25, negativity: 0.07 }) - 0.25),
    vagueness: 0.7 * saturate(per100Tokens({ vague: 0.2, generalization: 0.06 }) - 0.25),
  };
}

/** Adds the classifier's penalty to those of the rules, for the most probable kind of non-answer. */
export function computePenalties(signals: Signals, probabilities: ClassProbabilities): Penalties {
  const penalties = computeRulePenalties(signals);
  const nonAnswerClass = NonAnswerClass.options.reduce((best, textClass) =>
    probabilities[textClass] > probabilities[best] ? textClass : best,
  );
  const isClassifiable = signals.tokens.length >= MIN_CLASSIFIED_TOKEN_COUNT;
  const { name, max } = CLASS_PENALTIES[isClassifiable ? nonAnswerClass : 'noSubstance'];
  const { from, to } = NON_ANSWER_PROBABILITIES;
  const penalty = max * ramp(1 - probabilities.answer, from, to);
  return { ...penalties, [name]: 1 - (1 - penalties[name]) * (1 - penalty) };
}
