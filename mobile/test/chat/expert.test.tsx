import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from '../support/api';
import { stubThread, thread } from '../support/chat';
import { getPathname, pressButton, renderRoute } from '../support/renderRoute';
import { expert } from '../support/users';

async function openQueue(): Promise<void> {
  stubApi('listExpertQueue', {
    items: [{ ...thread, isPriority: true, isHandedOver: false }],
    nextCursor: null,
  });
  await renderRoute('/expert/queue', { user: expert });
}

async function openActions(overrides = {}): Promise<void> {
  stubThread(overrides);
  await renderRoute('/threads/thread-id', { user: expert });
  await pressButton('Manage conversation');
}

test('says when the queue is empty', async () => {
  stubApi('listExpertQueue', { items: [], nextCursor: null });

  await renderRoute('/expert/queue', { user: expert });

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('counts the whole queue on its tab, beyond the first page', async () => {
  stubApi('countExpertQueue', { queuedCount: 47 });

  await openQueue();

  expect(await screen.findByText('47')).toBeOnTheScreen();
});

test('marks a priority item', async () => {
  await openQueue();

  expect(await screen.findByText('Priority')).toBeOnTheScreen();
});

test('opens a claimed item', async () => {
  stubThread();
  stubApi('claimThread', undefined);
  await openQueue();

  await pressButton('Claim: How do I negotiate?');

  expect(getPathname()).toBe('/threads/thread-id');
});

test('says when a colleague claimed the item first', async () => {
  stubApiError('claimThread', 409, 'thread_claimed');
  await openQueue();

  await pressButton('Claim: How do I negotiate?');

  expect(await screen.findByText('A colleague has just claimed this one.')).toBeOnTheScreen();
});

test('hands a thread over to a colleague', async () => {
  stubApi('listExpertColleagues', [
    { id: 'colleague-id', displayName: 'Marcus Li', openThreadCount: 1 },
  ]);
  stubApi('handOverThread', undefined);
  await openActions();

  await pressButton(/You lose access/);
  await pressButton(/Marcus Li/);
  await pressButton('Hand over');

  expect(getRequests('handOverThread')[0]?.body).toEqual({ expertId: 'colleague-id' });
});

test('closes a thread after confirmation', async () => {
  stubApi('closeThread', undefined);
  await openActions();

  await pressButton(/When the question is settled/);
  await pressButton('Close conversation');

  expect(getRequests('closeThread')).toHaveLength(1);
});

test("does not offer to close an order's thread", async () => {
  await openActions({ type: 'order', orderId: 'order-id' });

  expect(screen.queryByText('Close conversation')).toBeNull();
});

test('does not call the queue empty when only the filter has no match', async () => {
  await openQueue();
  stubApi('listExpertQueue', { items: [], nextCursor: null });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Coaching' }));

  expect(await screen.findByText('Nothing of this kind is waiting')).toBeOnTheScreen();
});
