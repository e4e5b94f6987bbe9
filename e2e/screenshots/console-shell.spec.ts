import { createEmployer, createPhoneNumber, signInThroughApi } from '../support/accounts';
import { CONSOLE_URL, createStaff, openConsole, test } from '../support/console';

test('sign-in', async ({ page, t, capture }) => {
  await page.goto(CONSOLE_URL);
  await page.getByLabel(t('auth.phone.label')).fill(createPhoneNumber());
  await capture('sign-in');

  await page.keyboard.press('Enter');
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await page.getByRole('alert').waitFor();
  await capture('wrong-code');
});

test('expert', async ({ page, language, t, capture }) => {
  await openConsole(page, await createStaff('expert', language));
  await page.getByText(t('shell.expert.message')).waitFor();
  await capture('expert');

  await page.getByRole('button', { name: t('auth.signOut.action') }).click();
  await capture('sign-out');
});

test('unavailable pages', async ({ page, language, t, capture }) => {
  await openConsole(page, await createEmployer({ language }), '/operator/staff');
  await page.getByText(t('shell.forbiddenTitle')).waitFor();
  await capture('forbidden');

  await page.goto(page.url().replace('operator/staff', 'unknown'));
  await page.getByRole('link', { name: t('common.goHome') }).waitFor();
  await capture('not-found');
});

test('employer without a company', async ({ page, language, t, capture }) => {
  await openConsole(page, await signInThroughApi('employer', { language }));
  await page.getByText(t('shell.noCompany.message')).waitFor();
  await capture('no-company');
});
