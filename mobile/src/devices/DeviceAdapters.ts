import { createContext, useContext } from 'react';

import type { DatePicker } from './interfaces/datePicker';
import type { Files } from './interfaces/files';
import type { Haptics } from './interfaces/haptics';
import type { Network } from './interfaces/network';
import type { Notifications } from './interfaces/notifications';
import type { Playback } from './interfaces/playback';
import type { Recording } from './interfaces/recording';
import type { SecureStore } from './interfaces/secureStore';
import type { Sharing } from './interfaces/sharing';

/** Everything that needs a phone's hardware or system UI. The entry point supplies it to <App>. */
export interface DeviceAdapters {
  datePicker: DatePicker;
  files: Files;
  haptics: Haptics;
  network: Network;
  notifications: Notifications;
  playback: Playback;
  recording: Recording;
  secureStore: SecureStore;
  sharing: Sharing;
}

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const deviceAdapters = useContext(DeviceAdaptersContext);
  if (!deviceAdapters) throw new Error('useDeviceAdapters was called outside <App>');
  return deviceAdapters;
}
