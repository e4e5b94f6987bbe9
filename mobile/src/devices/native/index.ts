import type { DeviceAdapters } from '../DeviceAdapters';
import { datePicker } from './datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { notifications } from './notifications';
import { playback } from './playback';
import { recording } from './recording';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export const nativeDeviceAdapters: DeviceAdapters = {
  datePicker,
  files,
  haptics,
  network,
  notifications,
  playback,
  recording,
  secureStore,
  sharing,
};
