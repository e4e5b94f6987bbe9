import type { Dependencies } from '../../src/dependencies.ts';
import { getCourse } from '../../src/modules/courses/lessons.ts';
import { listCourses } from '../../src/modules/courses/listing.ts';
import { saveLessonProgress } from '../../src/modules/courses/progress.ts';
import type { DemoAccounts } from './accounts.ts';

/** The candidate has completed the first course and half of the second. */
const COMPLETED_LESSON_COUNTS = [4, 2];

export async function seedCourses(
  dependencies: Dependencies,
  { candidate }: DemoAccounts,
): Promise<void> {
  const { items } = await listCourses(dependencies, candidate, {
    limit: COMPLETED_LESSON_COUNTS.length,
  });
  for (const [index, { id }] of items.entries()) {
    const { lessons } = await getCourse(dependencies, candidate, id);
    for (const lesson of lessons.slice(0, COMPLETED_LESSON_COUNTS[index])) {
      await saveLessonProgress(dependencies, candidate.id, lesson.id, {
        position: 1,
        isCompleted: true,
      });
    }
  }
}
