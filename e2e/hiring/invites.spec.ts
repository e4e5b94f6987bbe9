import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createEmployer, createPhoneNumber, listSmsMessages } from '../support/accounts';
import { completeProfile, openApp, signInThroughUi } from '../support/app';
import { createBackendOpening } from '../support/openings';

test('an invite link survives sign-in and Profile, and opening it twice consumes nothing', async ({
  page,
}) => {
  const employer = await createEmployer();
  const opening = await createBackendOpening(employer);
  await page.goto(opening.inviteUrl);
  const appLink = await page.getByRole('link', { name: 'Open in Spotlit' }).getAttribute('href');
  const appPath = appLink!.replace('spotlit:/', '');

  await page.goto(appPath);
  await signInThroughUi(page, 'candidate', createPhoneNumber());
  await completeProfile(page, 'Lin Yue');
  await expect(page.getByRole('heading', { name: 'Payments Engineer' })).toBeVisible();
  await page.goto(appPath);

  await expect(page.getByRole('button', { name: 'Get ready' })).toBeVisible();
  const { data } = await api.listOpenings({ client: employer.client });
  expect(data.items[0]!.funnel.invited).toBe(0);
});

test('a name list is previewed and then sent by SMS', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createBackendOpening(employer);
  const phone = createPhoneNumber();
  const buffer = Buffer.from(`姓名;手机号\n张三;${phone}\n李娜;1.38E+10\n`);
  await openApp(page, employer, `/openings/${opening.id}/invite`);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a name list' }).click();
  await (await fileChooser).setFiles({ name: 'names.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('radio', { name: 'Errors 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Send 1 invitation' }).click();

  await expect
    .poll(() => listSmsMessages(phone))
    .toMatchObject([{ text: expect.stringContaining(opening.inviteUrl) }]);
});
