import type { InterviewStatus } from './api/generated';
import type { Tone } from './tokens';

export const MAX_ANSWER_SECONDS = 180;
/** A shorter answer scores 0. */
export const MIN_ANSWER_SECONDS = 5;
export const MAX_TRANSCRIPT_LENGTH = 20_000;
export const PRACTICE_QUESTION_COUNTS = { min: 3, max: 15, default: 5 } as const;

export const INTERVIEW_STATUS_TONES: Record<InterviewStatus, Tone> = {
  created: 'neutral',
  in_progress: 'brand',
  uploading: 'info',
  scoring: 'info',
  done: 'success',
  failed: 'danger',
};
