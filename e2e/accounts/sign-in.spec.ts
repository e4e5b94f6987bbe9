import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate, createEmployer, createPhoneNumber } from '../support/accounts';
import { completeProfile, openApp, signInThroughUi } from '../support/app';

test('a link survives sign-in and Profile', async ({ page }) => {
  await page.goto('/reports');

  await signInThroughUi(page, 'candidate', createPhoneNumber());
  await completeProfile(page, 'Lin Yue');

  await expect(page).toHaveURL('/reports');
});

test('a new employer reaches Company Setup', async ({ page }) => {
  await page.goto('/');

  await signInThroughUi(page, 'employer', createPhoneNumber());

  await expect(page).toHaveURL('/company-setup');
});

test('a candidate’s link takes an employer to Employer Home', async ({ page }) => {
  await openApp(page, await createEmployer(), '/reports');

  await expect(page).toHaveURL('/employer/home');
});

test('a revoked token returns the user to Welcome', async ({ page }) => {
  const candidate = await createCandidate();
  await openApp(page, candidate);
  await expect(page).toHaveURL('/home');

  await api.signOut({ client: candidate.client });

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});
