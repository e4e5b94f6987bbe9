import type { PositionSummary } from '../api/generated';
import { getSearchIndex, type SearchEntry } from './searchIndex';
import {
  containsTerm,
  normalizeSearchText,
  removePluralEndings,
  removeQualifiers,
  removeRoleNoun,
  splitIntoTerms,
} from './searchText';

type NameRule = [field: 'titles' | 'aliases', isMatch: (name: string, query: string) => boolean];

const isEqual = (name: string, query: string) => name === query;
const startsWithWords = (name: string, query: string) => name.startsWith(`${query} `);
const startsWith = (name: string, query: string) => name.startsWith(query);
const endsWithWords = (name: string, query: string) => name.endsWith(` ${query}`);

/** Best first. An exact alias beats any partial title, so "nurse" leads with Registered Nurse. */
const NAME_RULES: NameRule[] = [
  ['titles', isEqual],
  ['aliases', isEqual],
  ['titles', startsWithWords],
  ['titles', endsWithWords],
  ['titles', startsWith],
  ['titles', containsTerm],
  ['aliases', startsWith],
  ['aliases', containsTerm],
];

export const MAX_RESULT_COUNT = 100;
/** The share of the query's term weight that a position must match. */
const MIN_COVERAGE = 0.8;

/** `queries` are forms of one query. For the same rule, a match of an earlier form ranks higher. */
function matchWholeQueries(index: SearchEntry[], queries: string[]): SearchEntry[] {
  return queries
    .flatMap((query, queryIndex) =>
      index
        .filter(({ allNames }) => allNames.includes(query))
        .flatMap((entry) => {
          for (const [rank, [field, isMatch]] of NAME_RULES.entries()) {
            const name = entry[field].find((candidate) => isMatch(candidate, query));
            if (name !== undefined) return { entry, rank, queryIndex, nameLength: name.length };
          }
          return [];
        }),
    )
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        left.queryIndex - right.queryIndex ||
        left.nameLength - right.nameLength,
    )
    .map(({ entry }) => entry);
}

/** The largest share of one name that `terms` account for. An alias counts a little less. */
function measureNameFit({ titles, aliases }: SearchEntry, terms: string[]): number {
  function measureShare(name: string): number {
    const matchCount = terms.filter((term) => containsTerm(name, term)).length;
    return matchCount ** 2 / splitIntoTerms(name).length;
  }
  return Math.max(...titles.map(measureShare), ...aliases.map((name) => measureShare(name) * 0.9));
}

/** Matches terms in any order. A rare term ("java") weighs more than a common one ("engineer"). */
export function matchTerms(
  index: SearchEntry[],
  query: string,
  minCoverage: number,
): SearchEntry[] {
  const terms = [...new Set(splitIntoTerms(query))];
  const weightByEntry = new Map<SearchEntry, number>();
  let totalWeight = 0;
  for (const term of terms) {
    const entries = index.filter(
      ({ allNames }) => allNames.includes(term) && containsTerm(allNames, term),
    );
    const weight = Math.log(1 + index.length / Math.max(1, entries.length));
    // A pair of characters that spans two Chinese words matches nothing, and says little.
    totalWeight += entries.length === 0 && term.length <= 2 ? weight / 3 : weight;
    for (const entry of entries) weightByEntry.set(entry, (weightByEntry.get(entry) ?? 0) + weight);
  }

  return [...weightByEntry]
    .filter(([, weight]) => weight >= totalWeight * minCoverage)
    .map(([entry, weight]) => ({ entry, weight, fit: measureNameFit(entry, terms) }))
    .sort((left, right) => right.weight - left.weight || right.fit - left.fit)
    .map(({ entry }) => entry);
}

function hasNameWithAllTerms({ titles, aliases }: SearchEntry, terms: string[]): boolean {
  return [...titles, ...aliases].some((name) => terms.every((term) => containsTerm(name, term)));
}

/** Matches the field of work under any role noun, so "tax advisor" finds Tax Accountant. */
function matchFieldOfWork(index: SearchEntry[], query: string): SearchEntry[] {
  const field = removeRoleNoun(query);
  if (field === query) return [];

  const entries = index.filter(({ allNames }) => ` ${allNames} `.includes(` ${field} `));
  return matchWholeQueries(entries, [field]);
}

/** Searches titles and aliases in both languages. It is fast enough for every keystroke. */
export function searchPositions(positions: PositionSummary[], text: string): PositionSummary[] {
  const query = normalizeSearchText(text);
  if (query === '') return [];

  const index = getSearchIndex(positions);
  const coreQuery = removeQualifiers(query);
  const wholeQueries = new Set([query, coreQuery, removePluralEndings(coreQuery)]);
  const terms = splitIntoTerms(coreQuery);
  const termMatches = coreQuery.length > 2 ? matchTerms(index, coreQuery, MIN_COVERAGE) : [];
  const entries = new Set([
    ...matchWholeQueries(index, [...wholeQueries]),
    ...termMatches.filter((entry) => hasNameWithAllTerms(entry, terms)),
    ...matchFieldOfWork(index, coreQuery),
    ...termMatches,
  ]);
  return [...entries].slice(0, MAX_RESULT_COUNT).map(({ position }) => position);
}
