import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '@/devices/interfaces/files';
import type {
  CameraProps,
  MicrophoneMeterProps,
  RecognizerAvailability,
  Recording,
  RecordingPermissions,
} from '@/devices/interfaces/recording';

/** Two full chunks and a partial one. */
export const FAKE_VIDEO_BYTES = 2 * 2 ** 20 + 1000;

const GRANTED: RecordingPermissions = { camera: 'granted', microphone: 'granted' };

/** The content of every fake recording. Its period is not a divisor of the chunk size. */
export const FAKE_VIDEO = Buffer.alloc(FAKE_VIDEO_BYTES, 'abcdefg');

/** Drive the parts with `fireEvent(screen.getByTestId('camera'), 'error')` or the meter's `level`. */
export function createFakeRecording() {
  let recordingCount = 0;
  let endRecording: () => void = () => undefined;

  function record(maxSeconds: number): Promise<LocalFile> {
    recordingCount += 1;
    const name = `take-${recordingCount}.mp4`;
    return new Promise((resolve) => {
      const video = { location: `cache/${name}`, name, mimeType: 'video/mp4' };
      endRecording = () => resolve({ ...video, size: FAKE_VIDEO_BYTES });
      setTimeout(endRecording, maxSeconds * 1000);
    });
  }

  function Camera({ ref, ...props }: CameraProps) {
    const reportReady = useEffectEvent(props.onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ record, stop: () => endRecording() }));
    return <View testID="camera" {...props} />;
  }

  const recording = {
    getPermissions: jest.fn(async () => GRANTED),
    requestPermissions: jest.fn(async () => GRANTED),
    Camera,
    MicrophoneMeter: (props: MicrophoneMeterProps) => <View testID="microphone" {...props} />,
    keepAwake: jest.fn(() => jest.fn()),
    answerFiles: {
      hasFile: jest.fn(async (_file: LocalFile): Promise<boolean> => true),
      readChunk: async (_file: LocalFile, offset: number, length: number) =>
        new Uint8Array(FAKE_VIDEO.subarray(offset, offset + length)),
      createThumbnail: jest.fn(async (video: LocalFile) => {
        const name = `${video.name}.jpg`;
        return { location: `cache/${name}`, name, mimeType: 'image/jpeg', size: 100 };
      }),
      getFreeBytes: jest.fn(async () => 10 * 2 ** 30),
    },
    recognizer: {
      getAvailability: jest.fn(async (): Promise<RecognizerAvailability> => 'available'),
      downloadModel: jest.fn(async () => undefined),
      transcribe: jest.fn(async (video: LocalFile) => `Speech in ${video.name}`),
    },
    speech: { speak: jest.fn(async () => undefined), stop: jest.fn(async () => undefined) },
  } satisfies Recording;

  /** Ends the recording without a call to stop(), as an incoming call does. */
  return { ...recording, interruptRecording: () => endRecording() };
}
