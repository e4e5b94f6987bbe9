import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { LocalFile } from '@/devices/interfaces/files';

/** Copies a 1 s video into jest-expo's in-memory file system. */
export function storeSampleVideo(name: 'answer.mp4' | 'answer.mov' | 'silent.mp4'): LocalFile {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(readFileSync(path.join(__dirname, 'media', name))));
  return { location: file.uri, name, mimeType: 'video/mp4', size: file.size };
}
