import {
  callDevRoute,
  createCandidate,
  createPhoneNumber,
  getSignInCode,
  loadAccount,
} from '../support/accounts';
import { openApp } from '../support/app';
import { API_URL } from '../support/environment';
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

  const code = await getSignInCode(phone);
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await capture('code-wrong');

  await codeInput.fill(code);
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

test('a list that loads and then fails', async ({ page, t, language, capture }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/interviews*`, (route) =>
    failure.then(() => route.fulfill({ status: 500, json: {} })),
  );
  await openApp(page, await createCandidate({ language }), '/reports');
  await page.getByRole('tablist').waitFor();
  await capture('loading');
  failRequests();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('error');
});

test('an operator on the phone', async ({ page, t, language, capture }) => {
  const { token } = await callDevRoute<{ token: string }>('/fixtures/account', {
    role: 'operator',
    language,
  });
  await openApp(page, await loadAccount(token));
  await page.getByText(t('auth.operator.title')).waitFor();
  await capture('operator');
});

test('unknown link', async ({ page, t, capture }) => {
  await page.goto('/no/such/page');
  await page.getByText(t('common.notFoundTitle')).waitFor();
  await capture('not-found');
});
