import { and, arrayContains, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { buildPage, decodeCursor, type Page } from '../../../http/pagination.ts';
import { signPath } from '../../../http/signed-path.ts';
import { courses } from '../../courses/tables.ts';
import { extractQueryTerms } from '../../pool/keywords.ts';
import { recordAuditEntry } from '../audit/service.ts';
import type {
  CourseInput,
  OperatorCourse,
  OperatorCourseQuery,
  OperatorCourseSummary,
} from './schemas.ts';
import { changeCourse, findCourseDefinition, getCourseDefinition, storeCourse } from './storage.ts';

/** Newest first. */
export async function searchCourses(
  { db }: Dependencies,
  { search, category, status, cursor, limit }: OperatorCourseQuery,
): Promise<Page<OperatorCourseSummary>> {
  const terms = extractQueryTerms(search);
  const rows = await db
    .select()
    .from(courses)
    .where(
      and(
        category && eq(courses.category, category),
        status && eq(courses.isPublished, status === 'published'),
        terms.length > 0 ? arrayContains(courses.searchTerms, terms) : undefined,
        cursor === undefined ? undefined : lt(courses.sequence, decodeCursor(z.int32(), cursor)),
      ),
    )
    .orderBy(desc(courses.sequence))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ sequence }) => sequence);
}

export async function getOperatorCourse(
  dependencies: Dependencies,
  operatorId: string,
  courseId: string,
): Promise<OperatorCourse> {
  const course = await getCourseDefinition(dependencies, courseId);
  const lessons = course.lessons.map((lesson) => ({
    ...lesson,
    media: lesson.media.map((item) => ({
      ...item,
      url: signPath(dependencies, `/lessons/${lesson.id}/media/${item.language}`, operatorId),
    })),
  }));
  return { ...course, lessons, lessonCount: lessons.length };
}

/** A new course is a draft with no lessons. */
export function saveCourseDetails(
  dependencies: Dependencies,
  operatorId: string,
  courseId: string,
  input: CourseInput,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const previous = await findCourseDefinition(transaction, courseId);
    const draft = { id: courseId, isPublished: false, editedAt: null, lessons: [] };
    await storeCourse(transaction, { ...(previous ?? draft), ...input }, previous);
    await recordAuditEntry(transaction, operatorId, {
      action: previous ? 'course_edited' : 'course_created',
      subjectId: courseId,
      subject: input.title,
    });
  });
}

export function setCoursePublished(
  dependencies: Dependencies,
  operatorId: string,
  courseId: string,
  isPublished: boolean,
): Promise<void> {
  const action = isPublished ? 'course_published' : 'course_unpublished';
  return changeCourse(dependencies, operatorId, courseId, { action }, () => ({ isPublished }));
}
