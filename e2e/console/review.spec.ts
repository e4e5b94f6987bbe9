import { expect, type Page } from '@playwright/test';

import { addApplicant, createOpeningFixture } from '../hiring/fixtures';
import { createEmployer } from '../support/accounts';
import { openConsole, test } from '../support/console';

const getRow = (page: Page, name: string) => page.getByRole('row').filter({ hasText: name });
const expectOpenReport = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name })).toBeVisible();

test.beforeEach(async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await addApplicant(opening, 'Mia Chen', ['weak']);
  await addApplicant(opening, 'Ethan Park', ['strong']);
  await openConsole(page, employer, `/openings/${opening.id}`);
  await expectOpenReport(page, 'Ethan Park');
});

test('J and K open the next and the previous candidate', async ({ page }) => {
  await page.keyboard.press('j');
  await expectOpenReport(page, 'Mia Chen');

  await page.keyboard.press('k');
  await expectOpenReport(page, 'Ethan Park');
});

test('S shortlists the open candidate', async ({ page }) => {
  await page.keyboard.press('s');

  await expect(getRow(page, 'Ethan Park')).toContainText('Shortlisted');
});

test('R rejects the open candidate, and U undoes it', async ({ page }) => {
  await page.keyboard.press('r');
  await expect(getRow(page, 'Ethan Park')).toContainText('Rejected');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();

  await page.keyboard.press('u');
  await expect(getRow(page, 'Ethan Park')).toContainText('To review');
});

test('J continues after a decision removes the row from New reports', async ({ page }) => {
  await page.getByRole('link', { name: 'New reports' }).click();
  await page.waitForURL(/new-reports\/.+/);
  await page.getByRole('button', { name: 'Shortlist' }).click();
  await expect(getRow(page, 'Ethan Park')).toHaveCount(0);

  await page.keyboard.press('j');

  await expectOpenReport(page, 'Mia Chen');
});

test('a note is saved without its letters acting as shortcuts', async ({ page }) => {
  await page.getByLabel('Note', { exact: true }).pressSequentially('just right');
  await page.getByRole('button', { name: 'Add a note' }).click();

  await expect(page.getByRole('paragraph').filter({ hasText: 'just right' })).toBeVisible();
  await expect(getRow(page, 'Ethan Park')).toContainText('To review');
});

test('an unsaved note survives a look at another candidate', async ({ page }) => {
  await page.getByLabel('Note', { exact: true }).fill('Ask about on-call');

  await getRow(page, 'Mia Chen').click();
  await expectOpenReport(page, 'Mia Chen');
  await getRow(page, 'Ethan Park').click();

  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Ask about on-call');
});

test('a rating shows in the table', async ({ page }) => {
  await page.getByRole('button', { name: '4 stars' }).click();

  await expect(getRow(page, 'Ethan Park')).toContainText('Team rating 4.0 of 5');
});

test('a decision made offline fails visibly', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByText('This page updates when you reconnect.')).toBeVisible();

  await page.keyboard.press('s');

  await expect(page.getByText('You’re offline. Reconnect and try again.')).toBeVisible();
});
