import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { callDevRoute, listSmsMessages } from '../support/accounts';
import { openApp } from '../support/app';
import { createAdminWithQuota, createPoolMember, downloadByKeyword } from '../support/pool';

test('an employer invites a saved candidate to an opening', async ({ page }) => {
  const candidate = await createPoolMember({ displayName: 'Ada Chen', skills: ['Haskell'] });
  const employer = await createAdminWithQuota(1);
  await callDevRoute('/fixtures/opening', { companyId: employer.user.companyId });
  await downloadByKeyword(employer, 'Haskell');
  await openApp(page, employer, '/talent/saved');

  await page.getByRole('button', { name: /Ada Chen/ }).click();
  await page.getByRole('button', { name: 'Invite to interview' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByText('Invitation sent by SMS')).toBeVisible();
  await expect
    .poll(async () => (await listSmsMessages(candidate.phone))[0]?.text)
    .toContain('Farsail Technology');
});

test('an open profile loses its videos when the candidate leaves', async ({ page }) => {
  const candidate = await createPoolMember({ displayName: 'Ada Chen', skills: ['Smalltalk'] });
  const employer = await createAdminWithQuota(1);
  await openApp(page, employer, `/talent/${await downloadByKeyword(employer, 'Smalltalk')}`);
  await expect(page.locator('video')).toHaveCount(1);

  await api.leavePool({ client: candidate.client });

  await expect(page.getByText('Videos are no longer available')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(page.getByText('Ada Chen')).toBeVisible();
});
