import type { Sharing } from '@/devices/interfaces/sharing';

export const sharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile(file) {
    const blob =
      'url' in file
        ? await (await fetch(file.url)).blob()
        : new Blob([file.content], { type: file.mimeType });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  openLink: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => console.info('A phone would open the system settings here.'),
};
