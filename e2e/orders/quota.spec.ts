import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { payThroughUi } from '../support/orders';

test('an admin buys quota after a refused payment', async ({ page }) => {
  const admin = await createEmployer();
  await openApp(page, admin, '/quota');
  await page.getByRole('radio', { name: /50 downloads/ }).click();
  await page.getByRole('button', { name: 'Continue to payment' }).click();

  await payThroughUi(page, 'Refuse payment');
  await expect(page.getByText('Payment failed')).toBeVisible();
  await payThroughUi(page, 'Confirm payment');

  await expect(page.getByText('50 downloads added to your quota.')).toBeVisible();
  expect((await api.getMyCompany({ client: admin.client })).data.downloadQuota).toBe(50);
});
