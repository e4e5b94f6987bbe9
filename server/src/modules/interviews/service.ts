import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { openings } from '../openings/tables.ts';
import { reports, scoreSummaryColumns } from '../reports/tables.ts';
import type { Answer, Interview, InterviewSummary } from './schemas.ts';
import { assertNotDeleted, listAnswers } from './state.ts';
import { interviews, type AnswerRow } from './tables.ts';

export function convertToAnswer(row: AnswerRow): Answer {
  return {
    ...row,
    isCustom: row.questionId === null,
    hasVideo: row.durationSec !== null,
    hasThumbnail: row.thumbnailAssetId !== null,
    hasTranscript: row.transcriptSource !== null,
    isAssessed: row.assessedAt !== null,
  };
}

const isOwnInterview = eq(interviews.candidateId, sql.placeholder('candidateId'));
// A literal, because a prepared query cannot match a parameter to a partial index.
const isDone = sql`${interviews.status} = 'done'`;

const summaryColumns = {
  id: interviews.id,
  status: interviews.status,
  failureReason: interviews.failureReason,
  language: interviews.language,
  questionCount: interviews.questionCount,
  startedAt: interviews.startedAt,
  finishedAt: interviews.finishedAt,
  expiresAt: interviews.expiresAt,
  deletedAt: interviews.deletedAt,
  position: { id: positions.id, title: positions.title },
  opening: { id: openings.id, title: openings.title },
  company: companySummaryColumns,
  reportId: reports.id,
  score: scoreSummaryColumns,
};

function selectSummaries(db: Database) {
  return db
    .select(summaryColumns)
    .from(interviews)
    .innerJoin(positions, eq(positions.id, interviews.positionId))
    .leftJoin(openings, eq(openings.id, interviews.openingId))
    .leftJoin(companies, eq(companies.id, openings.companyId))
    .leftJoin(reports, eq(reports.interviewId, interviews.id));
}

const getSummaryQuery = prepareOnce((db) =>
  selectSummaries(db)
    .where(and(eq(interviews.id, sql.placeholder('interviewId')), isOwnInterview))
    .prepare('get_interview'),
);

export async function getInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<Interview> {
  const rows = await getSummaryQuery(dependencies.db).execute({ candidateId, interviewId });
  const summary = getRowOrNotFound(rows, 'interview');
  assertNotDeleted(summary);
  const answerRows = await listAnswers(dependencies, interviewId);
  return {
    ...summary,
    answers: answerRows.map(convertToAnswer),
    hasServerTranscription: dependencies.transcriber !== undefined,
  };
}

function preparePageQuery(db: Database, name: string, condition?: SQL) {
  const page = prepareNewestFirstClauses(interviews.startedAt, interviews.id);
  return selectSummaries(db)
    .where(and(isOwnInterview, isNull(interviews.deletedAt), condition, page.condition))
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare(name);
}

const getPageQueries = prepareOnce((db) => ({
  all: preparePageQuery(db, 'list_interviews'),
  done: preparePageQuery(db, 'list_done_interviews', isDone),
  not_done: preparePageQuery(db, 'list_not_done_interviews', not(isDone)),
}));

export async function listInterviews(
  { db }: Dependencies,
  candidateId: string,
  { filter, ...query }: PageQuery & { filter?: 'done' | 'not_done' },
): Promise<Page<InterviewSummary>> {
  const pageQuery = getPageQueries(db)[filter ?? 'all'];
  const rows = await pageQuery.execute({ candidateId, ...getPageParams(query) });
  return buildPage(rows, query.limit, ({ startedAt, id }) => [startedAt, id]);
}
