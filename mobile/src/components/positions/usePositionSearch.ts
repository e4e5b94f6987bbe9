import type { PositionSummary } from '@spotlit/common/api';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { searchPositionsFuzzily } from '@spotlit/common/positions/fuzzySearch';
import { searchPositions } from '@spotlit/common/positions/search';
import { useMemo } from 'react';

export interface PositionSearch {
  /** `pending`: nothing matches as typed, and the search for typos has not run yet. */
  status: 'idle' | 'matched' | 'pending' | 'corrected';
  results: PositionSummary[];
}

const FUZZY_SEARCH_DELAY_MS = 250;

export function usePositionSearch(positions: PositionSummary[], text: string): PositionSearch {
  const matches = useMemo(() => searchPositions(positions, text), [positions, text]);
  const isSettled = useDebouncedValue(text, FUZZY_SEARCH_DELAY_MS) === text;

  return useMemo(() => {
    if (text.trim() === '') return { status: 'idle', results: [] };
    if (matches.length > 0) return { status: 'matched', results: matches };
    if (!isSettled) return { status: 'pending', results: [] };
    return { status: 'corrected', results: searchPositionsFuzzily(positions, text) };
  }, [positions, text, matches, isSettled]);
}
