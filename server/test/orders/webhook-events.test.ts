import { expect, test, vi } from 'vitest';
import { enqueueWebhookEvent } from '../../src/modules/integration/webhook-events.ts';
import { createDeliveredCheck } from '../support/orders.ts';
import { useTestServer } from '../support/server.ts';

vi.mock('../../src/modules/integration/webhook-events.ts', { spy: true });

useTestServer();

test('enqueues one order.updated event for each status', async () => {
  const { order } = await createDeliveredCheck();

  const events = vi
    .mocked(enqueueWebhookEvent)
    .mock.calls.filter(([, , type]) => type === 'order.updated')
    .map(([, , , data]) => data);

  expect(events).toEqual(
    ['pending_payment', 'paid', 'delivered'].map((status) => ({
      orderId: order.id,
      type: 'background_check',
      status,
    })),
  );
});
