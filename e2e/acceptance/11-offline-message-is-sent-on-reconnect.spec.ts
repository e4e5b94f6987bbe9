import { expect, test, type Page } from '@playwright/test';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { askQuestion, createExpert, listTexts, sendText, typeAndSend } from '../support/chat';

const QUESTION = 'How do I negotiate?';
const SEND_URL = '**/threads/*/messages/*';

async function openConversation(page: Page) {
  const [candidate, expert] = await Promise.all([createCandidate(), createExpert()]);
  const threadId = await askQuestion(candidate, QUESTION, expert);
  await openApp(page, candidate, `/threads/${threadId}`);
  await expect(page.getByText('Grace Chen joined the conversation')).toBeVisible();
  return { expert, threadId };
}

test('messages written offline are sent on reconnect, in order', async ({ page, context }) => {
  const { expert, threadId } = await openConversation(page);
  await context.setOffline(true);
  await typeAndSend(page, 'The offer is 18k');
  await typeAndSend(page, 'I hoped for 22k');
  await expect(page.getByText('Waiting for connection')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(/· Sent$/)).toHaveCount(2);
  expect(await listTexts(expert, threadId)).toEqual([
    QUESTION,
    'The offer is 18k',
    'I hoped for 22k',
  ]);
});

test('a failed message is resent with a tap', async ({ page }) => {
  const { expert, threadId } = await openConversation(page);
  await page.route(SEND_URL, (route) => route.abort(), { times: 1 });
  await typeAndSend(page, 'The offer is 18k');

  await page.getByRole('button', { name: 'Not sent. Tap to resend' }).click();

  await expect(page.getByText(/· Sent$/)).toHaveCount(2);
  expect(await listTexts(expert, threadId)).toEqual([QUESTION, 'The offer is 18k']);
});

test('a message whose response was lost appears once', async ({ page }) => {
  const { expert, threadId } = await openConversation(page);
  await page.route(SEND_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await typeAndSend(page, 'The offer is 18k');

  await expect(page.getByText(/· Sent$/)).toHaveCount(2);
  await expect(page.getByText('The offer is 18k')).toHaveCount(1);
  expect(await listTexts(expert, threadId)).toEqual([QUESTION, 'The offer is 18k']);
});

test('replies that arrived while offline appear on reconnect, in order', async ({
  page,
  context,
}) => {
  const { expert, threadId } = await openConversation(page);
  await context.setOffline(true);
  const replies = ['Step 1: find the market rate', 'Step 2: name a range'];
  for (const reply of replies) await sendText(expert, threadId, reply);

  await context.setOffline(false);

  await expect(page.getByText(/^Step \d/)).toHaveText(replies);
});
