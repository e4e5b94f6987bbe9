import { and, arrayContains, count, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  decodeCursor,
  type Page,
} from '../../http/pagination.ts';
import type { User } from '../accounts/schemas.ts';
import { extractQueryTerms } from '../pool/keywords.ts';
import {
  CourseCategory,
  type Course,
  type CourseCounts,
  type CourseQuery,
  type CourseSummary,
  type MyCoursesQuery,
} from './schemas.ts';
import { courses, enrollments, lessonProgress, lessons } from './tables.ts';

export const IS_PUBLISHED = sql`${courses.isPublished}`;

function selectSummaries({ db }: Dependencies, { id: userId, language }: User) {
  const completedLessonCount = db.$count(
    sql`${lessons} join ${lessonProgress} on ${lessonProgress.lessonId} = ${lessons.id}`,
    and(
      eq(lessons.courseId, enrollments.courseId),
      eq(lessonProgress.userId, userId),
      isNotNull(lessonProgress.completedAt),
    ),
  );
  return db
    .select({
      id: courses.id,
      sequence: courses.sequence,
      category: courses.category,
      competency: courses.competency,
      title: sql<string>`${courses.title} ->> ${language}`,
      summary: sql<string>`${courses.summary} ->> ${language}`,
      cover: courses.cover,
      points: courses.points,
      lessonCount: courses.lessonCount,
      durationSeconds: sql<number>`${courses.durationSeconds} -> ${language}`,
      completedLessonCount,
      status: sql<CourseSummary['status']>`case
        when ${enrollments.completedAt} is not null then 'completed'
        when ${enrollments.userId} is not null then 'in_progress'
        else 'not_started' end`,
      lastLessonId: enrollments.lastLessonId,
      studiedAt: enrollments.updatedAt,
    })
    .from(courses)
    .leftJoin(
      enrollments,
      and(eq(enrollments.courseId, courses.id), eq(enrollments.userId, userId)),
    );
}

export async function listCourses(
  dependencies: Dependencies,
  user: User,
  { category, competency, search, cursor, limit }: CourseQuery,
): Promise<Page<CourseSummary>> {
  const terms = extractQueryTerms(search ?? '');
  if (search && terms.length === 0) return { items: [], nextCursor: null };

  const rows = await selectSummaries(dependencies, user)
    .where(
      and(
        IS_PUBLISHED,
        category && eq(courses.category, category),
        competency && eq(courses.competency, competency),
        terms.length > 0 ? arrayContains(courses.searchTerms, terms) : undefined,
        cursor ? gt(courses.sequence, decodeCursor(z.int32(), cursor)) : undefined,
      ),
    )
    .orderBy(courses.sequence)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => row.sequence);
}

/** The most recently studied course comes first. */
export async function listMyCourses(
  dependencies: Dependencies,
  user: User,
  { status, cursor, limit }: MyCoursesQuery,
): Promise<Page<CourseSummary>> {
  const { condition, order } = buildNewestFirstClauses(
    enrollments.updatedAt,
    enrollments.courseId,
    cursor,
  );
  const hasStatus =
    status === 'completed' ? isNotNull(enrollments.completedAt) : isNull(enrollments.completedAt);
  const rows = await selectSummaries(dependencies, user)
    .where(and(IS_PUBLISHED, eq(enrollments.userId, user.id), hasStatus, condition))
    .orderBy(...order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.studiedAt, row.id]);
}

export async function getCourseSummary(
  dependencies: Dependencies,
  user: User,
  courseId: string,
): Promise<Omit<Course, 'lessons'>> {
  const [course] = await selectSummaries(dependencies, user).where(
    and(IS_PUBLISHED, eq(courses.id, courseId)),
  );
  if (!course) throw new NotFoundError(`course ${courseId}`, 'course_not_found');
  return course;
}

export async function countCourses({ db }: Dependencies): Promise<CourseCounts> {
  const rows = await db
    .select({
      category: courses.category,
      courseCount: count(),
      lessonCount: sql`sum(${courses.lessonCount})`.mapWith(Number),
    })
    .from(courses)
    .where(IS_PUBLISHED)
    .groupBy(courses.category);
  return {
    courseCount: rows.reduce((total, row) => total + row.courseCount, 0),
    lessonCount: rows.reduce((total, row) => total + row.lessonCount, 0),
    categories: CourseCategory.options.flatMap((category) =>
      rows.filter((row) => row.category === category),
    ),
  };
}
