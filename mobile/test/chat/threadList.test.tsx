import { screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from '../support/api';
import { stubThread, thread } from '../support/chat';
import { fillField, getPathname, pressButton, renderRoute } from '../support/renderRoute';
import { admin } from '../support/users';

test('leads from an empty list to Ask an expert', async () => {
  stubApi('listThreads', { items: [], nextCursor: null });

  await renderRoute('/employer/chat', { user: admin });

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Ask an expert' })).toHaveLength(2);
});

test('announces the unread count of a thread', async () => {
  stubApi('listThreads', { items: [{ ...thread, unreadCount: 2 }], nextCursor: null });

  await renderRoute('/threads');

  expect(await screen.findByRole('button', { name: /2 unread messages/ })).toBeOnTheScreen();
});

test('loads the list on Retry after an error', async () => {
  stubApiError('listThreads', 429, 'rate_limited');
  await renderRoute('/threads');
  await screen.findByText('Retry');
  stubApi('listThreads', { items: [thread], nextCursor: null });

  await pressButton('Retry');

  expect(await screen.findByText('Name a range')).toBeOnTheScreen();
});

test('requires a question', async () => {
  await renderRoute('/threads/new');

  await pressButton('Send question');

  expect(await screen.findByText('Write your question first')).toBeOnTheScreen();
});

test('opens the thread of a new question', async () => {
  stubThread();
  stubApi('askExpert', thread);
  await renderRoute('/threads/new');

  await pressButton('How can I negotiate the salary in an offer?');
  await pressButton('Send question');

  expect(getPathname()).toBe('/threads/thread-id');
});

test('repeats a failed question with the same thread id', async () => {
  stubApiError('askExpert', 503, 'unavailable');
  await renderRoute('/threads/new');
  await fillField('Your question', 'Is overtime capped?');

  await pressButton('Send question');
  await pressButton('Send question');

  const [firstRequest, secondRequest] = getRequests('askExpert');
  expect(secondRequest).toEqual(firstRequest);
});

test('does not repeat the subject as the preview', async () => {
  const lastMessage = { ...thread.lastMessage!, excerpt: 'How do I negotiate?' };
  stubApi('listThreads', { items: [{ ...thread, lastMessage }], nextCursor: null });

  await renderRoute('/threads');

  expect(await screen.findAllByText(/How do I negotiate/)).toHaveLength(1);
});
