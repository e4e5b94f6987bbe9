import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { companies, companySummaryColumns } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import { openings } from '../openings/tables.ts';
import { reports } from '../reports/tables.ts';
import type { Answer, Interview, InterviewSummary } from './schemas.ts';
import { assertNotDeleted, listAnswers } from './state.ts';
import { interviews, type AnswerRow, type InterviewRow } from './tables.ts';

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

async function selectSummaries(
  { db }: Dependencies,
  condition: SQL | undefined,
  order: SQL[],
  limit: number,
): Promise<(InterviewSummary & InterviewRow)[]> {
  const rows = await db
    .select({
      interview: interviews,
      position: { id: positions.id, title: positions.title },
      opening: { id: openings.id, title: openings.title },
      company: companySummaryColumns,
      report: reports,
    })
    .from(interviews)
    .innerJoin(positions, eq(positions.id, interviews.positionId))
    .leftJoin(openings, eq(openings.id, interviews.openingId))
    .leftJoin(companies, eq(companies.id, openings.companyId))
    .leftJoin(reports, eq(reports.interviewId, interviews.id))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ interview, position, opening, company, report }) => ({
    ...interview,
    position,
    opening,
    company: opening && (company as InterviewSummary['company']),
    reportId: report?.id ?? null,
    score: report,
  }));
}

export async function getInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<Interview> {
  const condition = and(eq(interviews.id, interviewId), eq(interviews.candidateId, candidateId));
  const summaries = await selectSummaries(dependencies, condition, [], 1);
  const summary = getRowOrNotFound(summaries, 'interview');
  assertNotDeleted(summary);
  const answerRows = await listAnswers(dependencies, interviewId);
  return {
    ...summary,
    answers: answerRows.map(convertToAnswer),
    hasServerTranscription: dependencies.transcriber !== undefined,
  };
}

export async function listInterviews(
  dependencies: Dependencies,
  candidateId: string,
  { cursor, limit, filter }: PageQuery & { filter?: 'done' | 'not_done' },
): Promise<Page<InterviewSummary>> {
  const page = buildNewestFirstClauses(interviews.startedAt, interviews.id, cursor);
  const condition = and(
    eq(interviews.candidateId, candidateId),
    isNull(interviews.deletedAt),
    filter && (filter === 'done' ? eq : ne)(interviews.status, 'done'),
    page.condition,
  );
  const summaries = await selectSummaries(dependencies, condition, page.order, limit + 1);
  return buildPage(summaries, limit, ({ startedAt, id }) => [startedAt, id]);
}
