import { expect, test } from '@playwright/test';

import { callDevRoute, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { payThroughUi, placeQuotaOrder } from '../support/orders';

test('cancels an order that is still unpaid after 31 minutes', async ({ page }) => {
  const admin = await createEmployer();
  const order = await placeQuotaOrder(admin);
  await openApp(page, admin, `/orders/${order.id}/payment`);
  await payThroughUi(page, 'Stay silent');
  await expect(page.getByRole('heading', { name: 'Waiting for confirmation' })).toBeVisible();

  await callDevRoute('/clock', { advanceMs: 31 * 60_000 });
  await callDevRoute('/cron/cancel_expired_orders', {});

  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  await page.getByRole('button', { name: 'Order again' }).click();
  await expect(page.getByRole('timer')).toHaveText(/(30:00|29:\d\d) left to pay/);
});
