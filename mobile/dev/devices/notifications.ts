import type { Notifications } from '@/devices/interfaces/notifications';

export const notifications: Notifications = {
  requestPermission: async () => true,
  show: async (notification) => console.info('Local notification', notification),
  dismissAll: async () => undefined,
  subscribeToPresses: () => () => undefined,
};
