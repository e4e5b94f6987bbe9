import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { secureStore } from '@/devices/native/secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

test('returns a stored value', async () => {
  await secureStore.setItem('session', 'token');

  expect(await secureStore.getItem('session')).toBe('token');
});

test('deletes a value left by an earlier installation', async () => {
  await secureStore.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await secureStore.getItem('session')).toBeNull();
  expect(await getItemAsync('session')).toBeNull();
});
