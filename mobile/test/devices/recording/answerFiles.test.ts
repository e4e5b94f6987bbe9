import { File } from 'expo-file-system';
import { EventEmitter } from 'node:events';

import { answerFiles } from '@/devices/native/recording/answerFiles';

import { storeSampleVideo } from '../../support/sampleVideo';

function createNativePlayer() {
  return Object.assign(new EventEmitter(), {
    status: 'loading',
    generateThumbnailsAsync: jest.fn(async () => ['frame']),
    release: jest.fn(),
  });
}

let mockPlayer: ReturnType<typeof createNativePlayer>;

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (frame: string) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({
          uri: `file:///${frame}.${format}`,
        }),
      }),
    }),
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayer = createNativePlayer();
});

test('reads a chunk at an offset', async () => {
  const chunk = await answerFiles.readChunk(storeSampleVideo('answer.mp4'), 4, 4);

  expect(Buffer.from(chunk).toString()).toBe('ftyp');
});

test('reports a file that has been deleted', async () => {
  const video = storeSampleVideo('answer.mp4');

  new File(video.location).delete();

  expect(await answerFiles.hasFile(video)).toBe(false);
});

test('saves a frame as JPEG once the player has loaded', async () => {
  const thumbnail = answerFiles.createThumbnail(storeSampleVideo('answer.mp4'));

  mockPlayer.emit('statusChange', { status: 'readyToPlay' });

  expect(await thumbnail).toMatchObject({ location: 'file:///frame.jpeg', mimeType: 'image/jpeg' });
});

test('releases a player that never loads', async () => {
  answerFiles.createThumbnail(storeSampleVideo('answer.mp4')).catch(() => undefined);

  await jest.advanceTimersByTimeAsync(4000);

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
