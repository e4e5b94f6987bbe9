import { expect, test } from 'vitest';

import type { Order } from '../src/api/generated';
import { listOrderSteps } from '../src/orders';

const TIME = '2026-01-05T08:00:00.000Z';
const UNPAID = { status: 'pending_payment', paidAt: null, deliveredAt: null, expertName: null };
const PAID = { ...UNPAID, status: 'paid', paidAt: TIME };

test.each([
  ['an unpaid order', 'quota', UNPAID, ['done', 'current', 'upcoming']],
  ['a paid order', 'quota', PAID, ['done', 'done', 'done']],
  ['a queued order', 'outsourcing', PAID, ['done', 'done', 'current', 'upcoming']],
  [
    'a claimed order',
    'outsourcing',
    { ...PAID, expertName: 'Grace' },
    ['done', 'done', 'done', 'current'],
  ],
  [
    'an order cancelled after payment',
    'background_check',
    { ...PAID, status: 'cancelled' },
    ['done', 'done', 'failed'],
  ],
])('lists the steps of %s of type %s', (_name, type, fields, expectedStatuses) => {
  const order = { ...fields, details: { type } } as Order;

  expect(listOrderSteps(order).map(({ status }) => status)).toEqual(expectedStatuses);
});
