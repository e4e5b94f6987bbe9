import * as ExpoNotifications from 'expo-notifications';

import { notifications } from '@/devices/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);
const notification = { title: 'Report ready', body: 'Pipe Welder', href: '/reports/1' };

beforeEach(() => jest.clearAllMocks());

test('shows a notification that carries its route', async () => {
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true } as never);

  await notifications.show(notification);

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Report ready', body: 'Pipe Welder', data: { href: '/reports/1' } },
    trigger: { channelId: 'updates' },
  });
});

test('shows nothing without permission', async () => {
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false } as never);

  await notifications.show(notification);

  expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reports the notification that launched the app', () => {
  const response = { notification: { request: { content: { data: { href: '/reports/1' } } } } };
  expoNotifications.getLastNotificationResponse.mockReturnValue(response as never);
  const onPress = jest.fn();

  notifications.subscribeToPresses(onPress);

  expect(onPress).toHaveBeenCalledWith('/reports/1');
});
