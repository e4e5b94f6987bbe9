import type { AnswerFiles } from '@/devices/interfaces/recording';

import { readBlob, storeTemporaryBlob } from '../files';

async function captureFirstFrame(videoBlob: Blob): Promise<Blob> {
  const video = Object.assign(document.createElement('video'), { muted: true });
  video.src = URL.createObjectURL(videoBlob);
  try {
    await video.play();
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    video.pause();
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

export const answerFiles: AnswerFiles = {
  hasFile: (file) => readBlob(file).then(Boolean, () => false),

  async readChunk(file, offset, length) {
    const chunk = (await readBlob(file)).slice(offset, offset + length);
    return new Uint8Array(await chunk.arrayBuffer());
  },

  async createThumbnail(video) {
    return storeTemporaryBlob(await captureFirstFrame(await readBlob(video)), 'thumbnail.jpg');
  },

  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
