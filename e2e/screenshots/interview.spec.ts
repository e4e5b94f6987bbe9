import type { Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import path from 'node:path';

import baseConfig from '../../playwright.config';
import { callDevRoute, createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { getInterviewId, getPracticeHref } from '../support/interview';
import { test } from '../support/screenshots';

// A drawn candidate stands in for the fake camera's test pattern.
const CAMERA_FILE = path.join(__dirname, 'candidate.mjpeg');

test.use({
  launchOptions: {
    ...baseConfig.use?.launchOptions,
    args: [
      ...(baseConfig.use?.launchOptions?.args ?? []),
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
});

type Translate = (key: string, values?: Record<string, unknown>) => string;

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Delays the matching requests until the returned function is called. */
async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

async function startThreeQuestions(page: Page, t: Translate): Promise<void> {
  const decreaseName = t('common.decrease', { label: t('interview.prep.countLabel') });
  await pressButton(page, decreaseName);
  await pressButton(page, decreaseName);
  await pressButton(page, t('interview.prep.start'));
}

async function recordShortTake(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('interview.room.record'));
  await pressButton(page, t('interview.room.stop'));
  await page.getByRole('button', { name: t('interview.review.submit') }).waitFor();
}

async function submitShortTake(page: Page, t: Translate): Promise<void> {
  await recordShortTake(page, t);
  await pressButton(page, t('interview.review.submit'));
}

test('from Prep to the finished report', async ({ page, context, t, language, capture }) => {
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, await getPracticeHref(candidate));
  await page.getByText(t('interview.prep.cameraOn')).waitFor();
  await capture('prep');

  await startThreeQuestions(page, t);
  await page.getByTestId('question').waitFor();
  await capture('room-question');
  await pressButton(page, t('interview.room.record'));
  await page.waitForTimeout(6000);
  await capture('room-recording');
  await pressButton(page, t('interview.room.stop'));
  await page.getByRole('button', { name: t('interview.review.submit') }).waitFor();
  await capture('room-review');
  await pressButton(page, t('interview.review.submit'));

  await pressButton(page, t('interview.room.record'));
  await page.getByRole('button', { name: t('interview.room.stop') }).waitFor();
  await page.reload();
  await page.getByText(t('interview.room.interrupted')).waitFor();
  await capture('room-interrupted');
  await pressButton(page, t('interview.leave.action'));
  await capture('room-leave');
  await pressButton(page, t('common.close'));

  await context.setOffline(true);
  await submitShortTake(page, t);
  await submitShortTake(page, t);
  await capture('room-closing');
  await pressButton(page, t('interview.room.finish'));
  await capture('processing-offline');

  const releaseVideos = await holdRequests(page, '**/answers/*/video?*');
  const releaseTranscripts = await holdRequests(page, '**/dev/sample-transcript?*');
  await context.setOffline(false);
  await page.getByText(t('interview.processing.uploadingTitle')).waitFor();
  await capture('processing-uploading');
  releaseVideos();
  await page.getByText(t('interview.processing.transcribingTitle')).waitFor();
  await capture('processing-transcribing');
  releaseTranscripts();
  await page.getByText(t('interview.processing.doneMessage')).waitFor();
  await capture('processing-done');
  await pressButton(page, t('interview.deletion.action'));
  await capture('processing-delete');

  // The rubric scorer ends too soon for its state to be captured.
  await page.route(`${API_URL}/interviews/*`, async (route) => {
    const response = await route.fetch();
    const interview = (await response.json()) as api.Interview;
    const answers = interview.answers.map((answer) => ({
      ...answer,
      isAssessed: answer.index < 2,
    }));
    await route.fulfill({
      response,
      json: { ...interview, answers, status: 'scoring', reportId: null },
    });
  });
  await page.reload();
  await page.getByText(t('interview.processing.scoringTitle')).waitFor();
  await capture('processing-scoring');
});

test('an opening on a phone that cannot transcribe', async ({ page, t, language, capture }) => {
  const { user } = await createEmployer({ language });
  const { inviteCode } = await callDevRoute<{ inviteCode: string }>('/fixtures/opening', {
    companyId: user.companyId,
    language,
    title: language === 'zh' ? '后端开发工程师' : 'Backend Developer',
  });
  await page.addInitScript(() => localStorage.setItem('preview.recognizer', 'downloadable'));
  await openApp(
    page,
    await createCandidate({ language }),
    `/interviews/new?inviteCode=${inviteCode}`,
  );
  await page.getByText(t('interview.prep.cameraOn')).waitFor();
  await capture('prep-opening', { height: 1050 });

  await pressButton(page, t('interview.prep.start'));
  await recordShortTake(page, t);
  await capture('room-review-typed');
  await pressButton(page, t('interview.review.retake'));
  await capture('room-retake');
});

test('a failed and a deleted interview', async ({ page, t, language, capture }) => {
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, await getPracticeHref(candidate));
  await startThreeQuestions(page, t);
  await page.route('**/answers/*/video?*', (route) => route.abort());
  for (let index = 0; index < 3; index += 1) await submitShortTake(page, t);
  await pressButton(page, t('interview.room.finish'));
  await page
    .getByText(t('interview.processing.failures.upload.title'))
    .waitFor({ timeout: 60_000 });
  await capture('processing-failed');

  await api.deleteInterview({
    client: candidate.client,
    path: { interviewId: getInterviewId(page) },
  });
  await page.getByText(t('interview.deletion.doneMessage')).waitFor();
  await capture('deleted');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('Prep', async ({ page, t, language, capture }) => {
    const candidate = await createCandidate({ language });
    await openApp(page, candidate, await getPracticeHref(candidate));
    await page.getByText(t('interview.permissions.both')).waitFor();
    await capture('prep-permissions');
  });
});
