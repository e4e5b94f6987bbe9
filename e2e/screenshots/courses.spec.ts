import type { Course } from '@spotlit/common/api';

import { createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { completeLessons, getFirstCourse } from '../support/courses';
import { test } from '../support/screenshots';

test('catalog', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, '/courses');
  await page
    .getByText(t('courses.points', { count: 20 }))
    .first()
    .waitFor();
  await capture('catalog');
  await capture('catalog-long', { height: 2400 });

  await page.getByRole('searchbox').fill('xyzzy');
  await page.getByText(t('courses.noMatches')).waitFor();
  await capture('no-matches');

  await page.getByRole('button', { name: t('courses.mine') }).click();
  await page.getByText(t('courses.noneWithStatusHint')).waitFor();
  await capture('my-courses-empty');

  await openApp(page, candidate, '/home');
  await page.getByText(t('courses.carousel')).waitFor();
  await capture('home-carousel', { height: 1300 });
});

test('catalog with a course in progress, for an employer', async ({
  page,
  language,
  t,
  capture,
}) => {
  const employer = await createEmployer({ language });
  await completeLessons(employer, (await getFirstCourse(employer)).lessons.slice(0, 1));
  await openApp(page, employer, '/employer/courses');
  await page.getByText(t('courses.continueLearning')).waitFor();
  await capture('catalog-in-progress');
  await page.getByRole('button', { name: t('courses.mine') }).click();
  await capture('my-courses');
});

test('course and lessons', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  const course = await getFirstCourse(candidate);
  await completeLessons(candidate, course.lessons.slice(2));
  await openApp(page, candidate, `/courses/${course.id}`);
  await page.getByText(course.summary).waitFor();
  await capture('course', { height: 1050 });

  await page.getByRole('button', { name: course.lessons[0].title }).click();
  await capture('video');
  await page.getByRole('button', { name: t('courses.lesson.complete') }).click();
  await page.getByRole('heading', { name: course.lessons[1].title }).waitFor();
  await capture('article', { height: 1050 });

  await page.getByRole('button', { name: t('courses.lesson.complete') }).click();
  await page.getByText(t('courses.completion.title')).waitFor();
  await capture('completion');
});

test('audio lesson', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  const course = await getFirstCourse(candidate);
  // The starter library has no audio lesson.
  await page.route(`**/courses/${course.id}`, async (route) => {
    const response = await route.fetch();
    const json: Course = await response.json();
    json.lessons[0] = { ...json.lessons[0], kind: 'audio', position: 0.3 };
    await route.fulfill({ response, json });
  });
  await page.route('**/lessons/*/media/*', () => undefined);
  await openApp(page, candidate, `/courses/${course.id}/lessons/${course.lessons[0].id}`);
  await page.getByRole('button', { name: t('courses.player.forward', { seconds: 15 }) }).waitFor();
  await capture('audio');
});
