import { FileMode, Paths, type File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { AnswerFiles } from '../../interfaces/recording';
import { describeFile, resolveFile } from '../files';

const THUMBNAIL_SECONDS = 0.5;
const THUMBNAIL_SIZE = { maxWidth: 480, maxHeight: 480 };
const LOAD_TIMEOUT_MS = 4000;

/** File.slice() would load the whole file. */
export function readRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** On iOS, generateThumbnailsAsync returns nothing until the player has loaded its source. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.status === 'readyToPlay') return resolve();
    const timer = setTimeout(
      () => reject(new Error(`the video did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay') return;
      clearTimeout(timer);
      resolve();
    });
  });
}

export const answerFiles: AnswerFiles = {
  hasFile: async (file) => resolveFile(file).exists,

  readChunk: async (file, offset, length) => readRange(resolveFile(file), offset, length),

  async createThumbnail(video) {
    const player = createVideoPlayer(resolveFile(video).uri);
    try {
      await waitUntilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([THUMBNAIL_SECONDS], THUMBNAIL_SIZE);
      if (!frame) throw new Error(`${video.name} has no frame at ${THUMBNAIL_SECONDS} s`);
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      return describeFile(uri, null, 'image/jpeg');
    } finally {
      player.release();
    }
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
