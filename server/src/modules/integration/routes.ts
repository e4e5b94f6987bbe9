import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { listDeliveries, redeliverWebhook, sendTestEvent } from './deliveries.ts';
import { Integration, IssuedSecret, WebhookDelivery, WebhookUrlRequest } from './schemas.ts';
import { getIntegration, issueApiSecret, issueWebhookSecret, setWebhookUrl } from './service.ts';

export const integrationRoutes: Route[] = [
  api.get(
    '/integration',
    {
      operationId: 'getIntegration',
      access: 'companyAdmin',
      topics: ['integration'],
      response: Integration,
    },
    ({ dependencies, user }) => getIntegration(dependencies, user.companyId),
  ),
  api.post(
    '/integration/api-secret',
    { operationId: 'issueApiSecret', access: 'companyAdmin', response: IssuedSecret },
    ({ dependencies, user }) => issueApiSecret(dependencies, user),
  ),
  api.post(
    '/integration/webhook-secret',
    { operationId: 'issueWebhookSecret', access: 'companyAdmin', response: IssuedSecret },
    ({ dependencies, user }) => issueWebhookSecret(dependencies, user),
  ),
  api.put(
    '/integration/webhook',
    {
      operationId: 'setWebhookUrl',
      access: 'companyAdmin',
      body: WebhookUrlRequest,
      response: z.object({ secret: z.string().optional() }),
    },
    ({ dependencies, user, body }) => setWebhookUrl(dependencies, user, body.url),
  ),
  api.post(
    '/integration/test-events',
    { operationId: 'sendTestEvent', access: 'companyAdmin', response: WebhookDelivery },
    ({ dependencies, user }) => sendTestEvent(dependencies, user.companyId),
  ),
  api.get(
    '/integration/deliveries',
    {
      operationId: 'listWebhookDeliveries',
      access: 'companyAdmin',
      topics: ['integration'],
      query: PageQuery,
      response: createPageSchema(WebhookDelivery),
    },
    ({ dependencies, user, query }) => listDeliveries(dependencies, user.companyId, query),
  ),
  api.post(
    '/integration/deliveries/:deliveryId/redeliver',
    {
      operationId: 'redeliverWebhook',
      access: 'companyAdmin',
      params: z.object({ deliveryId: z.uuid() }),
    },
    ({ dependencies, user, params }) =>
      redeliverWebhook(dependencies, user.companyId, params.deliveryId),
  ),
];
