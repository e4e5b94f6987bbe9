import type { Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import { callDevRoute, loadAccount, type Account } from './accounts';

export async function createExpert(
  displayName = 'Grace Chen',
  language: api.Language = 'en',
): Promise<Account> {
  const options = { role: 'expert', displayName, language };
  return loadAccount((await callDevRoute<{ token: string }>('/fixtures/account', options)).token);
}

/** Returns the thread's id. With `expert`, the thread is claimed too. */
export async function askQuestion(owner: Account, text: string, expert?: Account): Promise<string> {
  const threadId = randomUUID();
  await api.askExpert({ client: owner.client, body: { threadId, text } });
  if (expert) await api.claimThread({ client: expert.client, path: { threadId } });
  return threadId;
}

export async function sendContent(
  { client }: Account,
  threadId: string,
  body: api.MessageContent,
): Promise<void> {
  await api.sendMessage({ client, path: { threadId, messageId: randomUUID() }, body });
}

export function sendText(sender: Account, threadId: string, text: string): Promise<void> {
  return sendContent(sender, threadId, { kind: 'text', text });
}

export async function listTexts({ client }: Account, threadId: string): Promise<string[]> {
  const { data } = await api.listMessages({ client, path: { threadId } });
  return data.items.flatMap(({ text }) => text ?? []);
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
