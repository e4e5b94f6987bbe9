import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import { createEmployer, createPhoneNumber, signInThroughApi } from '../support/accounts';
import { createStaff, expectAccessible, openConsole, test } from '../support/console';
import {
  createDueRefund,
  createFailedJob,
  fileDispute,
  findRow,
  pressDialogButton,
  redeemGift,
} from '../support/operator';

const createName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 8)}`;

test('a redeemed gift appears without a reload, and is shipped', async ({ page }) => {
  const address = createName('Park Road');
  await openConsole(page, await createStaff('operator'), '/operator/gifts');
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expectAccessible(page);

  const { client } = await redeemGift('Lin Yue', address);
  await findRow(page, address).getByRole('button', { name: 'Ship' }).click();
  await page.getByLabel('Carrier and tracking number').fill('SF 1234');
  await expectAccessible(page);
  await pressDialogButton(page, 'Mark as shipped');

  await expect(findRow(page, address)).toBeHidden();
  const { data } = await api.listRedemptions({ client });
  expect(data.items).toMatchObject([{ status: 'shipped', note: 'SF 1234' }]);
});

test('verifying a company gives it 5 downloads and enters the audit log', async ({ page }) => {
  const companyName = createName('<b>Farsail</b>');
  const { client } = await createEmployer({ companyName });
  await openConsole(page, await createStaff('operator'), '/operator/companies');

  await page.getByLabel('Search by name').fill(companyName);
  await findRow(page, companyName).getByRole('button', { name: 'Verify' }).click();
  await pressDialogButton(page, 'Verify');
  await expect(findRow(page, companyName).getByText('Verified', { exact: true })).toBeVisible();
  await expectAccessible(page);

  expect((await api.getMyCompany({ client })).data.downloadQuota).toBe(5);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(findRow(page, companyName)).toContainText('Company verified');
  await expectAccessible(page);
});

test('upholding a dispute suspends the company', async ({ page }) => {
  const companyName = createName('Harbor');
  await fileDispute(companyName, 'This code is on our business licence.');
  await openConsole(page, await createStaff('operator'), '/operator/disputes');
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expectAccessible(page);

  await findRow(page, companyName).getByRole('button', { name: 'Uphold' }).click();
  await page.getByLabel('What you checked').fill('Saw the licence');
  await pressDialogButton(page, 'Uphold');
  await page.getByRole('link', { name: 'Companies' }).click();
  await page.getByLabel('Search by name').fill(companyName);

  await expect(findRow(page, companyName)).toContainText('Suspended');
});

test('an added expert can sign in', async ({ page }) => {
  const [name, phone] = [createName('Grace'), createPhoneNumber()];
  await openConsole(page, await createStaff('operator'), '/operator/staff');

  await page.getByRole('button', { name: 'Add staff member' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByRole('dialog').locator('[type=tel]').fill(phone);
  await pressDialogButton(page, 'Add');

  await expect(findRow(page, name)).toContainText('HR expert');
  expect((await signInThroughApi('staff', { phone })).user.role).toBe('expert');
});

test('a refund that is marked as refunded moves to Refunded', async ({ page }) => {
  const companyName = createName('Northwind');
  await createDueRefund(companyName);
  await openConsole(page, await createStaff('operator'), '/operator/refunds');
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expectAccessible(page);

  await findRow(page, companyName).getByRole('button', { name: 'Mark as refunded' }).click();
  await pressDialogButton(page, 'Mark as refunded');
  await expect(findRow(page, companyName)).toBeHidden();
  await page.getByRole('radio', { name: 'Refunded' }).check();

  await expect(findRow(page, companyName)).toContainText('¥399');
});

test('a retried job leaves the list', async ({ page }) => {
  const error = createName('timeout');
  await createFailedJob(error);
  await openConsole(page, await createStaff('operator'), '/operator/failed-jobs');
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expectAccessible(page);

  await findRow(page, error).getByRole('button', { name: 'Retry' }).click();

  await expect(findRow(page, error)).toBeHidden();
});

test('a price in yuan is saved in fen', async ({ page }) => {
  const operator = await createStaff('operator');
  // Other flows order at the starting prices, so the request does not reach the server.
  await page.route('**/operator/prices/identity', (route) => route.fulfill({ status: 204 }));
  await openConsole(page, operator, '/operator/prices');
  await findRow(page, 'Identity check').getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Price in yuan').fill('19.99');

  const requestEvent = page.waitForRequest('**/operator/prices/identity');
  await pressDialogButton(page, 'Save');

  expect((await requestEvent).postDataJSON()).toEqual({ amountFen: 1999 });
});

test('an operator adds a hidden reward', async ({ page }) => {
  const name = createName('Mug');
  await openConsole(page, await createStaff('operator'), '/operator/rewards');

  await page.getByRole('button', { name: 'Add reward' }).click();
  for (const label of [
    'Name (English)',
    'Name (Chinese)',
    'Description (English)',
    'Description (Chinese)',
  ]) {
    await page.getByLabel(label).fill(name);
  }
  await page.getByLabel('Stock').fill('12');
  await page.getByLabel('Show in the app').uncheck();
  await expectAccessible(page);
  await pressDialogButton(page, 'Save');

  await expect(findRow(page, name)).toContainText('12Hidden');
});

for (const path of [
  'positions',
  'questions',
  'questions/import',
  'courses',
  'courses/import',
  'rewards',
  'prices',
  'staff',
]) {
  test(`${path} has no serious accessibility violation`, async ({ page }) => {
    await openConsole(page, await createStaff('operator'), `/operator/${path}`);
    await page.getByRole('heading', { level: 1 }).waitFor();

    await expectAccessible(page);
  });
}
