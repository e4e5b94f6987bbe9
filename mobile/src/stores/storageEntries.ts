import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const RETRY_DELAY_MS = 3000;

interface Write {
  key: string;
  json: string;
}

/** The latest write of each key, while it is in progress or awaits a retry. */
const pendingWrites = new Map<string, Write>();
const failedKeys = new Set<string>();

export const useHasFailedWrites = create<boolean>(() => false);

function forgetKey(key: string): void {
  pendingWrites.delete(key);
  failedKeys.delete(key);
  useHasFailedWrites.setState(failedKeys.size > 0);
}

async function attemptWrite(write: Write): Promise<void> {
  const { key, json } = write;
  // Compared by identity, because two pending writes of key can hold the same JSON.
  const isSuperseded = () => pendingWrites.get(key) !== write;
  if (isSuperseded()) return;
  try {
    await AsyncStorage.setItem(key, json);
    if (!isSuperseded()) forgetKey(key);
  } catch {
    if (isSuperseded()) return;
    failedKeys.add(key);
    useHasFailedWrites.setState(true);
    setTimeout(() => void attemptWrite(write), RETRY_DELAY_MS);
  }
}

/** Retries until the write succeeds, or a later write or deletion of key supersedes it. */
export function writeEntry(key: string, json: string): void {
  if (pendingWrites.get(key)?.json === json) return;
  const write = { key, json };
  pendingWrites.set(key, write);
  void attemptWrite(write);
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = new Set([...pendingWrites.keys(), ...(await AsyncStorage.getAllKeys())]);
  return [...keys].filter((key) => key.startsWith(prefix));
}

/** Reads the JSON of each key that starts with prefix. An unsaved value overrides the stored one. */
export async function readEntries(prefix: string): Promise<Map<string, string | null>> {
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  return new Map(entries.map(([key, json]) => [key, pendingWrites.get(key)?.json ?? json]));
}

export async function deleteEntries(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  keys.forEach(forgetKey);
  await AsyncStorage.multiRemove(keys);
}
