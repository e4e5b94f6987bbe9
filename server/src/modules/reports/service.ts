import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { signPath } from '../../http/signed-path.ts';
import { measureDelivery } from '../../scoring/delivery.ts';
import type { Principal } from '../accounts/principal.ts';
import type { AnswerRow, InterviewRow } from '../interviews/tables.ts';
import { getReportAudience, getReportRecord, type ReportRecord } from './access.ts';
import { aggregateScores } from './aggregation.ts';
import { loadAnswers } from './answers.ts';
import { reports, type ReportRow } from './tables.ts';
import type { AnswerContent, Report, ReportAudience } from './view-schemas.ts';

export async function createReport(
  { db, clock, scorer }: Dependencies,
  { id: interviewId, candidateId, positionId }: InterviewRow,
  answerRows: AnswerRow[],
): Promise<ReportRow> {
  const report = {
    ...aggregateScores(answerRows),
    interviewId,
    candidateId,
    positionId,
    scorerName: scorer.name,
    scorerVersion: scorer.version,
    createdAt: clock.now(),
  };
  return getOnlyRow(await db.insert(reports).values(report).returning());
}

/** A custom question belongs to its company: other companies see only competency and score. */
function isContentVisible(answer: AnswerRow, audience: ReportAudience): boolean {
  return audience !== 'external' || answer.questionId !== null;
}

/** Checks no access. Without `viewerId` the report holds no media URL, as a snapshot needs. */
export async function buildReport(
  dependencies: Dependencies,
  { report, language, candidate, position, opening }: ReportRecord,
  audience: ReportAudience,
  viewerId?: string,
): Promise<Report> {
  function signMediaPath(answer: AnswerRow, name: 'video' | 'thumbnail'): string | null {
    const path = `/reports/${report.id}/answers/${answer.id}/${name}`;
    return viewerId === undefined ? null : signPath(dependencies, path, viewerId);
  }

  function buildContent(answer: AnswerRow): AnswerContent {
    const { question, transcript, retakeUsed, interruptionCount, assessment } = answer;
    const durationSec = answer.durationSec ?? 0;
    const hasDelivery =
      audience === 'candidate' && assessment !== null && answer.transcriptSource !== 'typed';
    return {
      question,
      transcript,
      durationSec,
      retakeUsed,
      interruptionCount,
      assessment,
      delivery: hasDelivery ? measureDelivery(transcript, language, durationSec) : null,
      videoUrl: signMediaPath(answer, 'video'),
      thumbnailUrl: answer.thumbnailAssetId && signMediaPath(answer, 'thumbnail'),
    };
  }

  const { overall, answerCount, scoredCount, typedCount, flaggedCount } = report;
  const answerRows = await loadAnswers(dependencies, report.interviewId);
  return {
    id: report.id,
    interviewId: report.interviewId,
    audience,
    language,
    candidate,
    position,
    opening: audience === 'external' ? null : opening,
    score: { overall, answerCount, scoredCount, typedCount, flaggedCount },
    competencyScores: report.competencyScores,
    answers: answerRows.map((answer) => ({
      id: answer.id,
      index: answer.index,
      competency: answer.competency,
      isCustom: answer.questionId === null,
      score: answer.score,
      flag: answer.flag,
      transcriptSource: answer.transcriptSource ?? 'none',
      content: isContentVisible(answer, audience) ? buildContent(answer) : null,
    })),
    scorerName: report.scorerName,
    scorerVersion: report.scorerVersion,
    createdAt: report.createdAt,
  };
}

export async function getReport(
  dependencies: Dependencies,
  viewer: Principal,
  reportId: string,
): Promise<Report> {
  const record = await getReportRecord(dependencies, reportId);
  const audience = await getReportAudience(dependencies, viewer, record);
  return buildReport(dependencies, record, audience, viewer.id);
}

export async function getVisibleAnswer(
  dependencies: Dependencies,
  viewer: Principal,
  { reportId, answerId }: { reportId: string; answerId: string },
): Promise<AnswerRow> {
  const record = await getReportRecord(dependencies, reportId);
  const audience = await getReportAudience(dependencies, viewer, record);
  const answerRows = await loadAnswers(dependencies, record.report.interviewId);
  const answer = answerRows.find(({ id }) => id === answerId);
  if (!answer || !isContentVisible(answer, audience)) throw new NotFoundError('answer');
  return answer;
}
