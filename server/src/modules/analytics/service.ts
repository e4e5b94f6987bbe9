import { and, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Competency } from '../../domain/competency.ts';
import { funnelColumns } from '../applications/funnel.ts';
import { applications } from '../applications/tables.ts';
import { getPosition } from '../catalog/service.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { openings } from '../openings/tables.ts';
import { reports } from '../reports/tables.ts';
import { buildHistogram, computeAverageScore, sumCounts, type ScoreCount } from './histogram.ts';
import type { Analytics, AnalyticsScope } from './schemas.ts';

const hasCompleteScore = and(isNotNull(applications.score), eq(applications.isScorePartial, false));

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

async function countApplications(
  { db }: Dependencies,
  isInScope: SQL,
): Promise<Pick<Analytics, 'funnel' | 'partialCount' | 'typedCount' | 'flaggedCount'>> {
  const rows = await db
    .select({
      funnel: funnelColumns,
      partialCount: countWhere(eq(applications.isScorePartial, true)),
      typedCount: countWhere(and(hasCompleteScore, sql`${reports.typedCount} > 0`)),
      flaggedCount: countWhere(and(hasCompleteScore, sql`${reports.flaggedCount} > 0`)),
    })
    .from(applications)
    .leftJoin(reports, eq(reports.id, applications.reportId))
    .where(isInScope);
  return getOnlyRow(rows);
}

function countScores({ db }: Dependencies, isInScope: SQL): Promise<ScoreCount[]> {
  return db
    .select({ score: sql<number>`${applications.score}`, count: count() })
    .from(applications)
    .where(and(isInScope, hasCompleteScore))
    .groupBy(applications.score);
}

function computeCompetencyAverages(
  { db }: Dependencies,
  isInScope: SQL,
): Promise<Analytics['competencyAverages']> {
  const competency = sql<Competency>`entry.competency`;
  const score = sql<number>`round(avg(entry.score))::int`;
  return db
    .select({ competency, score, reportCount: count() })
    .from(applications)
    .innerJoin(reports, eq(reports.id, applications.reportId))
    .crossJoin(
      sql`jsonb_to_recordset(${reports.competencyScores}) as entry(competency text, score int)`,
    )
    .where(and(isInScope, hasCompleteScore))
    .groupBy(competency)
    .orderBy(desc(score), competency);
}

export async function getAnalytics(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
  scope: AnalyticsScope,
): Promise<Analytics> {
  const opening = await getCompanyOpening(dependencies, companyId, openingId);
  const positionOpenings = await dependencies.db
    .select({ id: openings.id })
    .from(openings)
    .where(and(eq(openings.companyId, companyId), eq(openings.positionId, opening.positionId)));
  const openingIds = scope === 'position' ? positionOpenings.map(({ id }) => id) : [openingId];
  const isInScope = inArray(applications.openingId, openingIds);

  const [position, counts, scoreCounts, competencyAverages] = await Promise.all([
    getPosition(dependencies, opening.positionId),
    countApplications(dependencies, isInScope),
    countScores(dependencies, isInScope),
    computeCompetencyAverages(dependencies, isInScope),
  ]);
  return {
    ...counts,
    opening,
    position,
    positionOpeningCount: positionOpenings.length,
    completeCount: sumCounts(scoreCounts),
    averageScore: computeAverageScore(scoreCounts),
    histogram: buildHistogram(scoreCounts),
    competencyAverages,
  };
}
