import { expect, type Locator, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import {
  callDevRoute,
  createCandidate,
  createEmployer,
  signInThroughApi,
  type Account,
} from './accounts';
import { placeQuotaOrder } from './orders';

export const VIDEO_PATH = path.resolve(__dirname, '../../server/dev/media/answer-4s.mp4');

const QUESTION_HEADER =
  'Position code,Position (English),Position (Chinese),Industry,Competency,Question (English),Question (Chinese)';

export function buildQuestionFile(rows: string[]): {
  name: string;
  mimeType: string;
  buffer: Buffer;
} {
  const buffer = Buffer.from([QUESTION_HEADER, ...rows].join('\n'));
  return { name: 'questions.csv', mimeType: 'text/csv', buffer };
}

export function findRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}

export async function createPosition({ client }: Account): Promise<api.OperatorPosition> {
  const { data } = await api.createOperatorPosition({
    client,
    body: {
      code: `tea-host-${randomUUID().slice(0, 8)}`,
      title: { en: 'Tea House Host', zh: '茶馆接待' },
      industry: 'hospitality',
      aliases: [],
      competencies: ['teamwork', 'planning', 'integrity', 'learning', 'communication'],
    },
  });
  return data;
}

/** Returns a new candidate who has redeemed a gift for delivery to `address`. */
export async function redeemGift(recipient: string, address: string): Promise<Account> {
  const candidate = await createCandidate();
  const { client } = candidate;
  const { data: page } = await api.listRewards({ client });
  const gift = page.items.find(({ kind }) => kind === 'gift')!;
  await callDevRoute('/fixtures/points', { userId: candidate.user.id, delta: gift.cost });
  const deliveryAddress = { recipient, phone: candidate.phone, address };
  await api.redeemReward({
    client,
    path: { rewardId: gift.id },
    body: { id: randomUUID(), expectedCost: gift.cost, deliveryAddress },
  });
  return candidate;
}

/** Registers a company, and files a dispute against its credit code. */
export async function fileDispute(companyName: string, reason: string): Promise<void> {
  const admin = await createEmployer({ companyName });
  const { data: company } = await api.getMyCompany({ client: admin.client });
  const { client } = await signInThroughApi('employer');
  await api.fileDispute({ client, body: { creditCode: company.creditCode!, reason } });
}

/** Pays an order after its cancellation, which makes a refund due. */
export async function createDueRefund(companyName: string): Promise<void> {
  const admin = await createEmployer({ companyName });
  const request = { client: admin.client, path: { orderId: (await placeQuotaOrder(admin)).id } };
  const { data: charge } = await api.startPayment(request);
  await api.cancelOrder(request);
  await fetch(charge.paymentUrl, {
    method: 'POST',
    body: new URLSearchParams({ action: 'confirm' }),
  });
  await expect.poll(async () => (await api.getOrder(request)).data.refunds).toHaveLength(1);
}

export async function createFailedJob(error: string): Promise<void> {
  const payload = { answerId: randomUUID() };
  await callDevRoute('/fixtures/failed-job', { name: 'assess_answer', payload, error });
}
