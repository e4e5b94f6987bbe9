import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { completeLessons, getFirstCourse } from '../support/courses';
import { createReport } from '../support/reports';

test('a candidate completes a course and receives its points', async ({ page }) => {
  const candidate = await createCandidate();
  await openApp(page, candidate, '/home');

  await page.getByRole('button', { name: /Answer with a story/ }).click();
  await page.getByRole('button', { name: 'Start course' }).click();
  for (const lessonNumber of [1, 2, 3]) {
    await expect(page.getByText(`Lesson ${lessonNumber} of 4`)).toBeVisible();
    await page.getByRole('button', { name: 'Complete and continue' }).click();
  }
  await page.getByRole('button', { name: 'Complete lesson' }).click();

  await expect(page.getByRole('alert').filter({ hasText: '+20 points' })).toBeVisible();
  expect((await api.getPoints({ client: candidate.client })).data.balance).toBe(20);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Review course' })).toBeVisible();
});

test('a video resumes where it was left', async ({ page }) => {
  const candidate = await createCandidate();
  const course = await getFirstCourse(candidate);
  await openApp(page, candidate, `/courses/${course.id}`);
  await page.getByRole('button', { name: 'Start course' }).click();
  const video = page.getByLabel(/^Video:/);
  await expect(video).toHaveJSProperty('readyState', 4);

  await video.evaluate((element: HTMLVideoElement) => (element.currentTime = 25));
  await expect
    .poll(async () => (await getFirstCourse(candidate)).lessons[0].position, { timeout: 15_000 })
    .toBeGreaterThan(0.3);
  await openApp(page, candidate, `/courses/${course.id}/lessons/${course.lessons[0].id}`);

  await expect(video).toHaveJSProperty('readyState', 4);
  expect(
    await video.evaluate((element: HTMLVideoElement) => element.currentTime),
  ).toBeGreaterThanOrEqual(24);
});

test('an article resumes where it was left', async ({ page }) => {
  const candidate = await createCandidate();
  const course = await getFirstCourse(candidate);
  await completeLessons(candidate, course.lessons.slice(0, 1));
  await openApp(page, candidate, `/courses/${course.id}`);
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  const content = page.getByTestId('lesson-content');
  await continueButton.click();

  await content.evaluate((element) => (element.scrollTop = 80));
  await expect
    .poll(async () => (await getFirstCourse(candidate)).lessons[1].position, { timeout: 15_000 })
    .toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await continueButton.click();

  await expect(content).toHaveJSProperty('scrollTop', 80);
});

test('a report offers courses for its weakest competency', async ({ page }) => {
  const candidate = await createCandidate();
  const { reportId } = await createReport(candidate);

  await openApp(page, candidate, `/reports/${reportId}`);

  await expect(page.getByRole('heading', { name: /^Courses for / })).toBeVisible();
});
