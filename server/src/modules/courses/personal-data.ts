import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { courses, enrollments, lessonProgress, lessons } from './tables.ts';

export async function exportCoursesData({ db }: Dependencies, userId: string): Promise<object> {
  return {
    courses: await db
      .select({
        title: courses.title,
        lastStudiedAt: enrollments.updatedAt,
        completedAt: enrollments.completedAt,
      })
      .from(enrollments)
      .innerJoin(courses, eq(courses.id, enrollments.courseId))
      .where(eq(enrollments.userId, userId)),
    lessons: await db
      .select({
        title: lessons.title,
        position: lessonProgress.position,
        completedAt: lessonProgress.completedAt,
      })
      .from(lessonProgress)
      .innerJoin(lessons, eq(lessons.id, lessonProgress.lessonId))
      .where(eq(lessonProgress.userId, userId)),
  };
}

export async function eraseCoursesData({ db }: Dependencies, userId: string): Promise<void> {
  await db.delete(enrollments).where(eq(enrollments.userId, userId));
  await db.delete(lessonProgress).where(eq(lessonProgress.userId, userId));
}
