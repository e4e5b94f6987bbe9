import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound, HttpError } from '../../http/errors.ts';
import { defineJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { FailureReason, InterviewStatus } from './schemas.ts';
import { answers, interviews, type AnswerRow, type InterviewRow } from './tables.ts';

export const ASSESS_ANSWER = defineJob<{ answerId: string }>('assess_answer');

export interface InterviewState {
  status: InterviewStatus;
  failureReason: FailureReason | null;
}

export function getExpiryTime(lastActivityAt: Date): Date {
  return addMilliseconds(lastActivityAt, DAY_MS);
}

export function isReadyToAssess(answer: AnswerRow): boolean {
  return answer.durationSec !== null && answer.transcriptSource !== null;
}

/** The state that follows from the answers. A failure of an answer counts only after Finish. */
export function deriveState(isFinished: boolean, answerRows: AnswerRow[]): InterviewState {
  if (!isFinished) {
    const hasTake = answerRows.some(({ takeId }) => takeId !== null);
    return { status: hasTake ? 'in_progress' : 'created', failureReason: null };
  }
  if (answerRows.some(({ takeId }) => takeId === null)) {
    return { status: 'failed', failureReason: 'invalid_video' };
  }
  if (answerRows.some(({ hasScoringFailed }) => hasScoringFailed)) {
    return { status: 'failed', failureReason: 'scoring' };
  }
  if (!answerRows.every(isReadyToAssess)) return { status: 'uploading', failureReason: null };
  const isAssessed = answerRows.every(({ assessedAt }) => assessedAt !== null);
  return { status: isAssessed ? 'done' : 'scoring', failureReason: null };
}

export function assertNotDeleted(interview: Pick<InterviewRow, 'id' | 'deletedAt'>): void {
  if (interview.deletedAt === null) return;
  throw new HttpError(410, 'interview_deleted', `interview ${interview.id} was deleted`);
}

/** Every change to an interview or to its answers holds this row lock. */
export async function lockInterview(
  { db }: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<InterviewRow> {
  const rows = await db
    .select()
    .from(interviews)
    .where(and(eq(interviews.id, interviewId), eq(interviews.candidateId, candidateId)))
    .for('no key update');
  return getRowOrNotFound(rows, 'interview');
}

const getAnswerLockQuery = prepareOnce((db) =>
  db
    .select({ interview: interviews, answer: answers })
    .from(interviews)
    .innerJoin(answers, eq(answers.interviewId, interviews.id))
    .where(eq(answers.id, sql.placeholder('answerId')))
    .for('no key update')
    .prepare('lock_answer'),
);

/** Locks the interview, then the answer. Checks no access. */
export async function lockAnswer(
  { db }: Dependencies,
  answerId: string,
): Promise<{ interview: InterviewRow; answer: AnswerRow }> {
  return getRowOrNotFound(await getAnswerLockQuery(db).execute({ answerId }), 'answer');
}

const getAnswersQuery = prepareOnce((db) =>
  db
    .select()
    .from(answers)
    .where(eq(answers.interviewId, sql.placeholder('interviewId')))
    .orderBy(answers.index)
    .prepare('list_answers'),
);

export function listAnswers({ db }: Dependencies, interviewId: string): Promise<AnswerRow[]> {
  return getAnswersQuery(db).execute({ interviewId });
}

export async function updateInterview(
  dependencies: Dependencies,
  interview: InterviewRow,
  changes: Partial<InterviewRow>,
): Promise<InterviewRow> {
  await dependencies.db.update(interviews).set(changes).where(eq(interviews.id, interview.id));
  publishChange(dependencies, { userId: interview.candidateId }, 'interviews', interview.id);
  return { ...interview, ...changes };
}

export async function expireInterviews(dependencies: Dependencies): Promise<void> {
  const expiredInterviews = await dependencies.db
    .update(interviews)
    .set({ status: 'failed', failureReason: 'expired' })
    .where(
      and(
        inArray(interviews.status, ['created', 'in_progress', 'uploading']),
        lte(interviews.expiresAt, dependencies.clock.now()),
        isNull(interviews.deletedAt),
      ),
    )
    .returning({ id: interviews.id, candidateId: interviews.candidateId });
  for (const { id, candidateId } of expiredInterviews) {
    publishChange(dependencies, { userId: candidateId }, 'interviews', id);
  }
}
