import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createCandidate } from '../support/accounts';
import { createStaff, expectAccessible, openConsole, test } from '../support/console';
import {
  buildQuestionFile,
  createPosition,
  findRow,
  pressDialogButton,
  VIDEO_PATH,
} from '../support/operator';

test('an import names its bad row, and succeeds once the row is corrected', async ({ page }) => {
  const code = `import-${randomUUID().slice(0, 8)}`;
  const buildFile = (competency: string) =>
    buildQuestionFile([
      `${code},Tea Host,茶艺师,Hospitality,Teamwork,Who brews the tea?,谁来泡茶？`,
      `${code},,,,${competency},When do you order tea?,你何时订茶叶？`,
    ]);
  await openConsole(page, await createStaff('operator'), '/operator/questions/import');
  const importButton = page.getByRole('button', { name: 'Import', exact: true });

  await page.getByLabel('File to import').setInputFiles(buildFile('Charm'));
  await expect(findRow(page, 'Charm').getByRole('cell').first()).toHaveText('3');
  await expect(importButton).toBeDisabled();
  await expectAccessible(page);

  await page.getByLabel('File to import').setInputFiles(buildFile('Planning'));
  await expect(findRow(page, 'When do you order tea?')).toBeVisible();
  await expectAccessible(page);
  await importButton.click();
  await expect(page.getByText('questions.csv was imported')).toBeVisible();

  await page.getByRole('link', { name: 'Positions' }).click();
  await page.getByLabel('Search by title').fill(code);
  await expect(findRow(page, code).getByRole('cell').last()).toHaveText('2');
});

test('the downloaded template starts with a byte order mark', async ({ page }) => {
  await openConsole(page, await createStaff('operator'), '/operator/courses/import');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download template' }).click();

  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toMatch(/^\uFEFFCourse code,/);
});

test('an operator edits a question, whose markup shows as text, and retires it', async ({
  page,
}) => {
  const operator = await createStaff('operator');
  const { id: positionId } = await createPosition(operator);
  await api.createOperatorQuestion({
    client: operator.client,
    path: { positionId },
    body: { competency: 'teamwork', text: { en: 'Who brews the tea?', zh: '谁来泡茶？' } },
  });
  const editedText = 'What does <img src=x> do?';
  await openConsole(page, operator, `/operator/positions/${positionId}`);

  await findRow(page, 'Who brews the tea?').getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Question (English)').fill(editedText);
  await expectAccessible(page);
  await pressDialogButton(page, 'Save');
  await findRow(page, editedText).getByRole('button', { name: 'Retire' }).click();

  await expect(page.getByText('0 questions')).toBeVisible();
  await page.getByRole('radio', { name: 'Retired' }).check();
  await expect(findRow(page, editedText)).toBeVisible();
});

test('an operator adds a position', async ({ page }) => {
  await openConsole(page, await createStaff('operator'));

  await page.getByRole('button', { name: 'Add position' }).click();
  await page.getByLabel('Title (English)').fill('Kite Maker');
  await page.getByLabel('Title (Chinese)').fill('风筝制作师');
  await page.getByLabel('Code', { exact: true }).fill(`kite-${randomUUID().slice(0, 8)}`);
  for (const name of ['Teamwork', 'Planning', 'Integrity', 'Learning', 'Adaptability']) {
    await page.getByRole('checkbox', { name }).check();
  }
  await expectAccessible(page);
  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Kite Maker' })).toBeVisible();
});

test('closing an edited form asks first', async ({ page }) => {
  await openConsole(page, await createStaff('operator'));
  await page.getByRole('button', { name: 'Add position' }).click();
  await page.getByLabel('Title (English)').fill('Kite Maker');

  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await pressDialogButton(page, 'Cancel');

  await expect(page.getByLabel('Title (English)')).toHaveValue('Kite Maker');
});

test('an operator publishes a course with an uploaded video', async ({ page }) => {
  await openConsole(page, await createStaff('operator'), '/operator/courses');
  const fillFields = async (values: Record<string, string>) => {
    for (const [label, value] of Object.entries(values)) await page.getByLabel(label).fill(value);
    await expectAccessible(page);
    await pressDialogButton(page, 'Save');
  };

  await page.getByRole('button', { name: 'Add course' }).click();
  await fillFields({
    'Title (English)': 'Handover',
    'Title (Chinese)': '交接班',
    'Summary (English)': 'In five minutes.',
    'Summary (Chinese)': '五分钟。',
  });
  await page.getByRole('button', { name: 'Add lesson' }).click();
  await fillFields({
    'Title (English)': 'Three lists',
    'Title (Chinese)': '三张清单',
    'Text (English)': 'Write them down.',
    'Text (Chinese)': '写下来。',
  });
  await findRow(page, 'Three lists').getByRole('button', { name: 'Media' }).click();
  await page.getByLabel('Upload: File (English)').setInputFiles(VIDEO_PATH);
  await expect(page.locator('video')).toBeVisible();
  await expectAccessible(page);
  await pressDialogButton(page, 'Done');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Unpublish' })).toBeVisible();
  await expectAccessible(page);

  const { client } = await createCandidate();
  const courseId = page.url().split('/').at(-1)!;
  const { data: course } = await api.getCourse({ client, path: { courseId } });
  expect(course.lessons).toMatchObject([{ title: 'Three lists', kind: 'video' }]);
});
