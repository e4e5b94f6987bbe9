export const MAX_ANSWER_SECONDS = 180;
/** A shorter answer scores 0. */
export const MIN_ANSWER_SECONDS = 5;
export const MAX_TRANSCRIPT_LENGTH = 20_000;
export const PRACTICE_QUESTION_COUNTS = { min: 3, max: 15, default: 5 } as const;
