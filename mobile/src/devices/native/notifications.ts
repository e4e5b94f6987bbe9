import * as ExpoNotifications from 'expo-notifications';
import i18next from 'i18next';

import type { Notifications } from '../interfaces/notifications';

const CHANNEL_ID = 'updates';

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('common.notificationChannel'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  async requestPermission() {
    await createChannel();
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  },

  async show({ title, body, href }) {
    if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, data: { href } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),

  subscribeToPresses(onPress) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      ExpoNotifications.clearLastNotificationResponse();
      onPress(href);
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
