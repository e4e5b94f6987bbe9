import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { interviews, type AnswerRow } from '../interviews/tables.ts';
import { listReportRecords } from './access.ts';
import { loadAnswers } from './answers.ts';
import { buildReport } from './service.ts';

/** Their answers are read in one query. Larger batches would block the event loop for longer. */
const INTERVIEWS_PER_BATCH = 100;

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

  async function exportInterview(interview: (typeof interviewRows)[number]): Promise<object> {
    const record = recordsByInterviewId.get(interview.id);
    if (record) {
      return { ...interview, report: await buildReport(dependencies, record, 'candidate', userId) };
    }
    const answerRows = await loadAnswers(dependencies, interview.id);
    return { ...interview, answers: listRecordedAnswers(answerRows) };
  }

  const exported: object[] = [];
  for (let offset = 0; offset < interviewRows.length; offset += INTERVIEWS_PER_BATCH) {
    const batch = interviewRows.slice(offset, offset + INTERVIEWS_PER_BATCH);
    exported.push(...(await Promise.all(batch.map(exportInterview))));
  }
  return exported;
}
