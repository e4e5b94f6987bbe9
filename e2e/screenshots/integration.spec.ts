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
