import { expect, test, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import type { Account } from '../support/accounts';
import { openApp } from '../support/app';
import { createAdminWithQuota, createCandidateWithReport } from '../support/pool';

async function searchHospiceNurses(page: Page, employer: Account): Promise<void> {
  await openApp(page, employer, '/employer/talent');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Position', exact: true }).click();
  const positionSheet = page.getByRole('dialog', { name: 'Position' });
  // Unlike fill, click waits until the sheet has finished opening.
  await positionSheet.getByRole('searchbox').click();
  await positionSheet.getByRole('searchbox').fill('Hospice Nurse');
  await positionSheet.getByText('Hospice Nurse', { exact: true }).click();
  await page.getByRole('button', { name: 'Show candidates' }).click();
}

test('a candidate appears in search only after opting in', async ({ page, browser }) => {
  const candidate = await createCandidateWithReport({
    displayName: 'Lin Yue',
    positionCode: 'hospice-nurse',
  });
  const employer = await createAdminWithQuota(0);
  await searchHospiceNurses(page, employer);
  await expect(page.getByText('No candidates match')).toBeVisible();

  const candidatePage = await browser.newPage();
  await openApp(candidatePage, candidate, '/pool');
  await candidatePage.getByRole('button', { name: 'Set up my card' }).click();
  await candidatePage.getByRole('button', { name: 'City' }).click();
  await candidatePage.getByRole('searchbox').click();
  await candidatePage.getByRole('searchbox').fill('北京市');
  await candidatePage.getByRole('radio', { name: 'Beijing' }).click();
  await candidatePage.getByRole('textbox', { name: 'Headline' }).fill('Gentle end-of-life care');
  await candidatePage.getByRole('checkbox', { name: /I agree/ }).click();
  await candidatePage.getByRole('button', { name: 'Join the talent pool' }).click();
  await expect(candidatePage.getByText('Employers can find you')).toBeVisible();

  await searchHospiceNurses(page, employer);
  await expect(page.getByRole('button', { name: 'Remove filter: Hospice Nurse' })).toBeVisible();
  await expect(page.getByText('Gentle end-of-life care')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Download', exact: true })).toHaveCount(1);
  await expect(page.getByText('Lin Yue')).toHaveCount(0);

  // Every flow searches the same pool.
  await api.leavePool({ client: candidate.client });
});
