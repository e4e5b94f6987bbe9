import { createFakeDatePicker } from './datePicker';
import { createFakeFiles } from './files';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePlayback } from './playback';
import { createFakeRecording } from './recording';
import { createFakeSecureStore } from './secureStore';
import { createFakeSharing } from './sharing';

export type FakeDevices = ReturnType<typeof createFakeDevices>;

export function createFakeDevices() {
  return {
    datePicker: createFakeDatePicker(),
    files: createFakeFiles(),
    haptics: { play: jest.fn() },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    playback: createFakePlayback(),
    recording: createFakeRecording(),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
  };
}
