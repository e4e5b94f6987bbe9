export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Shanghai has no daylight saving time.
const SHANGHAI_OFFSET_MS = 8 * HOUR_MS;

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Daily limits and awards reset at midnight in Asia/Shanghai. */
export function getStartOfShanghaiDay(date: Date): Date {
  const dayIndex = Math.floor((date.getTime() + SHANGHAI_OFFSET_MS) / DAY_MS);
  return new Date(dayIndex * DAY_MS - SHANGHAI_OFFSET_MS);
}
