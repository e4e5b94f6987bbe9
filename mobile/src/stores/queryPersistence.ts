import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAccessLost } from '@spotlit/common/api/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const STORAGE_KEY = 'queryCache';
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

// Together these keep the entry under Android's limit of 2 MB, at 3 bytes per Chinese character.
const MAX_QUERY_LENGTH = 16_000;
const MAX_QUERY_COUNT = 40;

// The persister tests every query on every cache event, and the position list is large.
const jsonLengths = new WeakMap<object, number>();

function isSmallQuery({ state: { data } }: Query): boolean {
  if (typeof data !== 'object' || data === null) return false;
  const jsonLength = jsonLengths.get(data) ?? JSON.stringify(data).length;
  jsonLengths.set(data, jsonLength);
  return jsonLength <= MAX_QUERY_LENGTH;
}

function serializeRecentQueries(persisted: PersistedClient): string {
  const queries = [...persisted.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);
  return JSON.stringify({ ...persisted, clientState: { queries, mutations: [] } });
}

export function createQueryPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeRecentQueries,
    }),
    buster: Constants.expoConfig?.version,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isSmallQuery(query) && !isAccessLost(query.state.error),
    },
  };
}

export function removePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
