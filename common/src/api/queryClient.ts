import {
  MutationCache,
  QueryClient,
  type InfiniteData,
  type Query,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { isApiError } from './errors';
import type { ChangeTopic } from './generated';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Topics whose queries are refetched after the mutation succeeds. */
      invalidates?: ChangeTopic[];
      /** Set when the caller displays the error itself, so that onMutationError is skipped. */
      hasInlineError?: boolean;
    };
  }
}

/** The result of useMutation for a generated `<operationId>Mutation` function. */
export type ApiMutation<GetOptions extends () => unknown> =
  ReturnType<GetOptions> extends UseMutationOptions<infer Data, infer Failure, infer Variables>
    ? UseMutationResult<Data, Failure, Variables>
    : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

/** Spread into useInfiniteQuery after a generated `<operationId>InfiniteOptions()`. */
export const cursorPagination = {
  // Not undefined: a persisted cache restores that as null, on which the generated queryFn throws.
  initialPageParam: {} as never,
  // The generated options declare a `select` whose unresolved type would become the data's.
  select: undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }): string | null => lastPage.nextCursor,
};

const MAX_QUERY_RETRIES = 2;

function isTransientError(error: unknown): boolean {
  return isApiError(error) && (error.status === undefined || error.status >= 500);
}

/**
 * TanStack Query lets a query's first fetch stand in for the refetch, although its response may
 * predate the change. Such a query is fetched once more when that first fetch has ended.
 */
export async function refetchChangedQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Refetches the queries whose OpenAPI operation is tagged with one of topics. */
export function invalidateTopics(queryClient: QueryClient, topics: ChangeTopic[]): Promise<void> {
  return refetchChangedQueries(queryClient, ({ queryKey }) => {
    const { tags = [] } = queryKey[0] as { tags?: string[] };
    return topics.some((topic) => tags.includes(topic));
  });
}

export function createQueryClient(onMutationError: (error: unknown) => void): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < MAX_QUERY_RETRIES && isTransientError(error),
      },
      // Offline, a mutation fails at once instead of being sent later without the user's knowledge.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, { meta }) => {
        if (meta?.invalidates) void invalidateTopics(queryClient, meta.invalidates);
      },
      onError: (error, _variables, _result, { meta }) => {
        if (!meta?.hasInlineError) onMutationError(error);
      },
    }),
  });
  return queryClient;
}
