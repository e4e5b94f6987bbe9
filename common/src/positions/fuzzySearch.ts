import Fuse from 'fuse.js';

import type { PositionSummary } from '../api/generated';
import { searchPositions } from './search';
import { getSearchIndex } from './searchIndex';
import { isChinese, normalizeSearchText, removeQualifiers } from './searchText';

const MAX_WORD_COUNT = 5;
const MAX_LENGTH_DIFFERENCE = 1;
const MIN_CORRECTED_LENGTH = 3;
/** Allows one wrong character in three. */
const FUSE_OPTIONS = { threshold: 0.34, includeScore: true, ignoreFieldNorm: true };

const sortCharacters = (word: string) => [...word].sort().join('');

function countWords(positions: PositionSummary[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { allNames } of getSearchIndex(positions)) {
    for (const word of allNames.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** Returns the nearest catalog word, or an empty string. Among equals, the most frequent wins. */
function correctWord(word: string, wordCounts: Map<string, number>): string {
  if (wordCounts.has(word)) return word;
  if (word.length < MIN_CORRECTED_LENGTH) return '';

  const candidates = [...wordCounts]
    .filter(([candidate]) => Math.abs(candidate.length - word.length) <= MAX_LENGTH_DIFFERENCE)
    .filter(([candidate]) => isChinese(word) || candidate[0] === word[0])
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([candidate]) => candidate);
  // Fuse counts two swapped letters as two errors, which is too many for a short word.
  const sortedWord = sortCharacters(word);
  const anagram = candidates.find((candidate) => sortCharacters(candidate) === sortedWord);
  return anagram ?? new Fuse(candidates, FUSE_OPTIONS).search(word)[0]?.item ?? '';
}

/**
 * Corrects each misspelled word, drops the unknown ones, and searches again. It is slower than
 * searchPositions, so call it only when that finds nothing and typing has paused.
 */
export function searchPositionsFuzzily(
  positions: PositionSummary[],
  text: string,
): PositionSummary[] {
  const wordCounts = countWords(positions);
  const words = removeQualifiers(normalizeSearchText(text)).split(' ').slice(0, MAX_WORD_COUNT);
  return searchPositions(positions, words.map((word) => correctWord(word, wordCounts)).join(' '));
}
