import { screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { fillField, pressButton, renderRoute } from './support/renderRoute';
import { admin, recruiter } from './support/users';

const API_URL = 'https://api.example.com/partner/v1';

const timedOutDelivery = {
  id: 'delivery-1',
  type: 'test',
  status: 'failed',
  attempts: [
    { outcome: 'timeout', httpStatus: null, durationMs: 10_000, startedAt: '2027-01-01T00:00:00Z' },
  ],
  createdAt: '2027-01-01T00:00:00Z',
};

async function openIntegration({ clientId = null, isSecretRevoked = false, deliveries = [] } = {}) {
  stubApi('getIntegration', { apiUrl: API_URL, clientId, isSecretRevoked, webhookUrl: null });
  stubApi('listWebhookDeliveries', { items: deliveries, nextCursor: null });
  await renderRoute('/integration', { user: admin });
  await screen.findByLabelText('Webhook address');
}

test('tells a recruiter that it is for admins', async () => {
  await renderRoute('/integration', { user: recruiter });

  expect(await screen.findByText('For admins only')).toBeOnTheScreen();
});

test('shows the secret of a new credential', async () => {
  stubApi('issueApiSecret', { secret: 'sk_new' });
  await openIntegration();

  await pressButton('Create credential');

  expect(await screen.findByText('sk_new')).toBeOnTheScreen();
});

test('replaces no secret if the admin cancels', async () => {
  await openIntegration({ clientId: 'client_1' });

  await pressButton('Replace secret');
  await pressButton('Cancel');

  expect(getRequests('issueApiSecret')).toEqual([]);
});

test('explains a revoked secret', async () => {
  await openIntegration({ clientId: 'client_1', isSecretRevoked: true });

  expect(screen.getByText(/a former admin may still have it/)).toBeOnTheScreen();
});

test('replaces a revoked secret without a confirmation', async () => {
  stubApi('issueApiSecret', { secret: 'sk_new' });
  await openIntegration({ clientId: 'client_1', isSecretRevoked: true });

  await pressButton('Replace secret');

  expect(await screen.findByText('sk_new')).toBeOnTheScreen();
});

test('shows why a webhook address was refused', async () => {
  stubApiError('setWebhookUrl', 400, 'webhook_url_invalid');
  await openIntegration();

  await fillField('Webhook address', 'hr.example.com');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a full address that starts with https://'),
  ).toBeOnTheScreen();
});

test('explains a failed delivery', async () => {
  await openIntegration({ deliveries: [timedOutDelivery] });

  expect(await screen.findByText('Your system didn’t answer in time.')).toBeOnTheScreen();
});

test('redelivers an event', async () => {
  stubApi('redeliverWebhook', undefined);
  await openIntegration({ deliveries: [timedOutDelivery] });

  await pressButton('Redeliver');

  expect(getRequests('redeliverWebhook')[0].path).toEqual({ deliveryId: 'delivery-1' });
});
