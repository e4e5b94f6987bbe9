import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getCity } from '../../domain/city.ts';
import { signPath } from '../../http/signed-path.ts';
import { users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { buildNotBlockedCondition } from './blocks.ts';
import type { PoolCard } from './schemas.ts';
import { downloads, poolCards } from './tables.ts';

export interface CompanyMember {
  id: string;
  companyId: string;
}

export function getInitial(displayName: string | null): string {
  return displayName?.match(/\p{L}/u)?.[0].toUpperCase() ?? '?';
}

/** Finds the card that matches `condition`, unless its candidate has blocked `companyId`. */
export async function findVisibleCard(
  { db }: Dependencies,
  companyId: string,
  condition: SQL,
): Promise<typeof poolCards.$inferSelect | undefined> {
  const [card] = await db
    .select()
    .from(poolCards)
    .where(and(condition, buildNotBlockedCondition(poolCards.candidateId, companyId)));
  return card;
}

/** Keeps the order of `cardIds`, and skips a card that has been removed. Checks no block. */
export async function loadCards(
  dependencies: Dependencies,
  viewer: CompanyMember,
  cardIds: string[],
): Promise<PoolCard[]> {
  const rows = await dependencies.db
    .select({
      id: poolCards.id,
      displayName: users.displayName,
      position: { id: positions.id, title: positions.title },
      cityCode: poolCards.cityCode,
      experienceYears: poolCards.experienceYears,
      headline: poolCards.headline,
      skills: poolCards.skills,
      score: poolCards.score,
      thumbnailAssetId: poolCards.thumbnailAssetId,
      interviewedAt: poolCards.interviewedAt,
      downloadId: downloads.id,
    })
    .from(poolCards)
    .innerJoin(users, eq(users.id, poolCards.candidateId))
    .innerJoin(positions, eq(positions.id, poolCards.positionId))
    .leftJoin(
      downloads,
      and(
        eq(downloads.candidateId, poolCards.candidateId),
        eq(downloads.companyId, viewer.companyId),
      ),
    )
    .where(inArray(poolCards.id, cardIds));
  return rows
    .sort((left, right) => cardIds.indexOf(left.id) - cardIds.indexOf(right.id))
    .map(({ displayName, cityCode, thumbnailAssetId, ...card }) => ({
      ...card,
      initial: getInitial(displayName),
      city: getCity(cityCode),
      thumbnailUrl:
        thumbnailAssetId && signPath(dependencies, `/pool/cards/${card.id}/thumbnail`, viewer.id),
    }));
}
