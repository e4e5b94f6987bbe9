import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PlayerProps } from '@/devices/interfaces/playback';

/** Drive a player with `fireEvent(screen.getByTestId('player'), 'end')` or `'progress'`. */
export function createFakePlayback() {
  const handle = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

  function Player({ ref, ...props }: PlayerProps) {
    useImperativeHandle(ref, () => handle);
    return <View testID="player" {...props} />;
  }

  return { VideoPlayer: Player, AudioPlayer: Player, handle };
}
