import { act, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ExpoSpeech from 'expo-speech';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle, CameraProps } from '@/devices/interfaces/recording';
import { recording } from '@/devices/native/recording';

import { storeSampleVideo } from '../../support/sampleVideo';

const mockCameraView = { recordAsync: jest.fn(), stopRecording: jest.fn() };
const mockRecorder = {
  uri: '',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
};

jest.mock('expo-video', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Camera: {
      requestCameraPermissionsAsync: jest.fn(),
      requestMicrophonePermissionsAsync: jest.fn(),
    },
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCameraView);
      return <View testID="camera-view" {...props} />;
    },
  };
});

const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  const permission = response as PermissionResponse;
  jest.mocked(ExpoCamera.requestCameraPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(ExpoCamera.requestMicrophonePermissionsAsync).mockResolvedValue(permission);

  expect(await recording.requestPermissions()).toEqual({ camera: expected, microphone: expected });
});

test('releases the keep-awake lock that it took', () => {
  recording.keepAwake()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('interview');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('interview');
});

describe('Camera', () => {
  async function mountCamera(mode: CameraProps['mode'], elapsedMs = 300) {
    const ref = createRef<CameraHandle>();
    render(<recording.Camera ref={ref} mode={mode} onReady={jest.fn()} onError={jest.fn()} />);
    await advanceTime(elapsedMs);
    return ref.current!;
  }

  test('waits for an earlier player to release the audio session', async () => {
    await mountCamera('video', 100);

    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('previews in picture mode, which leaves the microphone free', async () => {
    await mountCamera('preview');

    expect(screen.getByTestId('camera-view')).toHaveProp('mode', 'picture');
  });

  test('records H.264 up to the limit', async () => {
    mockCameraView.recordAsync.mockResolvedValue({ uri: storeSampleVideo('answer.mov').location });
    const camera = await mountCamera('video');

    await camera.record(180);

    expect(mockCameraView.recordAsync).toHaveBeenCalledWith({ maxDuration: 180, codec: 'avc1' });
  });

  test('resolves to the recorded file with its size', async () => {
    const video = storeSampleVideo('answer.mov');
    mockCameraView.recordAsync.mockResolvedValue({ uri: video.location });
    const camera = await mountCamera('video');

    expect(await camera.record(180)).toEqual(video);
  });

  test('rejects when the camera returns no file', async () => {
    mockCameraView.recordAsync.mockResolvedValue(undefined);
    const camera = await mountCamera('video');

    await expect(camera.record(180)).rejects.toThrow('recordAsync returned no file');
  });
});

describe('MicrophoneMeter', () => {
  async function mountMeter(metering: number) {
    const onLevel = jest.fn();
    mockRecorder.uri = storeSampleVideo('answer.mp4').location;
    mockRecorder.getStatus.mockReturnValue({ metering });
    render(<recording.MicrophoneMeter onLevel={onLevel} />);
    await advanceTime(150);
    return onLevel;
  }

  test.each([
    [-160, 0],
    [-27.5, 0.5],
    [0, 1],
  ])('reports %d dBFS as level %d', async (metering, expectedLevel) => {
    expect(await mountMeter(metering)).toHaveBeenLastCalledWith(expectedLevel);
  });

  test('deletes its recording at unmount', async () => {
    await mountMeter(0);

    screen.unmount();

    expect(new File(mockRecorder.uri).exists).toBe(false);
  });
});

describe('speech', () => {
  const getSpeechOptions = () => jest.mocked(ExpoSpeech.speak).mock.calls[0]?.[1];

  test('names the language in the form that the platform accepts', () => {
    void recording.speech.speak('你好', 'zh');

    expect(getSpeechOptions()?.language).toBe(Platform.select({ ios: 'zh-CN', android: 'zh' }));
  });

  test('ends when it is stopped', async () => {
    const speech = recording.speech.speak('Hello', 'en');

    getSpeechOptions()?.onStopped?.();

    await expect(speech).resolves.toBeUndefined();
  });

  test('ends even if the engine never reports it', async () => {
    const speech = recording.speech.speak('Hello', 'en');

    await advanceTime(4000);

    await expect(speech).resolves.toBeUndefined();
  });
});
