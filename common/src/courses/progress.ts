import type { Course, CourseSummary, Lesson } from '../api/generated';

const END_POSITION = 0.98;

/** Returns the first unfinished lesson from `startIndex` on, and otherwise an earlier one. */
function findUnfinishedLesson(lessons: Lesson[], startIndex: number): Lesson | undefined {
  return [...lessons.slice(startIndex), ...lessons].find((lesson) => !lesson.isCompleted);
}

/** Returns the lesson that the course's main button opens. */
export function findResumeLesson({ lessons, lastLessonId }: Course): Lesson | undefined {
  const lastIndex = lessons.findIndex((lesson) => lesson.id === lastLessonId);
  return findUnfinishedLesson(lessons, Math.max(lastIndex, 0)) ?? lessons[0];
}

/** After the last lesson, this is a lesson that was skipped, if any. */
export function findNextLesson(lessons: Lesson[], index: number): Lesson | undefined {
  return lessons[index + 1] ?? findUnfinishedLesson(lessons.slice(0, index), 0);
}

export function getStartPosition({ position, isCompleted }: Lesson): number {
  return isCompleted && position > END_POSITION ? 0 : position;
}

export function getCourseProgress({ completedLessonCount, lessonCount }: CourseSummary): number {
  return lessonCount === 0 ? 0 : completedLessonCount / lessonCount;
}

export function roundToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

/** Each lesson shows as at least a minute, so the total is never less than that. */
export function getCourseMinutes({ durationSeconds, lessonCount }: CourseSummary): number {
  return Math.max(lessonCount, roundToMinutes(durationSeconds));
}
