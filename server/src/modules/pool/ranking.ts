import type { PoolFilters, RecommendationReason } from './schemas.ts';

/** What a search, or an open position, asked for. */
export type Interest = Pick<PoolFilters, 'positionId' | 'cityCode' | 'minScore'>;

export type RankableCard = { id: string; positionId: string; cityCode: string; rank: number };

type InterestMatch = Omit<RecommendationReason, 'source'>;

const POSITION_WEIGHT = 3;
const CITY_WEIGHT = 2;
const SCORE_WEIGHT = 1;

/** The first of position, city and minimum score that `interest` names is required. */
function isRelevant(card: RankableCard, { positionId, cityCode, minScore }: Interest): boolean {
  if (positionId !== undefined) return card.positionId === positionId;
  if (cityCode !== undefined) return card.cityCode === cityCode;
  return minScore !== undefined && card.rank >= minScore;
}

function matchInterest(card: RankableCard, interest: Interest): InterestMatch {
  const { positionId, cityCode, minScore } = interest;
  return {
    matchesPosition: card.positionId === positionId,
    matchesCity: card.cityCode === cityCode,
    minScore: minScore !== undefined && card.rank >= minScore ? minScore : null,
  };
}

function getCloseness({ matchesPosition, matchesCity, minScore }: InterestMatch): number {
  return (
    (matchesPosition ? POSITION_WEIGHT : 0) +
    (matchesCity ? CITY_WEIGHT : 0) +
    (minScore === null ? 0 : SCORE_WEIGHT)
  );
}

/** Orders by closeness summed over `interests`, then by score. `match` is the closest one. */
export function rankCards(
  cards: RankableCard[],
  interests: Interest[],
): { id: string; match: InterestMatch }[] {
  return cards
    .flatMap((card) => {
      const matches = interests
        .filter((interest) => isRelevant(card, interest))
        .map((interest) => matchInterest(card, interest))
        .sort((left, right) => getCloseness(right) - getCloseness(left));
      const closeness = matches.reduce((sum, match) => sum + getCloseness(match), 0);
      return matches[0] ? [{ ...card, closeness, match: matches[0] }] : [];
    })
    .sort(
      (left, right) =>
        right.closeness - left.closeness ||
        right.rank - left.rank ||
        right.id.localeCompare(left.id),
    );
}

/**
 * Within one position and city, a higher score never ranks lower. So the best cards overall are
 * among the highest scores of the returned scopes.
 */
export function listScopes(interests: Interest[]): Interest[] {
  const cityInterests = interests.filter(({ positionId, cityCode }) => !positionId && cityCode);
  const scopes = interests.flatMap(({ positionId, cityCode }): Interest[] => {
    if (positionId === undefined) return [{ cityCode }];
    return [
      { positionId },
      { positionId, cityCode },
      ...cityInterests.map((interest) => ({ positionId, cityCode: interest.cityCode })),
    ];
  });
  return [...new Map(scopes.map((scope) => [JSON.stringify(scope), scope])).values()];
}
