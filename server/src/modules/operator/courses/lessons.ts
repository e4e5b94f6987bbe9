import { and, eq, ne } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound, NotFoundError } from '../../../http/errors.ts';
import type { CourseDefinition, LessonDefinition } from '../../courses/authoring.ts';
import { lessons } from '../../courses/tables.ts';
import { MAX_LESSON_COUNT, type LessonInput, type LessonParams } from './schemas.ts';
import { changeCourse } from './storage.ts';

export function getLesson(course: CourseDefinition, lessonId: string): LessonDefinition {
  return getRowOrNotFound(
    course.lessons.filter(({ id }) => id === lessonId),
    'lesson',
  );
}

export function updateLesson(
  course: CourseDefinition,
  lessonId: string,
  change: Partial<LessonDefinition>,
): LessonDefinition[] {
  return course.lessons.map((lesson) =>
    lesson.id === lessonId ? { ...lesson, ...change } : lesson,
  );
}

/** A new lesson is an article at the end of the course. */
export async function saveLesson(
  dependencies: Dependencies,
  operatorId: string,
  { courseId, lessonId }: LessonParams,
  input: LessonInput,
): Promise<void> {
  const isInOtherCourse = and(eq(lessons.id, lessonId), ne(lessons.courseId, courseId));
  if ((await dependencies.db.$count(lessons, isInOtherCourse)) > 0)
    throw new NotFoundError('lesson');

  await changeCourse(dependencies, operatorId, courseId, { action: 'lesson_saved' }, (course) => {
    if (course.lessons.some(({ id }) => id === lessonId)) {
      return { lessons: updateLesson(course, lessonId, input) };
    }
    if (course.lessons.length >= MAX_LESSON_COUNT) {
      throw new ConflictError(
        'too_many_lessons',
        `course has maxCount ${MAX_LESSON_COUNT} lessons`,
        { maxCount: MAX_LESSON_COUNT },
      );
    }
    return { lessons: [...course.lessons, { ...input, id: lessonId, kind: 'article', media: [] }] };
  });
}

function omitLesson(course: CourseDefinition, lessonId: string): LessonDefinition[] {
  const omittedLesson = getLesson(course, lessonId);
  return course.lessons.filter((lesson) => lesson !== omittedLesson);
}

export function moveLesson(
  dependencies: Dependencies,
  operatorId: string,
  { courseId, lessonId }: LessonParams,
  index: number,
): Promise<void> {
  return changeCourse(dependencies, operatorId, courseId, { action: 'lesson_moved' }, (course) => ({
    lessons: omitLesson(course, lessonId).toSpliced(index, 0, getLesson(course, lessonId)),
  }));
}

export function deleteLesson(
  dependencies: Dependencies,
  operatorId: string,
  { courseId, lessonId }: LessonParams,
): Promise<void> {
  return changeCourse(
    dependencies,
    operatorId,
    courseId,
    { action: 'lesson_deleted' },
    (course) => ({
      lessons: omitLesson(course, lessonId),
    }),
  );
}
