import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import {
  createCreditCode,
  createEmployer,
  createPhoneNumber,
  signInThroughApi,
} from '../support/accounts';
import { completeProfile, openApp, signInThroughUi } from '../support/app';

async function requestToJoin() {
  const admin = await createEmployer();
  const { data: company } = await api.getMyCompany({ client: admin.client });
  const newEmployer = await signInThroughApi('employer');
  await api.requestToJoin({
    client: newEmployer.client,
    body: { creditCode: company.creditCode!, name: 'Sun Li' },
  });
  const { data: team } = await api.getTeam({ client: admin.client });
  const approve = () =>
    api.approveJoinRequest({
      client: admin.client,
      path: { joinRequestId: team.joinRequests[0]!.id },
    });
  return { admin, newEmployer, approve };
}

test('a new employer sets up a company and sees Create a position', async ({ page }) => {
  await openApp(page, await signInThroughApi('employer'));

  await page.getByRole('textbox', { name: 'Company name' }).fill('Farsail');
  await page.getByRole('button', { name: 'Industry' }).click();
  await page.getByRole('radio', { name: 'Finance' }).click();
  await page.getByRole('button', { name: 'Company size' }).click();
  await page.getByRole('radio', { name: '20-99' }).click();
  await page
    .getByRole('textbox', { name: 'credit code' })
    .fill(` ${createCreditCode().toLowerCase()} `);
  await page.getByRole('button', { name: 'Create company' }).click();
  await completeProfile(page, 'Chen Wei');

  await expect(page.getByRole('button', { name: 'Create a position' })).toBeVisible();
});

test('a seat is accepted at sign-in in place of Company Setup', async ({ page }) => {
  const admin = await createEmployer({ companyName: 'Farsail' });
  const phone = createPhoneNumber();
  await api.addSeat({ client: admin.client, body: { phone, role: 'recruiter' } });
  await page.goto('/');

  await signInThroughUi(page, 'employer', phone);
  await page.getByRole('button', { name: 'Accept seat' }).click();
  await completeProfile(page, 'Sun Li');

  await expect(page).toHaveURL('/employer/home');
});

test('an approved request lets the waiting employer in', async ({ page }) => {
  const { newEmployer, approve } = await requestToJoin();
  await openApp(page, newEmployer);
  await expect(page.getByText('Waiting for Farsail Technology')).toBeVisible();

  await approve();

  await expect(page.getByRole('heading', { name: 'Sun Li' })).toBeVisible();
});

test('a removed recruiter’s open app returns to Welcome', async ({ page }) => {
  const { admin, newEmployer, approve } = await requestToJoin();
  await approve();
  await openApp(page, newEmployer);
  await expect(page.getByRole('button', { name: 'Create a position' })).toBeVisible();

  await api.removeMember({ client: admin.client, path: { userId: newEmployer.user.id } });

  await expect(page).toHaveURL('/welcome');
});
