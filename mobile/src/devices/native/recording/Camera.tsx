import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '../../interfaces/recording';
import { describeFile } from '../files';

/** With 480p, gives about 25 MB for 180 s. */
const VIDEO_BITRATE = 1_000_000;
// A player or recorder that unmounts in the same commit releases the audio session asynchronously,
// and would take it from a camera that had already started.
const MOUNT_DELAY_MS = 300;

export function Camera({ ref, mode, onReady, onError }: CameraProps): ReactElement | null {
  const viewRef = useRef<CameraView>(null);
  const [canMount, setCanMount] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanMount(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      // iOS ignores videoBitrate unless codec is set, and defaults to HEVC, which browsers lack.
      const video = await viewRef.current?.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' });
      if (!video) throw new Error('recordAsync returned no file');
      return describeFile(video.uri, null, 'video/mp4');
    },
    stop: () => viewRef.current?.stopRecording(),
  }));

  if (!canMount) return null;
  return (
    <CameraView
      ref={viewRef}
      facing="front"
      mode={mode === 'video' ? 'video' : 'picture'}
      videoQuality="480p"
      videoBitrate={VIDEO_BITRATE}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
