import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { Files, LocalFile } from '../interfaces/files';

const getUserDirectoryPath = (userId: string) => `users/${userId}/files`;

// A persisted file's location is relative, because the iOS container path changes with an update.
export function resolveFile({ location }: LocalFile): File {
  return location.includes('://') ? new File(location) : new File(Paths.document, location);
}

export function describeFile(uri: string, name?: string | null, mimeType?: string): LocalFile {
  const file = new File(uri);
  return {
    location: uri,
    name: name ?? file.name,
    mimeType: mimeType ?? 'application/octet-stream',
    size: file.size,
  };
}

/**
 * Only XMLHttpRequest yields React Native's own Blob, which stays in native memory. A typed array
 * as a request body is encoded as base64 on the JavaScript thread.
 */
function readBlob(file: LocalFile): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', resolveFile(file).uri);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`file ${file.location} cannot be read`));
    request.send();
  });
}

export const files: Files = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.name, asset.mimeType) : null;
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.8,
      // Converts HEIC, which browsers and older Android phones cannot display.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.fileName, asset.mimeType) : null;
  },

  readBlob,

  async persistFile(file, userId) {
    const directoryPath = getUserDirectoryPath(userId);
    new Directory(Paths.document, directoryPath).create({ intermediates: true, idempotent: true });
    const source = resolveFile(file);
    const copy = { ...file, location: `${directoryPath}/${randomUUID()}${source.extension}` };
    await source.copy(resolveFile(copy));
    return copy;
  },

  getDisplayUri: async (file) => resolveFile(file).uri,

  async deleteFile(file) {
    const storedFile = resolveFile(file);
    if (storedFile.exists) storedFile.delete();
  },

  async deleteUserFiles(userId) {
    const directory = new Directory(Paths.document, getUserDirectoryPath(userId));
    if (directory.exists) directory.delete();
  },
};
