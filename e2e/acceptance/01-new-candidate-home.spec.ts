import { expect, test } from '@playwright/test';

import { createPhoneNumber } from '../support/accounts';
import { completeProfile, signInThroughUi } from '../support/app';

test('a new candidate sees no reports, 0 points and the first-interview prompt', async ({
  page,
}) => {
  await page.goto('/');
  await signInThroughUi(page, 'candidate', createPhoneNumber());
  await completeProfile(page, 'Lin Yue');

  await expect(page.getByRole('heading', { name: 'Start your first interview' })).toBeVisible();
  await expect(page.getByText('No reports yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /^0 points/ })).toBeVisible();
});
