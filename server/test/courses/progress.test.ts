import { expect, test } from 'vitest';
import { eraseCoursesData, exportCoursesData } from '../../src/modules/courses/personal-data.ts';
import { getPointsSummary } from '../../src/modules/points/service.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  buildLesson,
  completeLesson,
  getCourse,
  insertCourse,
  saveProgress,
} from '../support/courses.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const getBalance = async (account) =>
  (await getPointsSummary(server.dependencies, account.id)).balance;

async function completeCourse(account, course) {
  let result;
  for (const lesson of course.lessons) result = await completeLesson(account, lesson);
  return result;
}

test('resumes a lesson at its saved position', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];

  await saveProgress(candidate, course.lessons[1], { position: 0.4 });

  expect(await getCourse(candidate, course)).toMatchObject({
    status: 'in_progress',
    lastLessonId: course.lessons[1].id,
    lessons: [{ position: 0 }, { position: 0.4, isCompleted: false }],
  });
});

test('awards nothing while a lesson remains', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];

  expect(await completeLesson(candidate, course.lessons[0])).toEqual({
    hasCompletedCourse: false,
    awardedPoints: 0,
  });
});

test("awards the course's points with the last lesson", async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];

  expect(await completeCourse(candidate, course)).toEqual({
    hasCompletedCourse: true,
    awardedPoints: 20,
  });
  expect(await getBalance(candidate)).toBe(20);
});

test('awards nothing for completing a course again', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];
  await completeCourse(candidate, course);

  expect(await completeCourse(candidate, course)).toEqual({
    hasCompletedCourse: false,
    awardedPoints: 0,
  });
  expect(await getBalance(candidate)).toBe(20);
});

test('awards once when all lessons are completed concurrently and repeatedly', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];

  await Promise.all(
    [...course.lessons, ...course.lessons, ...course.lessons].map((lesson) =>
      completeLesson(candidate, lesson),
    ),
  );

  expect(await getBalance(candidate)).toBe(20);
});

test('awards nothing for a lesson that was added after completion', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];
  await completeCourse(candidate, course);

  await completeCourse(
    candidate,
    await insertCourse({ ...course, lessons: [...course.lessons, buildLesson()] }),
  );

  expect(await getBalance(candidate)).toBe(20);
});

test("awards points to an employer's staff", async () => {
  const admin = await createAdmin();

  await completeCourse(admin, await insertCourse());

  expect(await getBalance(admin)).toBe(20);
});

test('keeps a lesson completed when it is studied again', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];
  await completeLesson(candidate, course.lessons[0]);

  await saveProgress(candidate, course.lessons[0], { position: 0.2 });

  expect((await getCourse(candidate, course)).completedLessonCount).toBe(1);
});

test('keeps progress when lessons are reordered', async () => {
  const [candidate, course] = [await createCandidate(), await insertCourse()];
  await completeLesson(candidate, course.lessons[0]);

  await insertCourse({ ...course, lessons: course.lessons.toReversed() });

  expect((await getCourse(candidate, course)).lessons).toMatchObject([
    { isCompleted: false },
    { isCompleted: true },
  ]);
});

test("shows nothing of another user's progress", async () => {
  const course = await insertCourse();
  await completeCourse(await createCandidate(), course);

  expect(await getCourse(await createCandidate(), course)).toMatchObject({
    status: 'not_started',
    completedLessonCount: 0,
  });
});

test('pages courses in progress, the most recently studied first', async () => {
  const candidate = await createCandidate();
  const [older, newer] = [await insertCourse(), await insertCourse()];
  await saveProgress(candidate, older.lessons[0], { position: 0 });
  server.clock.advance(1000);
  await saveProgress(candidate, newer.lessons[0], { position: 0 });
  await completeCourse(candidate, await insertCourse());
  const getPage = (cursor?) =>
    getBody(
      request(candidate).get('/me/courses').query({ status: 'in_progress', limit: 1, cursor }),
    );

  const firstPage = await getPage();

  expect(firstPage.items).toMatchObject([{ id: newer.id }]);
  expect(await getPage(firstPage.nextCursor)).toMatchObject({
    items: [{ id: older.id }],
    nextCursor: null,
  });
});

test('refuses progress in an unpublished course', async () => {
  const course = await insertCourse({ isPublished: false });

  await expect(completeLesson(await createCandidate(), course.lessons[0])).rejects.toThrow(
    'status 404',
  );
});

test('erases all progress of a user', async () => {
  const candidate = await createCandidate();
  await completeCourse(candidate, await insertCourse());

  await eraseCoursesData(server.dependencies, candidate.id);

  expect(await exportCoursesData(server.dependencies, candidate.id)).toEqual({
    courses: [],
    lessons: [],
  });
});
