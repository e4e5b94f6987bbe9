import { expect, test } from '@playwright/test';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { createReport } from '../support/reports';

test('a new report reaches the inbox live and opens from it', async ({ page }) => {
  const candidate = await createCandidate();
  await openApp(page, candidate, '/home');
  await page.getByText('No reports yet').waitFor();

  const { reportId } = await createReport(candidate);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread/ }).click();

  await expect(page).toHaveURL(`/reports/${reportId}`);
  await expect(page.getByRole('heading', { name: 'What worked' })).toBeVisible();
});

test('the player applies the chosen speed to another answer', async ({ page }) => {
  const candidate = await createCandidate();
  const { reportId } = await createReport(candidate);
  await openApp(page, candidate, `/reports/${reportId}`);

  await page.getByRole('button', { name: 'Playback speed, 1×' }).click();
  await page.getByRole('checkbox', { name: 'Q2' }).click();

  const video = page.getByLabel('Video of answer 2');
  await expect(video).toHaveJSProperty('readyState', 4);
  await expect(video).toHaveJSProperty('playbackRate', 1.5);
});

test('one tap opens practice for the weakest competency', async ({ page }) => {
  const candidate = await createCandidate();
  const { reportId } = await createReport(candidate, { focusCompetency: 'problem_solving' });
  await openApp(page, candidate, `/reports/${reportId}`);

  await page.getByRole('button', { name: 'Practise this skill' }).click();

  await expect(page).toHaveURL(/\/interviews\/new\?.*focusCompetency=problem_solving/);
});

test('a deleted report leaves the Reports tab', async ({ page }) => {
  const candidate = await createCandidate();
  await createReport(candidate);
  await openApp(page, candidate, '/reports');
  await page.getByRole('button', { name: /Backend Developer/ }).click();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No reports yet')).toBeVisible();
});
