import { expect, test } from '@playwright/test';

import { callDevRoute, createCandidate, createPhoneNumber } from '../support/accounts';
import { completeProfile, openApp, signInThroughUi } from '../support/app';

async function signInAsNewCandidate(page) {
  await signInThroughUi(page, 'candidate', createPhoneNumber());
  await completeProfile(page, 'Second Person');
}

test('signing out and in as another user shows nothing of the first', async ({ page }) => {
  await page.goto('/');
  const phone = createPhoneNumber();
  const first = await callDevRoute('/fixtures/account', {
    role: 'candidate',
    phone,
    displayName: 'First Person',
  });
  await callDevRoute('/fixtures/report', { candidateId: first.id });
  await signInThroughUi(page, 'candidate', phone);
  await expect(page.getByText('Backend Developer').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInAsNewCandidate(page);

  await expect(page.getByText('Start your first interview')).toBeVisible();
  await expect(page.getByText(/First Person|Backend Developer/)).toHaveCount(0);
});

test('deleting the account returns to Welcome', async ({ page }) => {
  await openApp(page, await createCandidate(), '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('checkbox', { name: 'I know this is permanent' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
});
