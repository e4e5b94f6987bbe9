import { expect, test } from 'vitest';

import type { Lesson } from '../src/api/generated';
import { findNextLesson, getStartPosition } from '../src/courses/progress';

const createLessons = (...completions: boolean[]) =>
  completions.map((isCompleted, index) => ({ id: `lesson-${index}`, isCompleted }) as Lesson);

test('returns to a skipped lesson after the last one', () => {
  expect(findNextLesson(createLessons(true, false, false), 2)?.id).toBe('lesson-1');
});

test('has no next lesson when only the last one is unfinished', () => {
  expect(findNextLesson(createLessons(true, false), 1)).toBeUndefined();
});

test('restarts a lesson that was completed at its end', () => {
  expect(getStartPosition({ position: 1, isCompleted: true } as Lesson)).toBe(0);
});

test('resumes a completed lesson that was left midway', () => {
  expect(getStartPosition({ position: 0.5, isCompleted: true } as Lesson)).toBe(0.5);
});
