import { and, eq, isNotNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getPosition, type PositionRow } from '../catalog/service.ts';
import { answers } from '../interviews/tables.ts';
import { getCompleteScore } from '../reports/aggregation.ts';
import { ScoreSummary } from '../reports/schemas.ts';
import { reports } from '../reports/tables.ts';
import { extractDocumentTerms } from './keywords.ts';
import {
  getExperienceBand,
  listFilterTerms,
  listTermIds,
  PARTIAL_SCORE_RANK,
} from './search-keys.ts';
import { poolCards, poolProfiles, type PoolProfileRow } from './tables.ts';

/** Creates the row if it is missing, so that there is always one to lock. */
export async function lockProfile(
  { db }: Dependencies,
  candidateId: string,
): Promise<PoolProfileRow> {
  const rows = await db
    .insert(poolProfiles)
    .values({ candidateId })
    .onConflictDoUpdate({
      target: poolProfiles.candidateId,
      set: { optedIn: poolProfiles.optedIn },
    })
    .returning();
  return getOnlyRow(rows);
}

/** The first answer with a thumbnail. An answer to a company's custom question is never used. */
export async function findCoverAnswer(
  { db }: Dependencies,
  interviewId: string,
): Promise<{ id: string; thumbnailAssetId: string | null } | undefined> {
  const [answer] = await db
    .select({ id: answers.id, thumbnailAssetId: answers.thumbnailAssetId })
    .from(answers)
    .where(
      and(
        eq(answers.interviewId, interviewId),
        isNotNull(answers.questionId),
        isNotNull(answers.thumbnailAssetId),
      ),
    )
    .orderBy(answers.index)
    .limit(1);
  return answer;
}

export function listPositionTerms({ id, title, aliases }: PositionRow): string[] {
  return [
    ...listFilterTerms({ positionId: id }),
    ...[title.en, title.zh, ...aliases].flatMap(extractDocumentTerms),
  ];
}

/** The only writer of `poolCards`. The caller holds the lock on `profile`. */
export async function publishCard(
  transaction: Dependencies,
  profile: PoolProfileRow,
): Promise<void> {
  const { db } = transaction;
  const { candidateId, pinnedReportId, cityCode, experienceYears, headline, skills } = profile;
  if (!profile.optedIn || pinnedReportId === null || cityCode === null) {
    await db.delete(poolCards).where(eq(poolCards.candidateId, candidateId));
    return;
  }

  const report = getOnlyRow(await db.select().from(reports).where(eq(reports.id, pinnedReportId)));
  const coverAnswer = await findCoverAnswer(transaction, report.interviewId);
  const rank = getCompleteScore(report) ?? PARTIAL_SCORE_RANK;
  const termIds = listTermIds([
    ...listPositionTerms(await getPosition(transaction, report.positionId)),
    ...listFilterTerms({ cityCode, experience: getExperienceBand(experienceYears) }),
    ...[headline, ...skills].flatMap(extractDocumentTerms),
  ]);
  const card = {
    reportId: report.id,
    positionId: report.positionId,
    cityCode,
    experienceYears,
    headline,
    skills,
    score: ScoreSummary.parse(report),
    rank,
    searchKeys: termIds.map((termId) => termId + rank),
    thumbnailAssetId: coverAnswer?.thumbnailAssetId ?? null,
    interviewedAt: report.createdAt,
  };
  await db
    .insert(poolCards)
    .values({ ...card, candidateId })
    .onConflictDoUpdate({ target: poolCards.candidateId, set: card });
}

export async function updateProfile(
  transaction: Dependencies,
  candidateId: string,
  changes: Partial<PoolProfileRow>,
): Promise<void> {
  const rows = await transaction.db
    .update(poolProfiles)
    .set({ ...changes, updatedAt: transaction.clock.now() })
    .where(eq(poolProfiles.candidateId, candidateId))
    .returning();
  await publishCard(transaction, getOnlyRow(rows));
  publishChange(transaction, { userId: candidateId }, 'pool');
}
