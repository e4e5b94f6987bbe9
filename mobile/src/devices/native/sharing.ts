import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import type { Sharing } from '../interfaces/sharing';

// On Android, expo-file-system parses the path with java.net.URI, which rejects [, ] and ^.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(sharedFile) {
    const file = new File(Paths.cache, sharedFile.name.replace(UNSAFE_FILE_NAME_CHARACTERS, '_'));
    if ('url' in sharedFile) {
      await File.downloadFileAsync(sharedFile.url, file, { idempotent: true });
    } else {
      file.create({ overwrite: true });
      file.write(sharedFile.content);
    }
    await shareAsync(file.uri, { mimeType: sharedFile.mimeType });
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async openLink(url) {
    await (/^https?:/.test(url) ? openBrowserAsync(url) : openURL(url));
  },

  openSystemSettings: () => openSettings(),
};
