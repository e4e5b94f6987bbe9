import { expect, type Page } from '@playwright/test';

import type { OpeningFixture } from '../hiring/fixtures';
import { callDevRoute, createCandidate, createEmployer } from '../support/accounts';
import { openConsole, test, waitForVideo } from '../support/console';
import { createReport } from '../support/reports';

async function openOwnReport(page: Page): Promise<void> {
  const candidate = await createCandidate();
  await createReport(candidate, { questionCount: 3 });
  await openConsole(page, candidate);
  await waitForVideo(page);
}

test('markup in a name, question or transcript shows as text', async ({ page }) => {
  const name = '<b id="markup">Lin</b> &amp; $t(common.save)';
  const question = 'Why <img id="markup" alt="us">?';
  const transcript = 'I wrote <script id="markup">document.title = 1</script> last year.';
  const employer = await createEmployer();
  const { id, inviteCode } = await callDevRoute<OpeningFixture>('/fixtures/opening', {
    companyId: employer.user.companyId,
    customQuestions: [{ text: question, competency: 'communication' }],
  });
  await createReport(await createCandidate({ displayName: name }), {
    inviteCode,
    transcripts: [transcript],
  });

  await openConsole(page, employer, `/openings/${id}`);

  await expect(page.getByRole('link', { name })).toBeVisible();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('heading', { name: question })).toBeVisible();
  await expect(page.getByText(transcript).first()).toBeVisible();
  await expect(page.locator('#markup')).toHaveCount(0);
});

test('the video of the chosen answer plays', async ({ page }) => {
  await openOwnReport(page);

  await page.getByRole('button', { name: /^Q2/ }).click();
  const video = page.getByLabel('Video of answer 2');
  await video.press('Space');

  await expect(video).not.toHaveJSProperty('currentTime', 0);
});

test('a video that failed to load plays after Retry', async ({ page }) => {
  await openOwnReport(page);
  await page.route(/\/video\?/, (route) => route.abort());
  await page.getByRole('button', { name: /^Q2/ }).click();
  await expect(page.getByText('The video couldn’t be played')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await waitForVideo(page);
});

test('print shows every answer on white, without the controls', async ({ page }) => {
  await openOwnReport(page);

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('heading', { name: 'Transcript' })).toHaveCount(3);
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('button').or(page.getByRole('link'))).toHaveCount(0);
});
