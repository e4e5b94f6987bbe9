import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const RETRY_DELAY_MS = 3000;

/** The latest JSON of each key whose write is in progress or has failed. */
const unsavedJsonByKey = new Map<string, string>();
const failedKeys = new Set<string>();

export const useHasFailedWrites = create<boolean>(() => false);

function forgetKey(key: string): void {
  unsavedJsonByKey.delete(key);
  failedKeys.delete(key);
  useHasFailedWrites.setState(failedKeys.size > 0);
}

async function attemptWrite(key: string, json: string): Promise<void> {
  const isSuperseded = () => unsavedJsonByKey.get(key) !== json;
  if (isSuperseded()) return;
  try {
    await AsyncStorage.setItem(key, json);
    if (!isSuperseded()) forgetKey(key);
  } catch {
    if (isSuperseded()) return;
    failedKeys.add(key);
    useHasFailedWrites.setState(true);
    setTimeout(() => void attemptWrite(key, json), RETRY_DELAY_MS);
  }
}

/** Retries until the write succeeds, or a later write or deletion of key supersedes it. */
export function writeEntry(key: string, json: string): void {
  if (unsavedJsonByKey.get(key) === json) return;
  unsavedJsonByKey.set(key, json);
  void attemptWrite(key, json);
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = new Set([...unsavedJsonByKey.keys(), ...(await AsyncStorage.getAllKeys())]);
  return [...keys].filter((key) => key.startsWith(prefix));
}

/** Reads the JSON of each key that starts with prefix. An unsaved value overrides the stored one. */
export async function readEntries(prefix: string): Promise<Map<string, string | null>> {
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  return new Map(entries.map(([key, json]) => [key, unsavedJsonByKey.get(key) ?? json]));
}

export async function deleteEntries(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  keys.forEach(forgetKey);
  await AsyncStorage.multiRemove(keys);
}
