import { callDevRoute, createCandidate, loadAccount } from '../support/accounts';
import { openApp } from '../support/app';
import { test } from '../support/screenshots';

test('me and settings', async ({ page, t, language, capture }) => {
  await openApp(page, await createCandidate({ language }), '/me');
  await page.getByText(t('pool.title')).waitFor();
  await capture('me', { height: 900 });

  await page.getByRole('button', { name: t('settings.title') }).click();
  await capture('settings', { height: 1100 });

  for (const [name, buttonKey, dismissKey] of [
    ['edit-profile', 'settings.profile.edit', 'common.close'],
    ['language', 'auth.language', 'common.close'],
    ['sign-out', 'auth.signOut.action', 'common.cancel'],
  ] as const) {
    await page
      .getByRole('button', { name: t(buttonKey) })
      .last()
      .click();
    await capture(name);
    await page.getByRole('button', { name: t(dismissKey) }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await page.getByRole('button', { name: t('settings.privacy.delete') }).click();
  await capture('delete-account');

  for (const name of ['terms', 'privacy']) {
    await page.goto(`/legal/${name}`);
    await page.getByRole('heading').first().waitFor();
    await capture(name);
  }
});

test('an expert’s Me', async ({ page, t, language, capture }) => {
  const { token } = await callDevRoute<{ token: string }>('/fixtures/account', {
    role: 'expert',
    language,
  });
  await openApp(page, await loadAccount(token), '/expert/me');
  await page.getByRole('button', { name: t('settings.title') }).waitFor();
  await capture('me-expert');
});
