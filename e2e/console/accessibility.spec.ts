import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate } from '../support/accounts';
import { expectAccessible, openConsole, test } from '../support/console';
import { joinDemoCompany } from '../support/demoCompany';
import { createAdminWithQuota, createPoolMember, downloadByKeyword } from '../support/pool';
import { createReport } from '../support/reports';

const OPENING_TABS = {
  candidates: 'Team notes',
  analytics: 'Score distribution',
  invite: 'By link or code',
};

for (const [tab, heading] of Object.entries(OPENING_TABS)) {
  test(`the ${tab} tab of an opening is accessible`, async ({ page }) => {
    const { recruiter, path } = await joinDemoCompany('en');
    await openConsole(page, recruiter, `${path}/${tab}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();

    await expectAccessible(page);
  });
}

for (const path of ['/openings', '/new-reports']) {
  test(`${path} is accessible`, async ({ page }) => {
    const { recruiter } = await joinDemoCompany('zh');
    await openConsole(page, recruiter, path);
    await expect(page.getByRole('table')).toBeVisible();

    await expectAccessible(page);
  });
}

test('shared reports and saved candidates are accessible', async ({ page }) => {
  const admin = await createAdminWithQuota(1);
  const { client, reportId } = await createPoolMember({
    displayName: 'Ada Lin',
    skills: ['Modula'],
  });
  await downloadByKeyword(admin, 'Modula');
  await api.shareReport({ client, path: { reportId, companyId: admin.user.companyId! } });

  for (const path of ['/shared-reports', '/saved-candidates']) {
    await openConsole(page, admin, path);
    await expect(page.getByRole('heading', { name: 'Ada Lin' })).toBeVisible();
    await expectAccessible(page);
  }
});

test('a candidate’s reports are accessible', async ({ page }) => {
  const candidate = await createCandidate();
  await createReport(candidate, {
    questionCount: 5,
    qualities: ['weak', 'strong'],
    source: 'typed',
  });
  await openConsole(page, candidate);
  await expect(page.getByRole('heading', { name: 'Transcript' })).toBeVisible();

  await expectAccessible(page);
});

const UNAVAILABLE_PATHS = {
  '/openings': 'This page is for another kind of account',
  '/unknown': 'This page doesn’t exist',
};

for (const [path, heading] of Object.entries(UNAVAILABLE_PATHS)) {
  test(`a candidate at ${path} gets an accessible explanation`, async ({ page }) => {
    await openConsole(page, await createCandidate(), path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();

    await expectAccessible(page);
  });
}
