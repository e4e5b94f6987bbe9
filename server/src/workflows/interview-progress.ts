import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { ConflictError, NotFoundError } from '../http/errors.ts';
import { enqueueJob } from '../jobs/job.ts';
import type { Answer } from '../modules/interviews/schemas.ts';
import { convertToAnswer } from '../modules/interviews/service.ts';
import {
  ASSESS_ANSWER,
  assertNotDeleted,
  deriveState,
  getExpiryTime,
  isReadyToAssess,
  listAnswers,
  lockAnswer,
  lockInterview,
  updateInterview,
} from '../modules/interviews/state.ts';
import { answers, type AnswerRow, type InterviewRow } from '../modules/interviews/tables.ts';
import type { AnswerUpdate } from '../modules/interviews/uploads.ts';
import { completeInterview } from './complete-interview.ts';

/**
 * Brings the status in line with the answers, and creates the report when all are assessed.
 * A failed interview stays failed until Retry, unless it has everything that a report needs.
 */
export async function advanceInterview(
  transaction: Dependencies,
  interview: InterviewRow,
  changes: Partial<InterviewRow> = {},
): Promise<void> {
  const { status, finishedAt } = { ...interview, ...changes };
  if (status === 'done') return;
  const answerRows = await listAnswers(transaction, interview.id);
  const state = deriveState(finishedAt !== null, answerRows);
  if (status === 'failed' && state.status !== 'done') return;

  const expiresAt = getExpiryTime(transaction.clock.now());
  await updateInterview(transaction, interview, { ...changes, ...state, expiresAt });
  if (state.status === 'done') await completeInterview(transaction, interview, answerRows);
}

function assertNotExpired(interview: InterviewRow): void {
  if (interview.failureReason !== 'expired') return;
  throw new ConflictError('interview_expired', `interview ${interview.id} expired; retry it first`);
}

/** Applies one upload step to an answer, under the interview's lock. */
export async function changeAnswer(
  dependencies: Dependencies,
  candidateId: string,
  answerId: string,
  applyChange: (transaction: Dependencies, answer: AnswerRow) => Promise<AnswerUpdate>,
): Promise<Answer> {
  const { answer, refusal } = await runInTransaction(dependencies, async (transaction) => {
    const { interview, answer: previous } = await lockAnswer(transaction, answerId);
    if (interview.candidateId !== candidateId) throw new NotFoundError('answer');
    assertNotDeleted(interview);
    assertNotExpired(interview);
    const update = await applyChange(transaction, previous);
    const affectsStatus =
      update.answer.takeId !== previous.takeId ||
      isReadyToAssess(update.answer) !== isReadyToAssess(previous);
    if (affectsStatus) await advanceInterview(transaction, interview);
    return update;
  });
  if (refusal) throw refusal;
  return convertToAnswer(answer);
}

function changeInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
  applyChange: (transaction: Dependencies, interview: InterviewRow) => Promise<void>,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const interview = await lockInterview(transaction, candidateId, interviewId);
    assertNotDeleted(interview);
    await applyChange(transaction, interview);
  });
}

export function finishInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<void> {
  return changeInterview(dependencies, candidateId, interviewId, async (transaction, interview) => {
    assertNotExpired(interview);
    if (interview.finishedAt !== null) return;
    const answerRows = await listAnswers(transaction, interviewId);
    const indexes = answerRows.filter(({ takeId }) => takeId === null).map(({ index }) => index);
    if (indexes.length > 0) {
      const message = `answers at indexes ${indexes.join(', ')} have no take`;
      throw new ConflictError('answers_missing', message, { indexes });
    }
    await advanceInterview(transaction, interview, { finishedAt: transaction.clock.now() });
  });
}

export function failInterviewUpload(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<void> {
  return changeInterview(dependencies, candidateId, interviewId, async (transaction, interview) => {
    if (interview.status !== 'uploading') return;
    await updateInterview(transaction, interview, { status: 'failed', failureReason: 'upload' });
  });
}

export function retryInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<void> {
  return changeInterview(dependencies, candidateId, interviewId, async (transaction, interview) => {
    if (interview.status !== 'failed') return;
    const failedAnswers = await transaction.db
      .update(answers)
      .set({ hasScoringFailed: false })
      .where(and(eq(answers.interviewId, interviewId), eq(answers.hasScoringFailed, true)))
      .returning({ answerId: answers.id });
    for (const payload of failedAnswers) await enqueueJob(transaction, ASSESS_ANSWER, payload);

    const answerRows = await listAnswers(transaction, interviewId);
    const needsRecording = answerRows.some(({ takeId }) => takeId === null);
    const finishedAt = needsRecording ? null : interview.finishedAt;
    await advanceInterview(transaction, interview, { status: 'in_progress', finishedAt });
  });
}
