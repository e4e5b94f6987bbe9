import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { integrations, webhookDeliveries } from '../../src/modules/integration/tables.ts';
import { getBody } from '../support/client.ts';
import { createGrantedCheck, payAndClaim, sendCheckOrder, sendReport } from '../support/orders.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

test('enqueues one order.updated event for each status', async () => {
  const { db } = server.dependencies;
  const check = await createGrantedCheck();
  // Without a signing secret, the events are stored and none is sent.
  await db
    .insert(integrations)
    .values({ companyId: check.admin.companyId, webhookUrl: server.url });

  const order = await getBody(sendCheckOrder(check));
  await getBody(sendReport({ order, expert: await payAndClaim(check.admin, order) }));

  const deliveries = await db
    .select()
    .from(webhookDeliveries)
    .where(eq(webhookDeliveries.type, 'order.updated'))
    .orderBy(webhookDeliveries.createdAt);
  expect(deliveries.map(({ data }) => data)).toEqual(
    ['pending_payment', 'paid', 'delivered'].map((status) => ({
      orderId: order.id,
      type: 'background_check',
      status,
    })),
  );
});
