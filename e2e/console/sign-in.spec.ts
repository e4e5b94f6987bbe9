import { expect, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import {
  callDevRoute,
  createCandidate,
  createPhoneNumber,
  getSignInCode,
  loadAccount,
} from '../support/accounts';
import { CONSOLE_URL, createStaff, expectAccessible, openConsole, test } from '../support/console';

async function requestCode(page: Page, accountType: string, phone: string): Promise<void> {
  await page.getByRole('radio', { name: accountType }).check();
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Verification code')).toBeVisible();
}

async function signIn(page: Page, accountType: string, phone: string): Promise<void> {
  await requestCode(page, accountType, phone);
  await page.getByLabel('Verification code').fill(await getSignInCode(phone));
}

test('an expert signs in and is pointed to the phone app', async ({ page }) => {
  const expert = await createStaff('expert');
  await page.goto(CONSOLE_URL);

  await signIn(page, 'Staff', expert.phone);

  await expect(page.getByText('Your work is in the phone app')).toBeVisible();
  await expectAccessible(page);
});

test('a new candidate signs in to their reports', async ({ page }) => {
  await page.goto(CONSOLE_URL);

  await signIn(page, 'Candidate', createPhoneNumber());

  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('a link to an employer’s page survives sign-in', async ({ page }) => {
  const { token } = await callDevRoute<{ token: string }>('/fixtures/company-admin', {});
  const { phone } = await loadAccount(token);
  await page.goto(`${CONSOLE_URL}/shared-reports`);

  await signIn(page, 'Employer', phone);

  await expect(page).toHaveURL(`${CONSOLE_URL}/shared-reports`);
  await expect(page.getByText('No shared reports yet')).toBeVisible();
});

test('an invalid number is explained beside the field', async ({ page }) => {
  await page.goto(CONSOLE_URL);

  await page.getByLabel('Phone number').fill('123');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Enter a valid phone number.');
  await expectAccessible(page);
});

test('a number without a staff account is refused as staff', async ({ page }) => {
  await page.goto(CONSOLE_URL);

  await signIn(page, 'Staff', createPhoneNumber());

  await expect(page.getByRole('alert')).toContainText('This number has no staff account.');
  await expectAccessible(page);
});

test('the language switch is saved to the account', async ({ page }) => {
  const candidate = await createCandidate();
  await openConsole(page, candidate);

  await page.getByRole('button', { name: '简体中文' }).click();

  await expect(page.getByRole('button', { name: '退出登录' })).toBeVisible();
  expect((await api.getMe({ client: candidate.client })).data.language).toBe('zh');
});

test('signing out revokes the token', async ({ page }) => {
  const candidate = await createCandidate();
  await openConsole(page, candidate);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(api.getMe({ client: candidate.client })).rejects.toMatchObject({ status: 401 });
});

test('a session that the server ends returns to sign-in with the reason', async ({ page }) => {
  const candidate = await createCandidate();
  await openConsole(page, candidate);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await api.signOut({ client: candidate.client });

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});
