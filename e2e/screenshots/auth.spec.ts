import { createCandidate, createPhoneNumber, getSignInCode } from '../support/accounts';
import { openApp } from '../support/app';
import { test } from '../support/screenshots';

test('sign-in', async ({ page, t, language, capture }) => {
  const phone = createPhoneNumber();
  const candidateCard = page.getByRole('button', { name: t('auth.welcome.candidateTitle') });
  await page.goto('/');
  await candidateCard.waitFor();
  await capture('welcome');

  await candidateCard.click();
  await page.getByRole('button', { name: t('auth.phone.submit') }).click();
  await capture('phone-invalid');
  await page.getByRole('button', { name: t('auth.phone.country') }).click();
  await capture('country-picker');
  await page.getByRole('radio', { name: /\+86$/ }).click();

  await page.getByRole('textbox', { name: t('auth.phone.label') }).fill(phone.slice(3));
  await page.getByRole('button', { name: t('auth.phone.submit') }).click();
  const codeInput = page.getByRole('textbox', { name: t('auth.code.label') });
  await codeInput.fill('482');
  await capture('code');

  await codeInput.fill(await getSignInCode(phone));
  const nameInput = page.getByRole('textbox', { name: t('auth.profile.label') });
  await nameInput.fill(language === 'zh' ? '林悦' : 'Lin Yue');
  await capture('profile');
});

test('offline banner', async ({ page, context, language, capture }) => {
  await openApp(page, await createCandidate({ language }), '/me');
  await page.getByRole('tablist').waitFor();
  await context.setOffline(true);
  await capture('offline');
});

test('unknown link', async ({ page, t, capture }) => {
  await page.goto('/no/such/page');
  await page.getByText(t('common.notFoundTitle')).waitFor();
  await capture('not-found');
});
