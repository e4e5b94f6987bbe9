import * as api from '@spotlit/common/api';

import type { Account } from './accounts';

/** Returns the starter course "Answer with a story", which has one video and three articles. */
export async function getFirstCourse({ client }: Account): Promise<api.Course> {
  const { data: page } = await api.listCourses({ client, query: { limit: 1 } });
  return (await api.getCourse({ client, path: { courseId: page.items[0].id } })).data;
}

export async function completeLessons({ client }: Account, lessons: api.Lesson[]): Promise<void> {
  for (const { id } of lessons) {
    await api.saveLessonProgress({
      client,
      path: { lessonId: id },
      body: { position: 1, isCompleted: true },
    });
  }
}
