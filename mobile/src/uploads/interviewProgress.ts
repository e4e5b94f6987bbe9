import type {
  Answer,
  FailureReason,
  Interview,
  InterviewStatus,
  InterviewSummary,
} from '@spotlit/common/api';

import type { AnswerKey, LocalInterview, LocalTake } from './queueStore';

const MAX_RETRY_COUNT = 3;

export interface QueuedTake {
  key: AnswerKey;
  take: LocalTake;
}

export type AnswerStep = 'missing' | 'queued' | 'uploading' | 'transcribing' | 'scoring' | 'scored';

export function listQueuedTakes({ interview, answers }: LocalInterview): QueuedTake[] {
  return interview.answers.flatMap(({ id: answerId }) => {
    const answer = answers[answerId];
    if (answer?.stage !== 'queued' || !answer.take) return [];
    return [{ key: { interviewId: interview.id, answerId }, take: answer.take }];
  });
}

/** Counts the takes that exist only on this phone, whether submitted or not. */
export function countLocalTakes({ answers }: LocalInterview): number {
  return Object.values(answers).filter(({ take }) => take !== null).length;
}

export function hasSpentRetries(local: LocalInterview): boolean {
  return local.failureCount > MAX_RETRY_COUNT;
}

/** Whether the queue will ask the server to resume the failed interview. */
export function isRetryPending(interview: InterviewSummary, local?: LocalInterview): boolean {
  if (interview.status !== 'failed' || !local) return false;
  const hasExpiredAfterFinish = interview.failureReason === 'expired' && local.isFinishRequested;
  return local.isRetryRequested || hasExpiredAfterFinish;
}

export function getFailureReason(
  interview: InterviewSummary,
  local?: LocalInterview,
): FailureReason | null {
  if (interview.status === 'done') return null;
  if (local?.isFinishRequested && hasSpentRetries(local)) return 'upload';
  return isRetryPending(interview, local) ? null : interview.failureReason;
}

/** The server's status, advanced by what the candidate has done on this phone. */
export function getCombinedStatus(
  interview: InterviewSummary,
  local?: LocalInterview,
): InterviewStatus {
  if (getFailureReason(interview, local)) return 'failed';
  if (!local || ['uploading', 'scoring', 'done'].includes(interview.status))
    return interview.status;
  if (local.isFinishRequested)
    return interview.failureReason === 'scoring' ? 'scoring' : 'uploading';
  const hasStarted = interview.status !== 'created' || countLocalTakes(local) > 0;
  return hasStarted ? 'in_progress' : 'created';
}

export function getAnswerStep(answer: Answer, local?: LocalInterview): AnswerStep {
  const { stage = 'draft', take } = local?.answers[answer.id] ?? {};
  if (answer.isAssessed) return 'scored';
  if (stage === 'uploaded' || answer.hasVideo) {
    return stage === 'uploaded' || answer.hasTranscript ? 'scoring' : 'transcribing';
  }
  if (stage === 'draft' || !take) return 'missing';
  if (take.receivedBytes === 0) return 'queued';
  return take.receivedBytes < take.video.size ? 'uploading' : 'transcribing';
}

/** The questions for which neither the server nor this phone holds a submitted video. */
export function listUnanswered(interview: Interview, local?: LocalInterview): Answer[] {
  return interview.answers.filter((answer) => getAnswerStep(answer, local) === 'missing');
}

/** From 0 to 1, with equal weight for each answer. */
export function getUploadProgress(interview: Interview, local?: LocalInterview): number {
  const fractions = interview.answers.map((answer) => {
    const { stage, take } = local?.answers[answer.id] ?? {};
    if (answer.hasVideo || stage === 'uploaded') return 1;
    return take ? take.receivedBytes / take.video.size : 0;
  });
  return fractions.reduce((sum, fraction) => sum + fraction, 0) / fractions.length;
}
