import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createCandidate, createCreditCode, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { addApplicant, applyToOpening, createOpeningFixture } from './fixtures';

test('a recruiter decides on one candidate after another', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await addApplicant(opening, 'Priya Nair', ['strong']);
  await addApplicant(opening, 'Marcus Tan', ['weak']);
  await openApp(page, employer, `/openings/${opening.id}`);

  await page.getByRole('button', { name: /Priya Nair/ }).click();
  await page.getByRole('button', { name: 'Shortlist', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.getByRole('button', { name: 'Next candidate' }).click();
  await expect(page.getByRole('heading', { name: 'Marcus Tan' })).toBeVisible();
  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Back to candidates' }).click();

  await expect(page.getByRole('button', { name: /Priya Nair.*Shortlisted/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Marcus Tan.*Rejected/ })).toBeVisible();
});

test('the export holds the searched rows, with a byte order mark', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await addApplicant(opening, '王雨桐');
  await addApplicant(opening, 'Marcus Tan');
  await openApp(page, employer, `/openings/${opening.id}`);
  await page.getByRole('searchbox').fill('雨桐');
  await expect(page.getByRole('button', { name: /Marcus Tan/ })).toBeHidden();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFName,Phone,.*\r\n王雨桐,\(\+86\) 139\d{8},.*\r\n$/);
});

test("a recruiter's rating answers a request for human review", async ({ page, browser }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  const candidate = await createCandidate();
  const { reportId } = await applyToOpening(candidate, opening);
  const employerPage = await browser.newPage();
  await openApp(employerPage, employer, `/openings/${opening.id}`);
  await openApp(page, candidate, `/reports/${reportId}`);

  await page.getByRole('button', { name: /Request human review/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await employerPage.getByRole('button', { name: /Lin Yue.*Human review requested/ }).click();
  await employerPage.getByRole('radio', { name: '4 stars' }).click();

  await expect(page.getByText('Reviewed by a person')).toBeVisible();
});

test('a shared report reaches the company, and leaves when revoked', async ({ page, browser }) => {
  const candidate = await createCandidate();
  const { reportId } = await applyToOpening(
    candidate,
    await createOpeningFixture(await createEmployer()),
  );
  const companyName = `Northwind ${createCreditCode()}`;
  const employerPage = await browser.newPage();
  await openApp(employerPage, await createEmployer({ companyName }), '/shared-reports');
  await openApp(page, candidate, `/reports/${reportId}`);

  await page.getByRole('button', { name: /Share to employer/ }).click();
  await page.getByRole('searchbox').fill(companyName);
  await page.getByRole('button', { name: /Northwind.*Unverified/ }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(employerPage.getByRole('button', { name: /Lin Yue/ })).toBeVisible();

  await page.getByRole('button', { name: /Stop sharing with/ }).click();
  await page.getByRole('button', { name: 'Stop sharing', exact: true }).click();
  await expect(employerPage.getByText('No shared reports yet')).toBeVisible();
});
