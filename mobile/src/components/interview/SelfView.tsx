import { useEffect, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { CameraHandle, CameraProps } from '@/devices/interfaces/recording';

export type CameraStatus = 'starting' | 'ready' | 'failed';

interface SelfViewProps {
  ref?: Ref<CameraHandle>;
  mode: CameraProps['mode'];
  /** Must be stable. Unmount the view while `failed`; setting `starting` then mounts a new camera. */
  onStatusChange: (update: (status: CameraStatus) => CameraStatus) => void;
}

/** The candidate's live picture, filling its parent. */
export function SelfView({ ref, mode, onStatusChange }: SelfViewProps): ReactElement {
  const { t } = useTranslation();
  const { Camera } = useDeviceAdapters().recording;

  useEffect(
    () => () => onStatusChange((status) => (status === 'ready' ? 'starting' : status)),
    [onStatusChange],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('interview.camera.selfView')}
      style={StyleSheet.absoluteFill}
    >
      <Camera
        ref={ref}
        mode={mode}
        onReady={() => onStatusChange(() => 'ready')}
        onError={() => onStatusChange(() => 'failed')}
      />
    </View>
  );
}
