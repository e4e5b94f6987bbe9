import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createEmployer, createPhoneNumber, signInThroughApi } from '../support/accounts';
import { openApp } from '../support/app';
import { joinDemoCompany } from '../support/demoCompany';
import { test } from '../support/screenshots';

test('Company Setup', async ({ page, language, t, capture }) => {
  const admin = await createEmployer({ language });
  const { data: company } = await api.getMyCompany({ client: admin.client });
  const newcomer = await signInThroughApi('employer', { language });
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();
  await openApp(page, newcomer);
  await expect(page.getByText(t('company.setup.description'))).toBeVisible();
  await capture('setup');

  await page.getByRole('textbox', { name: t('company.setup.name') }).fill(company.name);
  await pressButton('company.setup.industry');
  await page.getByRole('radio', { name: t('labels.industry.internet') }).click();
  await pressButton('company.setup.size');
  await page.getByRole('radio', { name: '20-99' }).click();
  await page
    .getByRole('textbox', { name: t('company.setup.creditCode') })
    .fill(company.creditCode!);
  await pressButton('company.setup.submit');
  await expect(page.getByText(t('company.claim.message'))).toBeVisible();
  await capture('setup-taken');
  await pressButton('company.claim.dispute');
  await capture('setup-dispute');
  await page.getByRole('textbox', { name: t('company.claim.reason') }).fill(company.name);
  await pressButton('company.claim.sendDispute');
  await pressButton('company.claim.askToJoin');
  await page.getByRole('textbox', { name: t('company.claim.name') }).fill('Sun Li');
  await pressButton('company.claim.sendRequest');
  await expect(page.getByText(t('company.claim.pending.message'))).toBeVisible();
  await capture('setup-waiting');

  await api.addSeat({ client: admin.client, body: { phone: newcomer.phone, role: 'recruiter' } });
  await expect(page.getByText(t('company.setup.offerTitle'))).toBeVisible();
  await capture('setup-seat');
});

test('Company and Team', async ({ page, language, t, capture }) => {
  const admin = await createEmployer({ language });
  const { client } = admin;
  const { data: company } = await api.getMyCompany({ client });
  const names = { en: ['Zhao Min', 'Sun Li'], zh: ['赵敏', '孙丽'] }[language];
  for (const name of names) {
    const newcomer = await signInThroughApi('employer', { language });
    await api.requestToJoin({
      client: newcomer.client,
      body: { creditCode: company.creditCode!, name },
    });
  }
  const { data: team } = await api.getTeam({ client });
  await api.approveJoinRequest({ client, path: { joinRequestId: team.joinRequests[1]!.id } });
  await api.addSeat({ client, body: { phone: createPhoneNumber(), role: 'recruiter' } });

  await openApp(page, admin, '/employer/company');
  await expect(page.getByText(t('company.groups.hiring'), { exact: true })).toBeVisible();
  await capture('company', { height: 1300 });
  await page.getByRole('button', { name: t('company.team.title') }).click();
  await expect(page.getByText(t('company.team.requests'))).toBeVisible();
  await capture('team');
  await page.getByRole('button', { name: names[0] }).click();
  await capture('team-member');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('company.team.addSeat') }).click();
  await capture('team-seat');
});

test('Company and Team, as a recruiter', async ({ page, language, t, capture }) => {
  const { recruiter } = await joinDemoCompany(language);

  await openApp(page, recruiter, '/employer/company');
  await expect(page.getByText(t('company.groups.hiring'), { exact: true })).toBeVisible();
  await capture('company-recruiter');

  await page.getByRole('button', { name: t('company.team.title') }).click();
  await expect(page.getByText(t('company.team.adminsOnly'))).toBeVisible();
  await capture('team-recruiter');
});

test('Company details', async ({ page, language, t, capture }) => {
  const admin = await createEmployer({ language });
  const { data: company } = await api.getMyCompany({ client: admin.client });
  await page.route('**/company', (route) =>
    route.request().method() === 'GET'
      ? route.fulfill({ json: { ...company, verifiedAt: company.createdAt } })
      : route.continue(),
  );
  await openApp(page, admin);
  await page.getByRole('tab', { name: t('common.tabs.company') }).click();
  await page.getByRole('button', { name: t('company.edit.action') }).click();
  await capture('details');

  await page.getByRole('textbox', { name: t('company.setup.name') }).fill(`${company.name} 2`);
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('details-rename');

  await page.unroute('**/company');
  await page.getByRole('button', { name: t('company.edit.rename'), exact: true }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.company') })).toBeVisible();
  await expect(page.getByText(`${company.name} 2`).last()).toBeVisible();
  await capture('details-saved');
});

test('suspended company', async ({ page, language, t, capture }) => {
  const admin = await createEmployer({ language });
  const { data: company } = await api.getMyCompany({ client: admin.client });
  await page.route('**/company', (route) =>
    route.fulfill({ json: { ...company, suspendedAt: company.createdAt } }),
  );
  await openApp(page, admin);
  await expect(page.getByText(t('company.suspended.title'))).toBeVisible();
  await capture('suspended');
});
