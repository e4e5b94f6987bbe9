import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { callDevRoute, createCandidate, loadAccount } from '../support/accounts';
import { openApp } from '../support/app';

test('a candidate writes a resume, reads a tip and is coached by an expert', async ({ page }) => {
  await openApp(page, await createCandidate(), '/resume');
  await page.getByRole('button', { name: 'Add a job' }).click();
  await page.getByRole('textbox', { name: 'Job title' }).fill('Shop assistant');
  await page.getByRole('textbox', { name: 'What you did' }).fill('Responsible for the till');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('radio', { name: 'Tips' }).click();
  await expect(page.getByText('“Responsible for” does not say what you did.')).toBeVisible();

  await page.getByRole('button', { name: 'Request coaching' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await page.waitForURL(/\/threads\/.+/);
  const path = { threadId: page.url().split('/').pop() };

  const { token } = await callDevRoute('/fixtures/account', { role: 'expert' });
  const { client } = await loadAccount(token);
  await api.claimThread({ client, path });
  const { data: messages } = await api.listMessages({ client, path });
  const messageId = messages.items[0].id;
  const { data: resume } = await api.getAttachedResume({ client, path: { ...path, messageId } });
  expect(resume.experience[0].details).toBe('Responsible for the till');

  await api.sendMessage({
    client,
    path: { ...path, messageId: crypto.randomUUID() },
    body: { kind: 'text', text: 'Say how many customers a day.' },
  });
  await expect(page.getByText('Say how many customers a day.')).toBeVisible();
});
