import type { Files, LocalFile } from '@/devices/interfaces/files';

export function createFakeFiles() {
  return {
    pickDocument: jest.fn(async (): Promise<LocalFile | null> => null),
    pickImage: jest.fn(async (): Promise<LocalFile | null> => null),
    readBlob: jest.fn(async (file: LocalFile) => new Blob([new Uint8Array(file.size)])),
    persistFile: jest.fn(async (file: LocalFile, userId: string) => ({
      ...file,
      location: `${userId}/${file.name}`,
    })),
    getDisplayUri: async (file: LocalFile) => `file:///${file.location}`,
    deleteFile: jest.fn(async () => undefined),
    deleteUserFiles: jest.fn(async () => undefined),
  } satisfies Files;
}
