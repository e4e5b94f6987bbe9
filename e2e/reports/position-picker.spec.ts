import { expect, test } from '@playwright/test';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { API_URL } from '../support/environment';

for (const searchText of ['senior java engineer', 'Java开发', 'jvaa developer']) {
  test(`"${searchText}" finds Java Developer`, async ({ page }) => {
    await openApp(page, await createCandidate(), '/positions');

    await page.getByRole('searchbox').fill(searchText);

    const firstResult = page.getByRole('button', { name: /questions$/ }).first();
    await expect(firstResult).toHaveAccessibleName(/^Java Developer/);
  });
}

test('the stored list serves a launch that cannot download it', async ({ page }) => {
  await openApp(page, await createCandidate(), '/positions');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('positionList')),
  );
  await page.route(`${API_URL}/positions`, (route) => route.abort());

  await page.reload();
  await page.getByRole('searchbox').fill('nurse icu');

  await expect(page.getByRole('button', { name: /^ICU Nurse/ })).toBeVisible();
});
