import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { Files, LocalFile } from '@/devices/interfaces/files';

const blobStore = createStore('spotlit-files', 'blobs');

export async function readBlob({ location }: LocalFile): Promise<Blob> {
  const blob = await get<Blob>(location, blobStore);
  if (!blob) throw new Error(`no file is stored at ${location}`);
  return blob;
}

export async function storeTemporaryBlob(blob: Blob, name: string): Promise<LocalFile> {
  const location = `temporary/${crypto.randomUUID()}`;
  await set(location, blob, blobStore);
  return { location, name, mimeType: blob.type, size: blob.size };
}

async function pickFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;

  const type = file.type || 'application/octet-stream';
  return storeTemporaryBlob(new Blob([await file.arrayBuffer()], { type }), file.name);
}

export const files: Files = {
  pickDocument: (mimeTypes = []) => pickFile(mimeTypes.join(',')),
  pickImage: () => pickFile('image/*'),
  readBlob,
  async persistFile(file, userId) {
    const location = `${userId}/${crypto.randomUUID()}`;
    await set(location, await readBlob(file), blobStore);
    return { ...file, location };
  },
  getDisplayUri: async (file) => URL.createObjectURL(await readBlob(file)),
  deleteFile: (file) => del(file.location, blobStore),
  async deleteUserFiles(userId) {
    const locations = await keys<string>(blobStore);
    await delMany(
      locations.filter((location) => location.startsWith(`${userId}/`)),
      blobStore,
    );
  },
};
