import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { openApp } from '../support/app';
import { createAdminWithQuota, createPoolMember, submitKeyword } from '../support/pool';

test('quota 1 pays for A, A again is free, and B prompts Buy quota', async ({ page }) => {
  const members = [
    await createPoolMember({ displayName: 'Ada Chen', skills: ['Fortran'] }),
    await createPoolMember({ displayName: 'Ben Zhou', skills: ['Prolog'] }),
  ];
  await openApp(page, await createAdminWithQuota(1), '/employer/talent');
  const downloadButton = page.getByRole('button', { name: 'Download', exact: true });

  await submitKeyword(page, 'Fortran');
  await expect(downloadButton).toHaveCount(1);
  await downloadButton.click();
  await page.getByRole('button', { name: 'Use 1 download' }).click();
  await expect(page.getByText('Ada Chen')).toBeVisible();

  await page.getByRole('button', { name: /Download again/ }).click();
  await expect(page.getByText('Profile updated. No quota used.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: '0 downloads left' })).toBeVisible();

  await submitKeyword(page, 'Prolog');
  await downloadButton.click();
  await expect(page.getByText('No downloads left')).toBeVisible();
  await page.getByRole('button', { name: 'Buy quota' }).click();
  await expect(page).toHaveURL(/\/quota$/);
  await expect(page.getByText('Ben Zhou')).toHaveCount(0);

  // Every flow searches the same pool.
  for (const { client } of members) await api.leavePool({ client });
});
