import { expect, test, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { hash } from 'node:crypto';

import { callDevRoute, createCandidate, type Account } from '../support/accounts';
import { openApp } from '../support/app';
import { API_URL } from '../support/environment';
import {
  answerQuestions,
  getInterviewId,
  getPracticeHref,
  recordTake,
  startInterview,
} from '../support/interview';

const VIDEO_REQUESTS = '**/answers/*/video?*';
const EXPIRY_MS = 25 * 60 * 60 * 1000;

async function enterRoom(page: Page): Promise<Account> {
  const candidate = await createCandidate();
  await openApp(page, candidate, await getPracticeHref(candidate));
  await startInterview(page, 3);
  return candidate;
}

async function loadReport(page: Page, { client }: Account): Promise<api.Report> {
  await expect(page.getByRole('button', { name: 'View report' })).toBeVisible({ timeout: 60_000 });
  const { data } = await api.getInterview({ client, path: { interviewId: getInterviewId(page) } });
  return (await api.getReport({ client, path: { reportId: data.reportId! } })).data;
}

const pressFinish = (page: Page) =>
  page.getByRole('button', { name: 'Finish', exact: true }).click();

function hashReviewedVideo(page: Page): Promise<string> {
  return page.getByLabel('Your answer').evaluate(async ({ src }: HTMLVideoElement) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  });
}

test('a cut connection and an app kill still give a byte-identical video', async ({ page }) => {
  const candidate = await enterRoom(page);
  await page.route(VIDEO_REQUESTS, (route) => route.abort('connectionreset'));
  await recordTake(page);
  const recordedHash = await hashReviewedVideo(page);
  const cutRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/video?'),
  );
  await page.getByRole('button', { name: 'Submit answer' }).click();
  await cutRequest;

  await page.unroute(VIDEO_REQUESTS);
  await page.reload();
  await answerQuestions(page);
  await pressFinish(page);

  const { answers } = await loadReport(page, candidate);
  const response = await fetch(API_URL + answers[0]!.content!.videoUrl);
  expect(hash('sha256', Buffer.from(await response.arrayBuffer()))).toBe(recordedHash);
});

test('a recognizer error keeps the video and leaves only that answer unscored', async ({
  page,
}) => {
  const candidate = await enterRoom(page);
  await recordTake(page);
  await page.evaluate(() => localStorage.setItem('preview.recognizer', 'failing'));
  const transcriptResponse = page.waitForResponse('**/answers/*/transcript');
  await page.getByRole('button', { name: 'Submit answer' }).click();
  await transcriptResponse;
  await page.evaluate(() => localStorage.removeItem('preview.recognizer'));

  await answerQuestions(page);
  await pressFinish(page);

  const { score, answers } = await loadReport(page, candidate);
  expect(score).toMatchObject({ answerCount: 3, scoredCount: 2 });
  expect(answers[0]).toMatchObject({ score: null, content: { videoUrl: expect.any(String) } });
});

test('Retry after the 24 h expiry continues at the first unanswered question', async ({ page }) => {
  const { client } = await enterRoom(page);
  await recordTake(page, 1000);
  await page.getByRole('button', { name: 'Submit answer' }).click();
  // Scoring restarts the 24 hours, so it must end before the clock moves.
  const path = { interviewId: getInterviewId(page) };
  await expect
    .poll(async () => (await api.getInterview({ client, path })).data.answers[0]?.isAssessed)
    .toBe(true);
  await callDevRoute('/clock', { advanceMs: EXPIRY_MS });
  await callDevRoute('/cron/expire_interviews', {});
  // Later flows compare the server's times with the browser's.
  await callDevRoute('/clock', { advanceMs: -EXPIRY_MS });
  await expect(page.getByText('This interview timed out')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Question 2 of 3' })).toBeVisible();
});
