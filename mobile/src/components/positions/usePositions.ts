import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PositionSummary } from '@spotlit/common/api';
import { getPositionListOptions } from '@spotlit/common/queries/positions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

// The list is too large for the entry that the small queries share, so it has an entry of its own.
// It holds no personal data and therefore outlasts sign-out.
const { persisterFn } = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: 'positionList',
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
});

/** The whole catalog: the stored copy at once, then revalidated by its ETag. */
export function usePositions(): UseQueryResult<PositionSummary[]> {
  return useQuery({ ...getPositionListOptions(), persister: persisterFn });
}
