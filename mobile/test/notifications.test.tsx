import type { NotificationTarget } from '@spotlit/common/api';
import { screen } from '@testing-library/react-native';

import { getRequests, stubApi } from './support/api';
import { getPathname, pressButton, renderRoute } from './support/renderRoute';
import { admin, candidate, expert } from './support/users';

async function renderInbox(type: NotificationTarget['type'], user = candidate) {
  const notification = {
    id: 'notification-id',
    title: { en: 'Something new', zh: '新消息' },
    body: { en: 'Take a look.', zh: '去看看吧。' },
    target: { type, id: 'x' },
    readAt: null,
    createdAt: '2026-03-02T08:00:00.000Z',
  };
  stubApi('listNotifications', { items: [notification], nextCursor: null });
  stubApi('countUnreadNotifications', { unreadCount: 1 });
  stubApi('markNotificationsRead', () => undefined);
  await renderRoute('/notifications', { user });
}

test.each([
  ['report', '/reports/x', candidate],
  ['interview', '/interviews/x', candidate],
  ['invite', '/invite/x', candidate],
  ['my_applications', '/my-applications', candidate],
  ['consent_request', '/consents/x', candidate],
  ['thread', '/threads/x', candidate],
  ['redemptions', '/redemptions', candidate],
  ['pool', '/pool', candidate],
  ['application', '/applications/x', admin],
  ['team', '/team', admin],
  ['company', '/employer/company', admin],
  ['order', '/orders/x', admin],
  ['order', '/expert-orders/x', expert],
])('a notification of type %s opens %s', async (type, expected, user) => {
  await renderInbox(type, user);

  await pressButton(/Something new/);

  expect(getPathname()).toBe(expected);
});

test('marks an opened notification as read', async () => {
  await renderInbox('report');

  await pressButton(/^Unread, Something new/);

  expect(getRequests('markNotificationsRead')[0].body).toEqual({
    notificationId: 'notification-id',
  });
});

test('marks all as read', async () => {
  await renderInbox('report');

  await pressButton('Mark all read');

  expect(getRequests('markNotificationsRead')[0].body).toEqual({});
});

test('shows an empty state', async () => {
  stubApi('listNotifications', { items: [], nextCursor: null });

  await renderRoute('/notifications');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('offers the settings while it is empty', async () => {
  stubApi('listNotifications', { items: [], nextCursor: null });
  await renderRoute('/notifications');

  await pressButton('Notification settings');

  expect(getPathname()).toBe('/settings');
});

test('opens the screen of a pressed system notification', async () => {
  const { devices } = await renderRoute('/home');

  await devices.notifications.press('/reports/x');

  expect(getPathname()).toBe('/reports/x');
});
