import type { Language } from '../../domain/language.ts';
import type { SignalName, Signals } from './signals.ts';

export type SignalWeights = Partial<Record<SignalName, number>>;

/** A shorter answer is treated as this long when a count is related to length. */
export const MIN_TOKEN_COUNT = 40;
const REFERENCE_TOKEN_COUNT = 70;
const LONG_TOKEN_COUNT = 150;
const LENGTH_EXPONENT = 0.35;

/** Discounts the signals that, in one language, also fire on unrelated or empty text. */
const LANGUAGE_FACTORS: Record<Language, SignalWeights> = {
  en: { occupationTerms: 0.6, spokenOccupationTerms: 0.6 },
  zh: {
    details: 0.8,
    quantities: 0.9,
    ownActions: 0.6,
    impliedActions: 0.6,
    directAction: 0.7,
    vague: 0.55,
  },
};

/** Sums the number of times each signal occurs, multiplied by its weight. */
export function sumSignals({ spans, language }: Signals, weights: SignalWeights): number {
  const names = Object.keys(weights) as SignalName[];
  return names.reduce(
    (sum, name) =>
      sum + spans[name].length * (weights[name] ?? 0) * (LANGUAGE_FACTORS[language][name] ?? 1),
    0,
  );
}

/** Maps a weighted count to 0..1 with diminishing returns: 1 gives 0.63 and 2 gives 0.86. */
export function saturate(amount: number): number {
  return 1 - Math.exp(-Math.max(0, amount));
}

/** A longer answer needs more evidence for the same rating, so padding lowers a score. */
export function computeLengthFactor(tokenCount: number): number {
  const clampedCount = Math.min(Math.max(tokenCount, MIN_TOKEN_COUNT), LONG_TOKEN_COUNT);
  // Past LONG_TOKEN_COUNT, only the density of the evidence counts.
  const densityFactor = LONG_TOKEN_COUNT / Math.max(tokenCount, LONG_TOKEN_COUNT);
  return (REFERENCE_TOKEN_COUNT / clampedCount) ** LENGTH_EXPONENT * densityFactor;
}
