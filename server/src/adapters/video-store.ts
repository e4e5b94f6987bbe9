import { constants } from 'node:fs';
import { access, mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Holds videos, thumbnails and every other uploaded file. A write is on disk when it resolves. */
export interface VideoStore {
  /** `parts` are written one after another, as they arrived, which saves copying them together. */
  writeChunk(assetId: string, offset: number, parts: Uint8Array[]): Promise<void>;
  write(assetId: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** Does nothing if the asset is absent. */
  remove(assetId: string): Promise<void>;
  getPath(assetId: string): string;
  assertWritable(): Promise<void>;
}

export function createDiskVideoStore(rootDirectory: string): VideoStore {
  function getPath(assetId: string): string {
    return path.resolve(rootDirectory, assetId.slice(0, 2), assetId);
  }

  /** Syncs the directory too: without that, a power loss can drop the new file's entry. */
  async function createFile(assetId: string): Promise<void> {
    const directoryPath = path.dirname(getPath(assetId));
    await mkdir(directoryPath, { recursive: true });
    await writeFile(getPath(assetId), '', { flag: 'a', mode: 0o600 });
    // Windows cannot sync a directory.
    if (process.platform === 'win32') return;
    const directory = await open(directoryPath, 'r');
    await directory.sync().finally(() => directory.close());
  }

  return {
    getPath,
    async writeChunk(assetId, offset, parts) {
      if (offset === 0) await createFile(assetId);
      const file = await open(getPath(assetId), constants.O_WRONLY);
      try {
        const { bytesWritten } = await file.writev(parts, offset);
        const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
        if (bytesWritten !== byteCount) {
          throw new Error(`bytesWritten ${bytesWritten} != byteCount ${byteCount}`);
        }
        await file.datasync();
      } finally {
        await file.close();
      }
    },
    async write(assetId, content) {
      await createFile(assetId);
      await writeFile(getPath(assetId), content, { flush: true });
    },
    remove: (assetId) => rm(getPath(assetId), { force: true }),
    assertWritable: () => access(rootDirectory, constants.W_OK),
  };
}
