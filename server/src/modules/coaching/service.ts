import { and, desc, eq, isNull, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import type { PositionSummary } from '../catalog/schemas.ts';
import type { PositionRow } from '../catalog/service.ts';
import { positions } from '../catalog/tables.ts';
import { interviews } from '../interviews/tables.ts';
import { reports, scoreSummaryColumns } from '../reports/tables.ts';
import type { CoachingFocus, CoachingProgress, ReportCoaching } from './schemas.ts';
import {
  buildCompetencyTrends,
  buildOverallTrend,
  compareAttempts,
  type Attempt,
} from './trends.ts';

/** No coaching query reads more of a candidate's reports or interviews than this. */
const HISTORY_LIMIT = 100;
const RECENT_POSITION_COUNT = 5;

interface PositionAttempt extends Attempt {
  position: Pick<PositionRow, 'id' | 'title' | 'competencies' | 'isRetired'>;
}

const candidateIdParam = sql.placeholder('candidateId');
const reportIdParam = sql.placeholder('reportId');

/** Newest first. */
function selectAttempts(db: Database, condition?: SQL) {
  const { id, title, competencies, isRetired } = positions;
  return db
    .select({
      reportId: reports.id,
      createdAt: reports.createdAt,
      score: scoreSummaryColumns,
      competencyScores: reports.competencyScores,
      position: { id, title, competencies, isRetired },
    })
    .from(reports)
    .innerJoin(positions, eq(positions.id, reports.positionId))
    .where(and(eq(reports.candidateId, candidateIdParam), condition))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(HISTORY_LIMIT);
}

const getAttemptQueries = prepareOnce((db) => ({
  latest: selectAttempts(db).prepare('list_latest_attempts'),
  byId: selectAttempts(db, eq(reports.id, reportIdParam)).prepare('get_attempt'),
  earlier: selectAttempts(
    db,
    sql`(${reports.createdAt}, ${reports.id}) < (${sql.placeholder('createdAt')}, ${reportIdParam})`,
  ).prepare('list_earlier_attempts'),
}));

/** A custom question can score a competency that its position's bank lacks; that one is skipped. */
function findFocus(attempts: PositionAttempt[]): CoachingFocus | null {
  for (const { competency, recentScore } of buildCompetencyTrends(attempts)) {
    const attempt = attempts.find(
      ({ position }) => !position.isRetired && position.competencies.includes(competency),
    );
    if (attempt) return { competency, score: recentScore, position: attempt.position };
  }
  return null;
}

export async function getProgress(
  { db }: Dependencies,
  candidateId: string,
): Promise<CoachingProgress> {
  const attempts = await getAttemptQueries(db).latest.execute({ candidateId });
  return {
    overall: buildOverallTrend(attempts),
    competencies: buildCompetencyTrends(attempts),
    focus: findFocus(attempts),
  };
}

export async function getReportCoaching(
  { db }: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<ReportCoaching> {
  const { byId, earlier } = getAttemptQueries(db);
  const current = getRowOrNotFound(await byId.execute({ candidateId, reportId }), 'report');
  const createdAt = current.createdAt.toISOString();
  const earlierAttempts = await earlier.execute({ candidateId, reportId, createdAt });
  const previous = earlierAttempts.find(
    ({ position, score }) => position.id === current.position.id && score.overall !== null,
  );
  return {
    previousAttempt: previous ? compareAttempts(current, previous) : null,
    focus: findFocus([current]),
  };
}

export function listRecentPositions(
  { db }: Dependencies,
  candidateId: string,
): Promise<PositionSummary[]> {
  const recentInterviews = db
    .select({ positionId: interviews.positionId, startedAt: interviews.startedAt })
    .from(interviews)
    .where(and(eq(interviews.candidateId, candidateId), isNull(interviews.deletedAt)))
    .orderBy(desc(interviews.startedAt), desc(interviews.id))
    .limit(HISTORY_LIMIT)
    .as('recent_interviews');
  const { id, title, industry, aliases, questionCount } = positions;
  return db
    .select({ id, title, industry, aliases, questionCount })
    .from(recentInterviews)
    .innerJoin(positions, eq(positions.id, recentInterviews.positionId))
    .where(eq(positions.isRetired, false))
    .groupBy(positions.id)
    .orderBy(desc(max(recentInterviews.startedAt)))
    .limit(RECENT_POSITION_COUNT);
}
