import type { PositionSummary } from '../api/generated';
import { normalizeSearchText } from './searchText';

export interface SearchEntry {
  position: PositionSummary;
  titles: string[];
  aliases: string[];
  /** Every title and alias, to rule out most positions with one substring search. */
  allNames: string;
}

const indexByPositions = new WeakMap<PositionSummary[], SearchEntry[]>();

/** Builds the index at the first search of `positions`, and reuses it afterwards. */
export function getSearchIndex(positions: PositionSummary[]): SearchEntry[] {
  let index = indexByPositions.get(positions);
  if (!index) {
    index = positions.map((position) => {
      const titles = [position.title.en, position.title.zh].map(normalizeSearchText);
      const aliases = position.aliases.map(normalizeSearchText);
      return { position, titles, aliases, allNames: [...titles, ...aliases].join(' | ') };
    });
    indexByPositions.set(positions, index);
  }
  return index;
}
