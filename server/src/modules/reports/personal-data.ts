import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { answers, interviews, type AnswerRow } from '../interviews/tables.ts';
import { listReportRecords } from './access.ts';
import { convertToReport } from './service.ts';

/** Bounds the rows that one query returns, and the time for which they block the event loop. */
const INTERVIEWS_PER_BATCH = 200;

async function getAnswersByInterviewId(
  { db }: Dependencies,
  interviewIds: string[],
): Promise<Map<string, AnswerRow[]>> {
  const rows = await db
    .select()
    .from(answers)
    .where(inArray(answers.interviewId, interviewIds))
    .orderBy(answers.index);
  const answersByInterviewId = new Map(interviewIds.map((id) => [id, [] as AnswerRow[]]));
  for (const row of rows) answersByInterviewId.get(row.interviewId)?.push(row);
  return answersByInterviewId;
}

/** An unfinished interview must not reveal the questions that are still to come. */
function listRecordedAnswers(answerRows: AnswerRow[]): object[] {
  return answerRows
    .filter(({ takeId }) => takeId !== null)
    .map(({ question, transcript }) => ({ question, transcript }));
}

/** Each interview with its report or, if it has none, with the answers so far. */
export async function exportInterviewsData(
  dependencies: Dependencies,
  userId: string,
): Promise<object[]> {
  const interviewRows = await dependencies.db
    .select({ id: interviews.id, status: interviews.status, startedAt: interviews.startedAt })
    .from(interviews)
    .where(and(eq(interviews.candidateId, userId), isNull(interviews.deletedAt)))
    .orderBy(interviews.startedAt);
  const records = await listReportRecords(dependencies, userId);
  const recordsByInterviewId = new Map(
    records.map((record) => [record.report.interviewId, record]),
  );

  const exported: object[] = [];
  for (let offset = 0; offset < interviewRows.length; offset += INTERVIEWS_PER_BATCH) {
    const batch = interviewRows.slice(offset, offset + INTERVIEWS_PER_BATCH);
    const interviewIds = batch.map(({ id }) => id);
    const answersByInterviewId = await getAnswersByInterviewId(dependencies, interviewIds);
    for (const interview of batch) {
      const record = recordsByInterviewId.get(interview.id);
      const answerRows = answersByInterviewId.get(interview.id) ?? [];
      const content = record
        ? { report: convertToReport(dependencies, record, answerRows, 'candidate', userId) }
        : { answers: listRecordedAnswers(answerRows) };
      exported.push({ ...interview, ...content });
    }
  }
  return exported;
}
