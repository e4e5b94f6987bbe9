import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { deleteEntries, readEntries, writeEntry } from './storageEntries';

interface StoredState {
  /** The number of migrations that the store had when it wrote state. */
  version: number;
  state: object;
}

let activeUserId: string | null = null;
/** The active user's stored JSON by store name, so that a store created later starts hydrated. */
let storedJsonByName = new Map<string, string | null>();
const storeReloaders: (() => void)[] = [];

const getKeyPrefix = (userId: string) => `user:${userId}:`;

/**
 * Creates a zustand store of JSON data that is persisted per user id. It is hydrated before any
 * signed-in screen renders, holds initialState while signed out, and survives sign-out on disk.
 * When a release changes the shape of State, append a function to migrations that converts to it.
 */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
  migrations: ((state: object) => object)[] = [],
): UseBoundStore<StoreApi<State>> {
  function readStoredState(): State {
    const json = storedJsonByName.get(name);
    if (!json) return initialState;
    const { version, state } = JSON.parse(json) as StoredState;
    const migratedState = migrations.slice(version).reduce((old, migrate) => migrate(old), state);
    return { ...initialState, ...migratedState };
  }

  const store = create<State>(readStoredState);
  store.subscribe((state) => {
    if (!activeUserId) return;
    const storedState: StoredState = { version: migrations.length, state };
    writeEntry(getKeyPrefix(activeUserId) + name, JSON.stringify(storedState));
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
    for (const [key, json] of await readEntries(getKeyPrefix(userId))) {
      storedJsonByName.set(key.slice(getKeyPrefix(userId).length), json);
    }
  }
  for (const reloadStore of storeReloaders) reloadStore();
  activeUserId = userId;
}

export function deleteUserStores(userId: string): Promise<void> {
  return deleteEntries(getKeyPrefix(userId));
}
