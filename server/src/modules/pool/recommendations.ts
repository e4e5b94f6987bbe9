import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { openings } from '../openings/tables.ts';
import { buildNotBlockedCondition } from './blocks.ts';
import { loadCards, type CompanyMember } from './cards.ts';
import { listScopes, rankCards, type Interest, type RankableCard } from './ranking.ts';
import type { Recommendation, RecommendationReason } from './schemas.ts';
import { PARTIAL_SCORE_RANK } from './search-keys.ts';
import { listRecentSearches } from './search-log.ts';
import { downloads, poolCards } from './tables.ts';

const INTEREST_COUNT = 20;
const RECOMMENDATION_COUNT = 10;

async function listInterests(
  dependencies: Dependencies,
  companyId: string,
): Promise<{ source: RecommendationReason['source']; interests: Interest[] }> {
  const searches = await listRecentSearches(dependencies, companyId, INTEREST_COUNT);
  const interests = searches.filter(
    (search) => search.positionId ?? search.cityCode ?? search.minScore,
  );
  if (interests.length > 0) return { source: 'search', interests };

  const openPositions = await dependencies.db
    .select({ positionId: openings.positionId, cityCode: openings.cityCode })
    .from(openings)
    .where(and(eq(openings.companyId, companyId), eq(openings.status, 'open')))
    .orderBy(desc(openings.createdAt))
    .limit(INTEREST_COUNT);
  return { source: 'opening', interests: openPositions };
}

/** Selects the highest complete scores of each scope. All of `scopes` name the same columns. */
function buildBestCardsQuery(companyId: string, scopes: Interest[]): SQL {
  const condition = and(
    scopes[0]?.positionId ? eq(poolCards.positionId, sql`scope."positionId"`) : undefined,
    scopes[0]?.cityCode ? eq(poolCards.cityCode, sql`scope."cityCode"`) : undefined,
    sql`rank > ${PARTIAL_SCORE_RANK}`,
    buildNotBlockedCondition(poolCards.candidateId, companyId),
    sql`not exists (
      select from ${downloads}
      where ${downloads.companyId} = ${companyId}
        and ${downloads.candidateId} = ${poolCards.candidateId})`,
  );
  return sql`
    select best.*
    from jsonb_to_recordset(${JSON.stringify(scopes)}) scope("positionId" uuid, "cityCode" text)
    cross join lateral (
      select id, position_id as "positionId", city_code as "cityCode", rank from ${poolCards}
      where ${condition}
      order by rank desc, id desc
      limit ${RECOMMENDATION_COUNT}
    ) best`;
}

async function listBestCards(
  { db }: Dependencies,
  companyId: string,
  scopes: Interest[],
): Promise<RankableCard[]> {
  // Each group has its own B-tree index.
  const queries = [
    scopes.filter(({ positionId, cityCode }) => positionId && cityCode),
    scopes.filter(({ positionId, cityCode }) => positionId && !cityCode),
    scopes.filter(({ positionId, cityCode }) => !positionId && cityCode),
    scopes.filter(({ positionId, cityCode }) => !positionId && !cityCode),
  ]
    .filter((group) => group.length > 0)
    .map((group) => buildBestCardsQuery(companyId, group));
  const { rows } = await db.execute<RankableCard>(sql.join(queries, sql` union `));
  return rows;
}

export async function listRecommendations(
  dependencies: Dependencies,
  viewer: CompanyMember,
): Promise<Recommendation[]> {
  const { source, interests } = await listInterests(dependencies, viewer.companyId);
  if (interests.length === 0) return [];

  const bestCards = await listBestCards(dependencies, viewer.companyId, listScopes(interests));
  const ranking = rankCards(bestCards, interests).slice(0, RECOMMENDATION_COUNT);
  const cardIds = ranking.map(({ id }) => id);
  const cards = await loadCards(dependencies, viewer, cardIds);
  return ranking.flatMap(({ id, match }) => {
    const card = cards.find((loadedCard) => loadedCard.id === id);
    return card ? [{ card, reason: { source, ...match } }] : [];
  });
}
