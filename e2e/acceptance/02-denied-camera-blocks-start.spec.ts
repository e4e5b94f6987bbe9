import { expect, test } from '@playwright/test';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { getPracticeHref } from '../support/interview';

// Chromium denies every permission that is not listed.
test.use({ permissions: ['microphone'] });

test('Prep explains a denied camera, offers Settings and disables Start', async ({ page }) => {
  const candidate = await createCandidate();

  await openApp(page, candidate, await getPracticeHref(candidate));

  await expect(page.getByText('Camera access needed')).toBeVisible();
  await expect(page.getByText(/Your answers are recorded on video/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start interview' })).toBeDisabled();
});
