import { beforeEach, expect, test } from 'vitest';
import { courses } from '../../src/modules/courses/tables.ts';
import { createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { buildLesson, insertCourse } from '../support/courses.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

beforeEach(async () => {
  await server.dependencies.db.delete(courses);
});

const getCounts = async () => getBody(request(await createCandidate()).get('/course-counts'));

test('counts the published courses and their lessons', async () => {
  await insertCourse({ category: 'resumes' });
  await insertCourse({ category: 'resumes', lessons: [buildLesson()] });
  await insertCourse({ category: 'resumes', isPublished: false });

  expect(await getCounts()).toEqual({
    courseCount: 2,
    lessonCount: 3,
    categories: [{ category: 'resumes', courseCount: 2 }],
  });
});

test('moves an edited course to its new category', async () => {
  const course = await insertCourse({ category: 'resumes' });

  await insertCourse({ ...course, category: 'onboarding' });

  expect((await getCounts()).categories).toEqual([{ category: 'onboarding', courseCount: 1 }]);
});

test('stops counting a course that is unpublished', async () => {
  const course = await insertCourse();

  await insertCourse({ ...course, isPublished: false });

  expect(await getCounts()).toEqual({ courseCount: 0, lessonCount: 0, categories: [] });
});
