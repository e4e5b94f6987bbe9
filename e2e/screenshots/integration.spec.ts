import * as api from '@spotlit/common/api';

import { createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { test } from '../support/screenshots';
import { startWebhookReceiver } from '../support/webhookReceiver';

test('integration', async ({ page, t, language, capture }) => {
  const admin = await createEmployer({ language });
  await openApp(page, admin, '/integration');
  await page.getByText(t('integration.log.emptyTitle')).waitFor();
  await capture('new');

  await page.getByRole('button', { name: t('integration.credential.create') }).click();
  await page.getByText(/^sk_/).waitFor();
  await capture('secret');
  await page.getByRole('button', { name: t('integration.secret.done') }).click();

  const receiver = await startWebhookReceiver();
  await api.setWebhookUrl({ client: admin.client, body: { url: receiver.url } });
  const testButton = page.getByRole('button', { name: t('integration.webhook.sendTest') });
  await testButton.click();
  await page.getByText(t('integration.log.statuses.delivered'), { exact: true }).waitFor();
  receiver.status = 500;
  await testButton.click();
  await page.getByText(t('integration.log.statuses.failed'), { exact: true }).waitFor();
  await capture('log', { height: 1150 });
  receiver.close();
});

test('revoked secret', async ({ page, t, language, capture }) => {
  const admin = await createEmployer({ language });
  await api.issueApiSecret({ client: admin.client });
  const { data: integration } = await api.getIntegration({ client: admin.client });
  await page.route(
    (url) => url.href === integration.apiUrl.replace('/partner/v1', '/integration'),
    (route) => route.fulfill({ json: { ...integration, isSecretRevoked: true } }),
  );
  await openApp(page, admin, '/integration');
  await page.getByText(t('integration.credential.revoked')).waitFor();
  await capture('revoked');
});

test('storage failure', async ({ page, t, language, capture }) => {
  await openApp(page, await createEmployer({ language }), '/integration');
  const field = page.getByLabel(t('integration.webhook.label'));
  await field.waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await field.fill('https://');
  await page.getByText(t('common.storageFailedTitle')).waitFor();
  await capture('storage-failure');
});
