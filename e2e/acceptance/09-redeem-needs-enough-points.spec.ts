import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { callDevRoute, createCandidate } from '../support/accounts';
import { openApp } from '../support/app';

test('Redeem is disabled at 15 points, and enabled after an interview', async ({ page }) => {
  const candidate = await createCandidate();
  await callDevRoute('/fixtures/points', { userId: candidate.user.id, delta: 15 });
  await openApp(page, candidate, '/rewards');
  await page.getByRole('button', { name: /Priority resume coaching 20 points/ }).click();

  const redeemButton = page.getByRole('button', { name: 'Redeem', exact: true });
  await expect(redeemButton).toBeDisabled();
  await expect(page.getByText('5 more points needed').filter({ visible: true })).toBeVisible();

  await callDevRoute('/fixtures/report', { candidateId: candidate.user.id });
  await expect(redeemButton).toBeEnabled();

  await redeemButton.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Redeem' }).click();
  await expect(page.getByRole('button', { name: 'Open chat' })).toBeVisible();
  expect((await api.getPoints({ client: candidate.client })).data.balance).toBe(5);
});
