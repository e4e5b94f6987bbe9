import { expect, test, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { answerQuestions, startInterview } from '../support/interview';

const CUSTOM_QUESTIONS = ['Why do you want to work on payments?', 'How would you retry a refund?'];

/** Starts on an empty Employer Home, and returns the invite code as the screen shows it. */
async function createPosition(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Create a position' }).click();
  await page.getByRole('button', { name: 'Position', exact: true }).click();
  await page.getByRole('searchbox').fill('Backend Developer');
  await page.getByRole('button', { name: /^Backend Developer,/ }).click();
  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('radio', { name: 'Shanghai' }).click();
  for (const question of CUSTOM_QUESTIONS) {
    await page.getByRole('button', { name: 'Write one' }).click();
    await page.getByRole('textbox', { name: 'Question', exact: true }).fill(question);
    await page.getByRole('button', { name: 'Add question' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(page.getByText('2 of yours, 3 from the bank')).toBeVisible();
  await page.getByRole('button', { name: 'Save and get invite link' }).click();
  return page.getByText(/^[2-9A-Z]{4} [2-9A-Z]{4}$/).innerText();
}

test('an invite code gives both custom questions and 3 platform questions', async ({ page }) => {
  const employer = await createEmployer();
  await openApp(page, employer);
  const inviteCode = await createPosition(page);

  await openApp(page, await createCandidate(), '/invite');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get ready' }).click();
  await startInterview(page);
  const questions = await answerQuestions(page);

  const { client } = employer;
  const { data: openings } = await api.listOpenings({ client });
  const path = { positionId: openings.items[0]!.position.id };
  const { data: bank } = await api.listBankQuestions({ client, path });
  expect(questions).toHaveLength(5);
  expect(questions.slice(0, 2)).toEqual(CUSTOM_QUESTIONS);
  expect(bank.map(({ text }) => text.en)).toEqual(expect.arrayContaining(questions.slice(2)));
});
