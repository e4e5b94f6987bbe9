import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../interfaces/secureStore';

// The iOS keychain survives a reinstall and AsyncStorage does not. A value without its marker was
// therefore written by an earlier installation.
const getMarkerKey = (key: string) => `secureStore:${key}`;

export const secureStore: SecureStore = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return getItemAsync(key);
    await deleteItemAsync(key);
    return null;
  },

  async setItem(key, value) {
    await setItemAsync(key, value);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => deleteItemAsync(key),
};
