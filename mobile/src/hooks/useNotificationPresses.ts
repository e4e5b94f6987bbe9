import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';

/** Opens the screen of a system notification when it is pressed. */
export function useNotificationPresses(): void {
  const { notifications } = useDeviceAdapters();
  useEffect(
    () => notifications.subscribeToPresses((href) => router.navigate(href)),
    [notifications],
  );
}
