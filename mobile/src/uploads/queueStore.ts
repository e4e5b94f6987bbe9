import type { Interview, TranscriptRequest } from '@spotlit/common/api';

import type { LocalFile } from '@/devices/interfaces/files';
import { createUserStore } from '@/stores/createUserStore';

export interface LocalTake {
  takeId: string;
  video: LocalFile;
  thumbnail: LocalFile | null;
  durationSeconds: number;
  typedText: string;
  /** Null until the take is submitted with typedText, or the recognizer has run. */
  transcript: Omit<TranscriptRequest, 'takeId'> | null;
  recognitionAttemptCount: number;
  receivedBytes: number;
}

export interface LocalAnswer {
  /** `draft` until the candidate submits a take, and `uploaded` once the server holds all of it. */
  stage: 'draft' | 'queued' | 'uploaded';
  take: LocalTake | null;
  /** Recordings started. Each one that did not produce a take was interrupted. */
  attemptCount: number;
  takeCount: number;
  /** Why the last recording gave no answer. */
  problem: 'interrupted' | 'refused' | null;
}

export interface LocalInterview {
  /** The server's last known state, so that the interview can go on offline after a restart. */
  interview: Interview;
  /** By answer id. */
  answers: Record<string, LocalAnswer>;
  isFinishRequested: boolean;
  isRetryRequested: boolean;
  hasRecognitionFailed: boolean;
  /** Consecutive failures that spend a retry. */
  failureCount: number;
  /** Incremented whenever there is new work for the queue. */
  revision: number;
}

export interface AnswerKey {
  interviewId: string;
  answerId: string;
}

export const EMPTY_ANSWER: LocalAnswer = {
  stage: 'draft',
  take: null,
  attemptCount: 0,
  takeCount: 0,
  problem: null,
};

export const useQueueStore = createUserStore<{ interviews: Record<string, LocalInterview> }>(
  'answerQueue',
  { interviews: {} },
);

export function getLocalInterview(interviewId: string): LocalInterview | undefined {
  return useQueueStore.getState().interviews[interviewId];
}

export function getLocalAnswer({ interviewId, answerId }: AnswerKey): LocalAnswer {
  return getLocalInterview(interviewId)?.answers[answerId] ?? EMPTY_ANSWER;
}

function setLocalInterview(interviewId: string, local: LocalInterview): void {
  useQueueStore.setState(({ interviews }) => ({
    interviews: { ...interviews, [interviewId]: local },
  }));
}

/** Adds the interview to the queue, unless it is there already. */
export function trackInterview(interview: Interview): void {
  if (getLocalInterview(interview.id)) return;
  setLocalInterview(interview.id, {
    interview,
    answers: {},
    isFinishRequested: false,
    isRetryRequested: false,
    hasRecognitionFailed: false,
    failureCount: 0,
    revision: 0,
  });
}

export function removeLocalInterview(interviewId: string): void {
  const { [interviewId]: _removed, ...interviews } = useQueueStore.getState().interviews;
  useQueueStore.setState({ interviews });
}

/** Does nothing once the interview is deleted or its user has signed out, and so is safe after an await. */
export function updateLocalInterview(interviewId: string, changes: Partial<LocalInterview>): void {
  const local = getLocalInterview(interviewId);
  if (local) setLocalInterview(interviewId, { ...local, ...changes });
}

export function updateLocalAnswer(key: AnswerKey, changes: Partial<LocalAnswer>): void {
  const answers = {
    ...getLocalInterview(key.interviewId)?.answers,
    [key.answerId]: { ...getLocalAnswer(key), ...changes },
  };
  updateLocalInterview(key.interviewId, { answers });
}

export function updateTake(key: AnswerKey, takeId: string, changes: Partial<LocalTake>): void {
  const { take } = getLocalAnswer(key);
  if (take?.takeId === takeId) updateLocalAnswer(key, { take: { ...take, ...changes } });
}

/** Applies changes and makes the queue process the interview. */
export function scheduleWork(interviewId: string, changes: Partial<LocalInterview> = {}): void {
  const revision = (getLocalInterview(interviewId)?.revision ?? 0) + 1;
  updateLocalInterview(interviewId, { ...changes, revision });
}
