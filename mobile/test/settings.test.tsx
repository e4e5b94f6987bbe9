import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { useResumeDraft } from '@/stores/resumeDraft';

import { getRequests, stubApi, stubApiError } from './support/api';
import { createFakeDevices } from './support/devices';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin, candidate } from './support/users';

const EMPTY_SECTIONS = { summary: '', experience: [], education: [], projects: [], skills: [] };

async function writeResumeOffline() {
  stubApi('getResume', { sections: EMPTY_SECTIONS, version: 0, updatedAt: null });
  const { devices } = await renderRoute('/resume');
  await screen.findByLabelText('Summary');
  await devices.network.setOnline(false);
  await fillField('Summary', 'Private draft');
  screen.unmount();
}

async function deleteAccount() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'I know this is permanent' }));
  await pressButton('Delete account');
  await advanceTime(100);
}

beforeEach(() => stubApi('updateMe', ({ body }) => ({ ...candidate, ...body })));

test('Me leads to Sign out through Settings', async () => {
  await renderRoute('/me');

  await pressButton(/Settings/);

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('saves a new name', async () => {
  await renderRoute('/settings');

  await pressButton('Edit profile');
  await fillField(/name/i, 'Mei Chen');
  await pressButton('Save');

  expect(await screen.findByText('Mei Chen')).toBeOnTheScreen();
});

test('turns off the text message for a ready report', async () => {
  await renderRoute('/settings');

  fireEvent(await screen.findByRole('switch', { name: 'Report ready' }), 'valueChange', false);
  await advanceTime(100);

  expect(getRequests('updateMe').at(-1).body).toEqual({ mutedSmsCategories: ['reports'] });
});

test('hands the exported data to the share sheet', async () => {
  stubApi('exportMyData', { account: 'mine' });
  const { devices } = await renderRoute('/settings');

  await pressButton('Download my data');
  await advanceTime(100);

  expect(JSON.parse(devices.sharing.shareFile.mock.calls[0][0].content)).toEqual({
    account: 'mine',
  });
});

test('the privacy notice opens while signed out', async () => {
  await renderRoute('/legal/privacy', { user: null });

  expect(await screen.findByText('Who sees a report')).toBeOnTheScreen();
});

test('signing out with unsent work says so', async () => {
  await writeResumeOffline();
  await renderRoute('/settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/hasn’t been sent yet/)).toBeOnTheScreen();
});

test("another user on this phone gets nothing of the first one's drafts", async () => {
  await writeResumeOffline();

  await renderRoute('/resume', {
    user: { ...candidate, id: 'second-user' },
    devices: createFakeDevices(),
  });

  expect((await screen.findByLabelText('Summary')).props.value).toBe('');
  expect(useResumeDraft.getState().draft).toBeNull();
});

test('Delete account waits for the acknowledgement', async () => {
  await renderRoute('/settings/delete-account');

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test("deleting the account removes the phone's drafts and returns to Welcome", async () => {
  stubApi('deleteMe', undefined);
  await writeResumeOffline();
  await renderRoute('/settings/delete-account');

  await deleteAccount();

  const userKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(candidate.id));
  expect([getPathname(), userKeys]).toEqual(['/welcome', []]);
});

test('a refused deletion keeps the user signed in', async () => {
  stubApiError('deleteMe', 409, 'last_admin');
  await renderRoute('/settings/delete-account', { user: admin });

  await deleteAccount();

  expect(getPathname()).toBe('/settings/delete-account');
});
