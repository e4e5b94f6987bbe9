import type { DeviceAdapters } from '@/devices/DeviceAdapters';

import { datePicker } from './datePicker';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { playback } from './playback';
import { recording } from './recording';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export const previewDeviceAdapters: DeviceAdapters = {
  datePicker,
  files,
  haptics: { play: () => undefined },
  network,
  notifications,
  playback,
  recording,
  secureStore,
  sharing,
};
