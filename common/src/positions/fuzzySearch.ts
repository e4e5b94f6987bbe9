import Fuse from 'fuse.js';

import type { PositionSummary } from '../api/generated';
import { matchTerms, MAX_RESULT_COUNT, searchPositions } from './search';
import { getSearchIndex, type SearchEntry } from './searchIndex';
import { isChinese, normalizeSearchText, removeQualifiers } from './searchText';

const MAX_WORD_COUNT = 5;
const MAX_LENGTH_DIFFERENCE = 1;
const MIN_CORRECTED_LENGTH = 3;
const MAX_SIMILAR_NAME_COUNT = 5;
const MIN_PARTIAL_COVERAGE = 0.4;
/** Allows one wrong character in three. */
const FUSE_OPTIONS = { threshold: 0.34, ignoreFieldNorm: true };

const sortCharacters = (word: string) => [...word].sort().join('');

function hasSimilarLength(left: string, right: string): boolean {
  return Math.abs(left.length - right.length) <= MAX_LENGTH_DIFFERENCE;
}

function countWords(index: SearchEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { allNames } of index) {
    for (const word of allNames.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** Returns the nearest catalog word, or an empty string. Among equals, the most frequent wins. */
function correctWord(word: string, wordCounts: Map<string, number>): string {
  if (wordCounts.has(word)) return word;
  if (word.length < MIN_CORRECTED_LENGTH) return '';

  const candidates = [...wordCounts]
    .filter(([candidate]) => hasSimilarLength(candidate, word))
    .filter(([candidate]) => isChinese(word) || candidate[0] === word[0])
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([candidate]) => candidate);
  // Fuse counts two swapped letters as two errors, which is too many for a short word.
  const sortedWord = sortCharacters(word);
  const anagram = candidates.find((candidate) => sortCharacters(candidate) === sortedWord);
  return anagram ?? new Fuse(candidates, FUSE_OPTIONS).search(word)[0]?.item ?? '';
}

function listNames(index: SearchEntry[]): { name: string; position: PositionSummary }[] {
  return index.flatMap(({ position, titles, aliases }) =>
    [...titles, ...aliases].map((name) => ({ name, position })),
  );
}

/** Finds a typo that is itself a catalog word, as in "project manger". */
function matchSimilarNames(index: SearchEntry[], query: string): PositionSummary[] {
  const names = listNames(index).filter(({ name }) => hasSimilarLength(name, query));
  const fuse = new Fuse(names, { ...FUSE_OPTIONS, keys: ['name'] });
  return fuse.search(query, { limit: MAX_SIMILAR_NAME_COUNT }).map(({ item }) => item.position);
}

/** Finds the longest name that ends `query`, as "sales manager" ends "area sales manager". */
function matchTrailingName(index: SearchEntry[], query: string): PositionSummary[] {
  return listNames(index)
    .filter(({ name }) => query.endsWith(isChinese(name) ? name : ` ${name}`))
    .sort((left, right) => right.name.length - left.name.length)
    .slice(0, 1)
    .map(({ position }) => position);
}

/**
 * Tolerates typos and unknown words. It is slower than searchPositions, so call it only when that
 * finds nothing and typing has paused.
 */
export function searchPositionsFuzzily(
  positions: PositionSummary[],
  text: string,
): PositionSummary[] {
  const index = getSearchIndex(positions);
  const words = removeQualifiers(normalizeSearchText(text)).split(' ').slice(0, MAX_WORD_COUNT);
  const query = words.join(' ');
  if (query === '') return [];

  const wordCounts = countWords(index);
  const results = new Set([
    ...searchPositions(positions, words.map((word) => correctWord(word, wordCounts)).join(' ')),
    ...matchTrailingName(index, query),
    ...matchSimilarNames(index, query),
    ...matchTerms(index, query, MIN_PARTIAL_COVERAGE).map(({ position }) => position),
  ]);
  return [...results].slice(0, MAX_RESULT_COUNT);
}
