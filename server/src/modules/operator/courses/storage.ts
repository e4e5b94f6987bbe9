import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { saveCourse, type CourseDefinition } from '../../courses/authoring.ts';
import { courses, lessonMedia, lessons } from '../../courses/tables.ts';
import { deleteStoredFiles } from '../../files/service.ts';
import { storedFiles } from '../../files/tables.ts';
import { recordAuditEntry, type NewAuditEntry } from '../audit/service.ts';

/** Locks the course until the enclosing transaction ends. */
export async function findCourseDefinition(
  { db }: Dependencies,
  courseId: string,
): Promise<CourseDefinition | undefined> {
  const { id, category, competency, title, summary, cover, points, isPublished, editedAt } =
    courses;
  const [course] = await db
    .select({ id, category, competency, title, summary, cover, points, isPublished, editedAt })
    .from(courses)
    .where(eq(courses.id, courseId))
    .for('no key update');
  if (!course) return undefined;

  const isInCourse = eq(lessons.courseId, courseId);
  const lessonRows = await db.select().from(lessons).where(isInCourse).orderBy(lessons.index);
  const mediaRows = await db
    .select(getTableColumns(lessonMedia))
    .from(lessonMedia)
    .innerJoin(lessons, eq(lessons.id, lessonMedia.lessonId))
    .where(isInCourse)
    .orderBy(lessonMedia.language);
  return {
    ...course,
    lessons: lessonRows.map((lesson) => ({
      ...lesson,
      media: mediaRows.filter(({ lessonId }) => lessonId === lesson.id),
    })),
  };
}

export async function getCourseDefinition(
  dependencies: Dependencies,
  courseId: string,
): Promise<CourseDefinition> {
  const course = await findCourseDefinition(dependencies, courseId);
  if (!course) throw new NotFoundError('course');
  return course;
}

function listFileIds(course: CourseDefinition | undefined): string[] {
  const media = course?.lessons.flatMap((lesson) => lesson.media) ?? [];
  return media.flatMap(({ fileId }) => fileId ?? []);
}

/** Saves `course` as edited, and removes the uploads that only `previous` used. */
export async function storeCourse(
  transaction: Dependencies,
  course: CourseDefinition,
  previous: CourseDefinition | undefined,
): Promise<void> {
  const { db, clock } = transaction;
  if (course.isPublished && course.lessons.length === 0) {
    throw new ConflictError('course_needs_lesson', `published course ${course.id} has no lesson`);
  }
  await saveCourse(db, { ...course, editedAt: clock.now() });

  const usedFileIds = listFileIds(course);
  const unusedFileIds = listFileIds(previous).filter((fileId) => !usedFileIds.includes(fileId));
  if (unusedFileIds.length === 0) return;
  await deleteStoredFiles(transaction, inArray(storedFiles.id, unusedFileIds));
}

/** Stores the fields that `getChange` returns for the locked course, with an audit entry. */
export function changeCourse(
  dependencies: Dependencies,
  operatorId: string,
  courseId: string,
  entry: Pick<NewAuditEntry, 'action' | 'details'>,
  getChange: (course: CourseDefinition) => Partial<CourseDefinition>,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const previous = await getCourseDefinition(transaction, courseId);
    const course = { ...previous, ...getChange(previous) };
    await storeCourse(transaction, course, previous);
    await recordAuditEntry(transaction, operatorId, {
      ...entry,
      subjectId: courseId,
      subject: course.title,
    });
  });
}
