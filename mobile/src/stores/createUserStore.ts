import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

let activeUserId: string | null = null;
/** The active user's stored JSON by store name, so that a store created later starts hydrated. */
let storedJsonByName = new Map<string, string | null>();
const storeReloaders: (() => void)[] = [];

const getKeyPrefix = (userId: string) => `user:${userId}:`;

async function getStorageKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

/**
 * Creates a zustand store of JSON data that is persisted per user id. It is hydrated before any
 * signed-in screen renders, holds initialState while signed out, and survives sign-out on disk.
 */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  function readStoredState(): State {
    const json = storedJsonByName.get(name);
    return json ? { ...initialState, ...JSON.parse(json) } : initialState;
  }

  const store = create<State>(readStoredState);
  store.subscribe((state) => {
    if (activeUserId) {
      void AsyncStorage.setItem(getKeyPrefix(activeUserId) + name, JSON.stringify(state));
    }
  });
  storeReloaders.push(() => store.setState(readStoredState(), true));
  return store;
}

/** Replaces the state of every user store with that of userId, or with its initial state for null. */
export async function loadUserStores(userId: string | null): Promise<void> {
  // Nothing is written while the stores still hold the previous user's state.
  activeUserId = null;
  storedJsonByName = new Map();
  if (userId) {
    for (const [key, json] of await AsyncStorage.multiGet(await getStorageKeys(userId))) {
      storedJsonByName.set(key.slice(getKeyPrefix(userId).length), json);
    }
  }
  for (const reloadStore of storeReloaders) reloadStore();
  activeUserId = userId;
}

export async function deleteUserStores(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await getStorageKeys(userId));
}
