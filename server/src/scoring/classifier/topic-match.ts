import type { Signals } from '../rubric/signals.ts';
import { computeSoftmax } from './logistic-regression.ts';

/** A higher value spreads the question over more of the job families that it matches. */
const FAMILY_TEMPERATURE = 3;
/** A text with fewer concrete words is treated as having this many. */
const MIN_WORD_COUNT = 8;

function collectCharacters(words: Iterable<string>): Set<string> {
  return new Set([...words].join('').match(/\p{sc=Han}/gu));
}

/** Measures how far the words of an answer belong to the question's trade, and to any trade. */
export function measureTopicMatch({
  tokens,
  spans,
  vocabularies,
}: Signals): Record<string, number> {
  const { questionFamilyWeights, answerFamilyWeights } = vocabularies;
  const meanWeight =
    answerFamilyWeights.reduce((sum, weight) => sum + weight) / answerFamilyWeights.length;
  const askedWeight = computeSoftmax(
    questionFamilyWeights.map((weight) => weight / FAMILY_TEMPERATURE),
  ).reduce((sum, probability, index) => sum + probability * (answerFamilyWeights[index] ?? 0), 0);

  const askedCharacters = collectCharacters([...vocabularies.question, ...vocabularies.keyTerms]);
  const sharedCharacters = [...collectCharacters(tokens.map(({ text }) => text))].filter(
    (character) => askedCharacters.has(character),
  );

  const norm = Math.sqrt(Math.max(spans.concreteWords.length, MIN_WORD_COUNT));
  return {
    askedFamily: (askedWeight - meanWeight) / norm,
    bestFamily: (Math.max(...answerFamilyWeights) - meanWeight) / norm,
    anyFamily: (3 * meanWeight) / norm,
    sharedCharacters: (2 * sharedCharacters.length) / norm,
  };
}
