import { createHash } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { ExperienceBand, PoolFilters } from './schemas.ts';

/** A card's rank is its overall score. A partial score has this rank, below every complete one. */
export const PARTIAL_SCORE_RANK = -1;
export const MAX_RANK = 100;

/** Exceeds the number of ranks, so `getTermId(term) + rank` differs for every term and rank. */
const TERM_ID_STEP = 128;

export function getExperienceBand(years: number): ExperienceBand {
  if (years >= 10) return '10+';
  if (years >= 6) return '6-9';
  if (years >= 3) return '3-5';
  return years >= 1 ? '1-2' : '0';
}

/** A keyword term never holds a colon, so it cannot equal one of these. */
export function listFilterTerms({ positionId, cityCode, experience }: PoolFilters): string[] {
  return Object.entries({ positionId, cityCode, experience })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${value}`);
}

/** A 48-bit hash, rounded down to a multiple of TERM_ID_STEP. */
function getTermId(term: string): number {
  const hash = createHash('sha256').update(term).digest().readUIntBE(0, 6);
  return hash - (hash % TERM_ID_STEP);
}

export function listTermIds(terms: string[]): number[] {
  return [...new Set(terms)].map(getTermId);
}

/** True for a card of `rank` that has all of the terms. */
export function buildTermsCondition(termIds: number[], rank: SQL): SQL {
  const keys = termIds.map((termId) => sql`${termId}::bigint + ${rank}`);
  return sql`search_keys @> array[${sql.join(keys, sql`, `)}]::bigint[]`;
}
