import { and, eq, gte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildNotBlockedCondition } from './blocks.ts';
import { loadCards, type CompanyMember } from './cards.ts';
import { extractQueryTerms } from './keywords.ts';
import type { PoolCard, PoolFilters } from './schemas.ts';
import {
  buildTermsCondition,
  listFilterTerms,
  listTermIds,
  MAX_RANK,
  PARTIAL_SCORE_RANK,
} from './search-keys.ts';
import { recordSearch } from './search-log.ts';
import { poolCards } from './tables.ts';

/** The ordered scan reads at most this many cards per card of the page. */
const SCAN_FACTOR = 50;

const RankCursor = z.tuple([z.int().min(PARTIAL_SCORE_RANK).max(MAX_RANK), z.uuid()]);
const FIRST_CURSOR = [MAX_RANK, 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

type Match = { id: string; rank: number };

interface MatchQuery {
  companyId: string;
  filters: PoolFilters;
  termIds: number[];
  minRank: number;
  cursor: readonly [rank: number, id: string];
  matchCount: number;
}

/** Reads a bounded number of cards in result order. It fills the page if matches are frequent. */
async function scanInOrder({ db }: Dependencies, query: MatchQuery): Promise<Match[]> {
  const { companyId, filters, termIds, minRank, cursor, matchCount } = query;
  const scope = and(
    filters.positionId === undefined ? undefined : eq(poolCards.positionId, filters.positionId),
    filters.cityCode === undefined ? undefined : eq(poolCards.cityCode, filters.cityCode),
    gte(poolCards.rank, minRank),
    sql`(rank, id) < (${cursor[0]}, ${cursor[1]})`,
    buildNotBlockedCondition(poolCards.candidateId, companyId),
  );
  const { rows } = await db.execute<Match>(sql`
    select id, rank
    from (
      select id, rank, search_keys from ${poolCards}
      where ${scope}
      order by rank desc, id desc
      limit ${matchCount * SCAN_FACTOR}
    ) scanned
    where ${buildTermsCondition(termIds, sql`rank`)}
    order by rank desc, id desc
    limit ${matchCount}`);
  return rows;
}

/**
 * Looks the terms up in the GIN index one rank at a time, best rank first, until the page is full.
 * OFFSET 0 keeps the cursor and the order out of the lookup, or the planner may scan a B-tree.
 */
async function lookUpByRank({ db }: Dependencies, query: MatchQuery): Promise<Match[]> {
  const { companyId, termIds, minRank, cursor, matchCount } = query;
  const { rows } = await db.execute<Match>(sql`
    select best.id, ranks.rank
    from generate_series(${cursor[0]}::int, ${minRank}::int, -1) with ordinality ranks(rank, step)
    cross join lateral (
      select id
      from (
        select id, candidate_id from ${poolCards}
        where ${buildTermsCondition(termIds, sql`ranks.rank`)}
        offset 0
      ) matches
      where (ranks.rank, id) < (${cursor[0]}, ${cursor[1]})
        and ${buildNotBlockedCondition(sql`matches.candidate_id`, companyId)}
      order by id desc
      limit ${matchCount}
    ) best
    order by ranks.step, best.id desc
    limit ${matchCount}`);
  return rows;
}

async function findMatches(
  dependencies: Dependencies,
  companyId: string,
  filters: PoolFilters,
  { cursor, limit }: PageQuery,
): Promise<Match[]> {
  const keywordTerms = extractQueryTerms(filters.keyword ?? '');
  if (filters.keyword && keywordTerms.length === 0) return [];

  const query: MatchQuery = {
    companyId,
    filters,
    termIds: listTermIds([...keywordTerms, ...listFilterTerms(filters)]),
    minRank: filters.minScore ?? PARTIAL_SCORE_RANK,
    cursor: cursor === undefined ? FIRST_CURSOR : decodeCursor(RankCursor, cursor),
    matchCount: limit + 1,
  };
  const matches = await scanInOrder(dependencies, query);
  // Without a keyword or an experience band, every scanned card is a match.
  const isScanExact = keywordTerms.length === 0 && filters.experience === undefined;
  if (isScanExact || matches.length === query.matchCount) return matches;
  return lookUpByRank(dependencies, query);
}

/** Highest score first, and partial scores last. */
export async function searchPool(
  dependencies: Dependencies,
  viewer: CompanyMember,
  { cursor, limit, ...filters }: PoolFilters & PageQuery,
): Promise<Page<PoolCard>> {
  const matches = await findMatches(dependencies, viewer.companyId, filters, { cursor, limit });
  if (cursor === undefined) await recordSearch(dependencies, viewer.companyId, filters);

  const { items, nextCursor } = buildPage(matches, limit, ({ rank, id }) => [rank, id]);
  const cardIds = items.map(({ id }) => id);
  return { items: await loadCards(dependencies, viewer, cardIds), nextCursor };
}
