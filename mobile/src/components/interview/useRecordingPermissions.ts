import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { RecordingPermissions } from '@/devices/interfaces/recording';

export interface PermissionState {
  /** Undefined until the first check returns. */
  permissions: RecordingPermissions | undefined;
  isGranted: boolean;
  requestPermissions: () => Promise<void>;
}

/** Checks again whenever the app becomes active, because the user may have been to Settings. */
export function useRecordingPermissions(): PermissionState {
  const { recording } = useDeviceAdapters();
  const [permissions, setPermissions] = useState<RecordingPermissions>();

  useEffect(() => {
    const checkPermissions = () => void recording.getPermissions().then(setPermissions);
    checkPermissions();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkPermissions();
    });
    return () => subscription.remove();
  }, [recording]);

  return {
    permissions,
    isGranted: permissions?.camera === 'granted' && permissions.microphone === 'granted',
    requestPermissions: async () => setPermissions(await recording.requestPermissions()),
  };
}
