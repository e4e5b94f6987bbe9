import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { addApplicant, createOpeningFixture } from '../hiring/fixtures';
import { createEmployer, createPhoneNumber, listSmsMessages } from '../support/accounts';
import { expectAccessible, openConsole, test } from '../support/console';

/** Opens the Invite tab of a new opening and chooses a CSV file. Returns the invite code. */
async function chooseNameList(page: Page, csv: string): Promise<string> {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await openConsole(page, employer, `/openings/${opening.id}/invite`);
  const file = { name: 'names.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await page.getByLabel('Choose a name list').setInputFiles(file);
  return opening.inviteCode;
}

test('the people in a file are invited by SMS and join the table', async ({ page }) => {
  const phone = createPhoneNumber();
  const inviteCode = await chooseNameList(page, `Name,Phone\n林悦,${phone}\n`);

  await page.getByRole('button', { name: 'Send 1 invitation' }).click();
  await expect(page.getByText('1 invitation is on its way')).toBeVisible();
  await page.getByRole('link', { name: 'Candidates', exact: true }).click();

  await expect(page.getByRole('row', { name: /林悦/ })).toContainText('Invited');
  await expect.poll(async () => (await listSmsMessages(phone))[0]?.text).toContain(inviteCode);
});

test('the preview names the row of an invalid number', async ({ page }) => {
  await chooseNameList(page, `Name,Phone\nLin Yue,${createPhoneNumber()}\nMia Chen,12345\n`);

  await page.getByRole('radio', { name: 'Errors 1' }).check();

  await expect(page.getByRole('cell')).toHaveText(['3', /12345/, /Not a valid number/]);
  await expectAccessible(page);
});

test('an empty file is refused beside the file input', async ({ page }) => {
  await chooseNameList(page, '');

  await expect(page.getByRole('alert')).toContainText('names.csv');
});

test('the export holds the filtered rows, in a form that Excel reads', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer, 'Payments Engineer');
  await addApplicant(opening, '陈思远');
  await addApplicant(opening, 'Mia Chen');
  await openConsole(page, employer, `/openings/${opening.id}`);
  await page.getByRole('searchbox').fill('陈思远');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['陈思远']);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const download = await downloadEvent;
  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\n');
  expect(download.suggestedFilename()).toMatch(/^Payments Engineer \d{4}-\d\d-\d\d\.csv$/);
  expect(lines).toEqual([expect.stringMatching(/^\uFEFF/), expect.stringContaining('陈思远')]);
});
