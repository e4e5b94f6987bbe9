import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { sharing } from '@/devices/native/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

test('shares content as a file', async () => {
  await sharing.shareFile({ name: 'candidates.csv', mimeType: 'text/csv', content: 'name,score' });

  expect(await getSharedFile().text()).toBe('name,score');
});

test('replaces path separators in a file name', async () => {
  await sharing.shareFile({ name: 'UI/UX.csv', mimeType: 'text/csv', content: '' });

  expect(getSharedFile().name).toBe('UI_UX.csv');
});

test('replaces brackets in a file name', async () => {
  await sharing.shareFile({ name: 'resume[1].pdf', mimeType: 'application/pdf', content: '' });

  expect(getSharedFile().name).toBe('resume_1_.pdf');
});

test('opens a web link in the in-app browser', async () => {
  await sharing.openLink('https://pay.test/1');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.test/1');
});

test('opens a phone link in the dialer', async () => {
  await sharing.openLink('tel:+8613800138000');

  expect(openURL).toHaveBeenCalledWith('tel:+8613800138000');
});
