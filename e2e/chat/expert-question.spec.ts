import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { askQuestion, createExpert, sendText, typeAndSend } from '../support/chat';

test("an expert answers an employer's question and closes it", async ({ page, browser }) => {
  const question = 'Can we extend a probation period by two months?';
  const expertPage = await browser.newPage();
  await openApp(expertPage, await createExpert(), '/expert/queue');
  await openApp(page, await createEmployer(), '/employer/chat');

  await page.getByRole('button', { name: 'Ask an expert' }).first().click();
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(page.getByText('You’re in the queue. Experts are online now.')).toBeVisible();

  await expertPage.getByRole('checkbox', { name: 'Q&A' }).click();
  await expertPage.getByRole('button', { name: `Claim: ${question}` }).click();
  await expect(page.getByText('Online now', { exact: true })).toBeVisible();
  await typeAndSend(expertPage, 'Please send me the contract.');
  await expect(
    page.getByText('Please send me the contract.').filter({ visible: true }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Attach' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Document/ }).click();
  await (
    await fileChooser
  ).setFiles({
    name: '劳动合同.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  const download = expertPage.waitForEvent('download');
  await expertPage.getByRole('button', { name: /^劳动合同\.pdf/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('%PDF-1.7');

  await expertPage.getByRole('button', { name: 'Manage conversation' }).click();
  await expertPage.getByRole('button', { name: /^Close conversation/ }).click();
  await expertPage.getByRole('button', { name: 'Close conversation', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Ask another question' })).toBeVisible();
  await expertPage.close();
});

test('a long thread opens at its end and pages back to its start', async ({ page }) => {
  const [employer, expert] = await Promise.all([createEmployer(), createExpert()]);
  const threadId = await askQuestion(employer, 'Which clauses are mandatory?', expert);
  for (let index = 1; index <= 100; index += 1) await sendText(expert, threadId, `Clause ${index}`);

  await openApp(page, employer, `/threads/${threadId}`);
  await expect(page.getByText('Clause 100')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(page.getByText('Which clauses are mandatory?')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(page.getByText('Clause 100')).toBeInViewport();
  await sendText(expert, threadId, 'That is the whole list');
  await expect(page.getByText('That is the whole list')).toBeInViewport();
});
