import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createUserStore, deleteUserStores, loadUserStores } from '@/stores/createUserStore';

import { advanceTime, renderRoute } from './support/renderRoute';
import { candidate } from './support/users';

const NOTE_KEY = `user:${candidate.id}:note`;
const WARNING = 'Can’t save on this phone';
const RETRY_DELAY_MS = 3000;

const useNoteStore = createUserStore('note', { text: '' });
const setItem = jest.mocked(AsyncStorage.setItem);
const storeItem = setItem.getMockImplementation()!;

const saveNote = (text: string) => act(async () => useNoteStore.setState({ text }));
const restoreStorage = () => setItem.mockImplementation(storeItem);

async function failAfterDelay(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 1));
  throw new Error('SQLITE_FULL');
}

beforeEach(async () => {
  await renderRoute('/me');
  setItem.mockImplementation((key, json) =>
    key === NOTE_KEY ? Promise.reject(new Error('SQLITE_FULL')) : storeItem(key, json),
  );
  await saveNote('first');
});

afterEach(async () => {
  restoreStorage();
  await act(() => deleteUserStores(candidate.id));
});

test('warns while a write fails', async () => {
  await advanceTime(RETRY_DELAY_MS);

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('retries the write until it succeeds', async () => {
  await advanceTime(3 * RETRY_DELAY_MS);

  restoreStorage();
  await advanceTime(RETRY_DELAY_MS);

  expect(await AsyncStorage.getItem(NOTE_KEY)).toBe('{"version":0,"state":{"text":"first"}}');
});

test('removes the warning once the write succeeds', async () => {
  restoreStorage();
  await advanceTime(RETRY_DELAY_MS);

  expect(screen.queryByText(WARNING)).toBeNull();
});

test('does not overwrite a later state with the retry', async () => {
  restoreStorage();
  await saveNote('second');

  await advanceTime(RETRY_DELAY_MS);

  expect(await AsyncStorage.getItem(NOTE_KEY)).toBe('{"version":0,"state":{"text":"second"}}');
});

test('retries a write that repeats the state of an earlier pending write', async () => {
  setItem
    .mockImplementationOnce(storeItem)
    .mockImplementationOnce(storeItem)
    .mockImplementationOnce(failAfterDelay);
  await act(async () => {
    for (const text of ['yes', 'no', 'yes']) useNoteStore.setState({ text });
  });

  restoreStorage();
  await advanceTime(2 * RETRY_DELAY_MS);

  expect(await AsyncStorage.getItem(NOTE_KEY)).toBe('{"version":0,"state":{"text":"yes"}}');
});

test('keeps the unsaved state across sign-out', async () => {
  await act(() => loadUserStores(null));

  await act(() => loadUserStores(candidate.id));

  expect(useNoteStore.getState().text).toBe('first');
});

test('does not retry the write of a deleted account', async () => {
  await act(() => deleteUserStores(candidate.id));

  restoreStorage();
  await advanceTime(RETRY_DELAY_MS);

  expect(await AsyncStorage.getItem(NOTE_KEY)).toBeNull();
});
