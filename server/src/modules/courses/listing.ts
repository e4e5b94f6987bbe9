import { and, arrayContains, eq, gt, isNotNull, isNull, sql, sum, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  buildPage,
  decodeCursor,
  getPageParams,
  prepareNewestFirstClauses,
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
import { courseCounts, courses, enrollments, lessonProgress, lessons } from './tables.ts';

export const IS_PUBLISHED = sql`${courses.isPublished}`;

const userId = sql.placeholder('userId');
const language = sql.placeholder('language');

/** The values of the two placeholders above. */
function getUserParams(user: User): Record<string, string> {
  return { userId: user.id, language: user.language };
}

const isOwnEnrollment = and(eq(enrollments.courseId, courses.id), eq(enrollments.userId, userId));

function buildSummaryColumns(db: Database) {
  const completedLessonCount = db.$count(
    sql`${lessons} join ${lessonProgress} on ${lessonProgress.lessonId} = ${lessons.id}`,
    and(
      eq(lessons.courseId, enrollments.courseId),
      eq(lessonProgress.userId, userId),
      isNotNull(lessonProgress.completedAt),
    ),
  );
  return {
    id: courses.id,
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
  };
}

function selectPage(db: Database, filter?: SQL) {
  return db
    .select({ ...buildSummaryColumns(db), sequence: courses.sequence })
    .from(courses)
    .leftJoin(enrollments, isOwnEnrollment)
    .where(and(IS_PUBLISHED, filter, gt(courses.sequence, sql.placeholder('after'))))
    .orderBy(courses.sequence)
    .limit(sql.placeholder('rowLimit'));
}

const getUnfilteredPageQuery = prepareOnce((db) => selectPage(db).prepare('list_courses'));

export async function listCourses(
  { db }: Dependencies,
  user: User,
  { category, competency, search, cursor, limit }: CourseQuery,
): Promise<Page<CourseSummary>> {
  const terms = extractQueryTerms(search ?? '');
  if (search && terms.length === 0) return { items: [], nextCursor: null };

  const filter = and(
    category && eq(courses.category, category),
    competency && eq(courses.competency, competency),
    terms.length > 0 ? arrayContains(courses.searchTerms, terms) : undefined,
  );
  const pageQuery = filter ? selectPage(db, filter) : getUnfilteredPageQuery(db);
  const rows = await pageQuery.execute({
    ...getUserParams(user),
    after: cursor ? decodeCursor(z.int32(), cursor) : 0,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, (row) => row.sequence);
}

function prepareEnrolledQuery(db: Database, name: string, hasStatus: SQL) {
  const page = prepareNewestFirstClauses(enrollments.updatedAt, enrollments.courseId);
  return db
    .select({ ...buildSummaryColumns(db), studiedAt: enrollments.updatedAt })
    .from(courses)
    .leftJoin(enrollments, isOwnEnrollment)
    .where(and(IS_PUBLISHED, eq(enrollments.userId, userId), hasStatus, page.condition))
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare(name);
}

const getEnrolledQueries = prepareOnce((db) => ({
  in_progress: prepareEnrolledQuery(
    db,
    'list_courses_in_progress',
    isNull(enrollments.completedAt),
  ),
  completed: prepareEnrolledQuery(db, 'list_completed_courses', isNotNull(enrollments.completedAt)),
}));

/** The most recently studied course comes first. */
export async function listMyCourses(
  { db }: Dependencies,
  user: User,
  { status, ...query }: MyCoursesQuery,
): Promise<Page<CourseSummary>> {
  const params = { ...getUserParams(user), ...getPageParams(query) };
  const rows = await getEnrolledQueries(db)[status].execute(params);
  return buildPage(rows, query.limit, (row) => [row.studiedAt, row.id]);
}

export async function getCourseSummary(
  { db }: Dependencies,
  user: User,
  courseId: string,
): Promise<Omit<Course, 'lessons'>> {
  const [course] = await db
    .select({ ...buildSummaryColumns(db), lastLessonId: enrollments.lastLessonId })
    .from(courses)
    .leftJoin(enrollments, isOwnEnrollment)
    .where(and(IS_PUBLISHED, eq(courses.id, courseId)))
    .execute(getUserParams(user));
  if (!course) throw new NotFoundError(`course ${courseId}`, 'course_not_found');
  return course;
}

const getCountsQuery = prepareOnce((db) =>
  db
    .select({
      category: courseCounts.category,
      courseCount: sum(courseCounts.courseCount).mapWith(Number),
      lessonCount: sum(courseCounts.lessonCount).mapWith(Number),
    })
    .from(courseCounts)
    .groupBy(courseCounts.category)
    .having(({ courseCount }) => gt(courseCount, 0))
    .prepare('count_courses'),
);

export async function countCourses({ db }: Dependencies): Promise<CourseCounts> {
  const rows = await getCountsQuery(db).execute();
  return {
    courseCount: rows.reduce((total, row) => total + row.courseCount, 0),
    lessonCount: rows.reduce((total, row) => total + row.lessonCount, 0),
    categories: CourseCategory.options.flatMap((category) =>
      rows.filter((row) => row.category === category),
    ),
  };
}
