import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { awardPoints } from '../points/service.ts';
import { IS_PUBLISHED } from './listing.ts';
import type { LessonProgressRequest, LessonProgressResult } from './schemas.ts';
import { courses, enrollments, lessonProgress, lessons } from './tables.ts';

/** The lock keeps an operator from removing the lesson before the transaction ends. */
async function lockLesson(
  { db }: Dependencies,
  lessonId: string,
): Promise<{ courseId: string; points: number }> {
  const [lesson] = await db
    .select({ courseId: courses.id, points: courses.points })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(and(eq(lessons.id, lessonId), IS_PUBLISHED))
    .for('key share', { of: lessons });
  if (!lesson) throw new NotFoundError(`lesson ${lessonId}`, 'course_not_found');
  return lesson;
}

/** Returns true if this call completed the enrollment. */
async function completeEnrollment(
  { db, clock }: Dependencies,
  userId: string,
  courseId: string,
): Promise<boolean> {
  const remainingLessons = db
    .select({ id: lessons.id })
    .from(lessons)
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.lessonId, lessons.id), eq(lessonProgress.userId, userId)),
    )
    .where(and(eq(lessons.courseId, courseId), isNull(lessonProgress.completedAt)));
  const rows = await db
    .update(enrollments)
    .set({ completedAt: clock.now() })
    .where(
      and(
        eq(enrollments.userId, userId),
        eq(enrollments.courseId, courseId),
        isNull(enrollments.completedAt),
        notExists(remainingLessons),
      ),
    )
    .returning({ courseId: enrollments.courseId });
  return rows.length > 0;
}

/** Enrolls the user if needed. A completed lesson or course stays completed. */
export function saveLessonProgress(
  dependencies: Dependencies,
  userId: string,
  lessonId: string,
  { position, isCompleted }: LessonProgressRequest,
): Promise<LessonProgressResult> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const { courseId, points } = await lockLesson(transaction, lessonId);

    // This row lock serializes the user's requests, so the last of two concurrent lessons sees both.
    const activity = { lastLessonId: lessonId, updatedAt: clock.now() };
    await db
      .insert(enrollments)
      .values({ userId, courseId, ...activity })
      .onConflictDoUpdate({ target: [enrollments.userId, enrollments.courseId], set: activity });
    await db
      .insert(lessonProgress)
      .values({ userId, lessonId, position, completedAt: isCompleted ? clock.now() : null })
      .onConflictDoUpdate({
        target: [lessonProgress.userId, lessonProgress.lessonId],
        set: {
          position,
          completedAt: sql`coalesce(${lessonProgress.completedAt}, excluded.completed_at)`,
        },
      });
    if (!isCompleted) return { hasCompletedCourse: false, awardedPoints: 0 };

    publishChange(transaction, { userId }, 'courses');
    const hasCompletedCourse = await completeEnrollment(transaction, userId, courseId);
    const isAwarded =
      hasCompletedCourse &&
      points > 0 &&
      (await awardPoints(transaction, {
        userId,
        delta: points,
        reason: 'course',
        sourceKey: courseId,
      }));
    return { hasCompletedCourse, awardedPoints: isAwarded ? points : 0 };
  });
}
