import { render } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { createRef } from 'react';

import type { PlayerHandle } from '@/devices/interfaces/playback';
import { playback } from '@/devices/native/playback';

function createNativePlayer() {
  const events = new EventEmitter();
  return {
    currentTime: 0,
    duration: 90,
    playbackRate: 1,
    playing: false,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    emit: (event: string, payload?: object) => events.emit(event, payload),
    addListener(event: string, listener: () => void) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };
}

let mockPlayer: ReturnType<typeof createNativePlayer>;

jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));
jest.mock('expo-audio', () => ({ useAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

beforeEach(() => {
  mockPlayer = createNativePlayer();
});

describe('VideoPlayer', () => {
  const props = { uri: 'https://api.test/video', accessibilityLabel: 'Answer' };

  test('seeks through its ref', () => {
    const ref = createRef<PlayerHandle>();
    render(<playback.VideoPlayer {...props} ref={ref} />);

    ref.current!.seekTo(12);

    expect(mockPlayer.currentTime).toBe(12);
  });

  test('applies the rate', () => {
    render(<playback.VideoPlayer {...props} rate={1.5} />);

    expect(mockPlayer.playbackRate).toBe(1.5);
  });

  test('stays paused when the rate changes', () => {
    render(<playback.VideoPlayer {...props} rate={1.5} />);

    expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
  });

  test('keeps playing when the rate changes', () => {
    mockPlayer.playing = true;

    render(<playback.VideoPlayer {...props} rate={1.5} />);

    expect(mockPlayer.pause).not.toHaveBeenCalled();
  });

  test('reports progress', () => {
    const onProgress = jest.fn();
    render(<playback.VideoPlayer {...props} onProgress={onProgress} />);

    mockPlayer.emit('timeUpdate', { currentTime: 30 });

    expect(onProgress).toHaveBeenCalledWith({ positionSeconds: 30, durationSeconds: 90 });
  });

  test('reports an error', () => {
    const onError = jest.fn();
    render(<playback.VideoPlayer {...props} onError={onError} />);

    mockPlayer.emit('statusChange', { status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('AudioPlayer', () => {
  test('seeks to startSeconds once, when the file has loaded', () => {
    render(<playback.AudioPlayer uri="https://api.test/audio" startSeconds={40} />);

    for (const isLoaded of [false, true, true])
      mockPlayer.emit('playbackStatusUpdate', { isLoaded });

    expect(mockPlayer.seekTo.mock.calls).toEqual([[40]]);
  });

  test('reports the end', () => {
    const onEnd = jest.fn();
    render(<playback.AudioPlayer uri="https://api.test/audio" onEnd={onEnd} />);
    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true });

    mockPlayer.emit('playbackStatusUpdate', { isLoaded: true, didJustFinish: true });

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});
