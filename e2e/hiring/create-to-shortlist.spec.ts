import { expect, test } from '@playwright/test';

import { createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { takeInterviewThroughUi } from '../support/interview';

test('an employer creates a position and shortlists the candidate who takes its interview', async ({
  page,
  browser,
}) => {
  test.slow();
  const employerPage = await browser.newPage();
  const getEmployerButton = (name: string | RegExp) => employerPage.getByRole('button', { name });

  const inviteCode = await test.step('create the position', async () => {
    await openApp(employerPage, await createEmployer());
    await getEmployerButton('Create a position').click();
    await getEmployerButton(/^Position/).click();
    await employerPage.getByRole('searchbox').fill('Backend Developer');
    await getEmployerButton(/^Backend Developer,/).click();
    await employerPage.getByRole('textbox', { name: 'Job title' }).fill('Payments Engineer');
    await getEmployerButton(/^City/).click();
    await employerPage.getByRole('radio', { name: /^Shanghai/ }).click();
    await getEmployerButton('Decrease Questions per interview').click({
      clickCount: 2,
      delay: 100,
    });
    await getEmployerButton('Save and get invite link').click();
    return employerPage.getByText(/^[A-Z2-9]{4}.[A-Z2-9]{4}$/).innerText();
  });

  await test.step('open the empty table', async () => {
    await employerPage.goto('/employer/home');
    await getEmployerButton(/^Payments Engineer/).click();
    await expect(employerPage.getByText('No candidates yet')).toBeVisible();
  });

  await test.step('take the interview', async () => {
    await openApp(page, await createCandidate(), '/invite');
    await page.getByRole('textbox').fill(inviteCode);
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Get ready' }).click();
    await takeInterviewThroughUi(page);
    await expect(page.getByText('Under review')).toBeVisible();
  });

  await test.step('shortlist the report that arrived', async () => {
    await getEmployerButton(/Lin Yue.*To review/).click();
    await getEmployerButton(/^Shortlist$/).click();
    await expect(getEmployerButton('Undo')).toBeVisible();
  });

  await expect(page.getByText('Shortlisted', { exact: true })).toBeVisible();
});
