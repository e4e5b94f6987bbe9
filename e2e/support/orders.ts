import { expect, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import {
  callDevRoute,
  createCandidate,
  createEmployer,
  loadAccount,
  type Account,
} from './accounts';

export interface Applicant {
  admin: Account;
  candidate: Account;
  positionId: string;
}

export async function createRoleAccount(role: api.Role, options: object = {}): Promise<Account> {
  const { token } = await callDevRoute<{ token: string }>('/fixtures/account', {
    role,
    ...options,
  });
  return loadAccount(token);
}

/** A company and a candidate who has completed an interview for it. */
export async function createApplicant(language: api.Language = 'en'): Promise<Applicant> {
  const admin = await createEmployer({ language });
  const candidate = await createCandidate({ language });
  const { inviteCode, positionId } = await callDevRoute<{ inviteCode: string; positionId: string }>(
    '/fixtures/opening',
    { companyId: admin.user.companyId },
  );
  await callDevRoute('/fixtures/report', { candidateId: candidate.user.id, inviteCode });
  return { admin, candidate, positionId };
}

export async function requestConsent({
  admin,
  candidate,
  positionId,
}: Applicant): Promise<api.ConsentRequest> {
  const { data } = await api.requestConsent({
    client: admin.client,
    body: {
      requestId: randomUUID(),
      candidateId: candidate.user.id,
      positionId,
      checkTypes: ['identity', 'education'],
    },
  });
  return data;
}

export async function placeQuotaOrder({ client }: Account): Promise<api.Order> {
  const body = { orderId: randomUUID(), pack: 'quota_50', amountFen: 39_900 } as const;
  return (await api.placeQuotaOrder({ client, body })).data;
}

/** Starts a charge and submits the fake gateway's page with `action`. */
export async function settleOrder(
  { client }: Account,
  orderId: string,
  action: 'confirm' | 'refuse',
): Promise<void> {
  const { data } = await api.startPayment({ client, path: { orderId } });
  const response = await fetch(data.paymentUrl, {
    method: 'POST',
    body: new URLSearchParams({ action }),
  });
  expect(response.status).toBe(200);
}

/** Presses Pay on the Payment screen, then `buttonName` on the page that opens. */
export async function payThroughUi(page: Page, buttonName: string): Promise<void> {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Pay ¥/ }).click();
  const popup = await popupEvent;
  await popup.getByRole('button', { name: buttonName }).click();
  await expect(popup.getByRole('status')).toBeVisible();
  await popup.close();
}
