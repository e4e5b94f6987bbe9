import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listMessages, type Message } from '../api/generated';
import { listMessagesQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { mergeMessages } from '../chat';

/** File links stay valid for at least two hours, so a history is loaded afresh well before. */
const MAX_HISTORY_AGE_MS = 3_600_000;
const CATCH_UP_LIMIT = 100;

/** An unbroken run of messages that ends with the thread's latest. */
export interface MessageHistory {
  messages: Message[];
  hasOlder: boolean;
  loadedAtMs: number;
}

const getHistoryKey = (threadId: string) => listMessagesQueryKey({ path: { threadId } });

/** A refetch asks only for the messages that follow the cached ones. */
export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
  return useQuery({
    queryKey: getHistoryKey(threadId),
    queryFn: async ({ client, queryKey, signal }): Promise<MessageHistory> => {
      const request = { path: { threadId }, signal };
      const cached = client.getQueryData<MessageHistory>(queryKey);
      if (cached && Date.now() - cached.loadedAtMs < MAX_HISTORY_AGE_MS) {
        const after = cached.messages.at(-1)?.sequence ?? 0;
        const { data } = await listMessages({
          ...request,
          query: { after, limit: CATCH_UP_LIMIT },
        });
        // An older page may have been added during the request.
        const current = client.getQueryData<MessageHistory>(queryKey) ?? cached;
        // A system message can announce that earlier messages were withheld.
        const isComplete = !data.hasMore && data.items.every(({ kind }) => kind !== 'system');
        if (isComplete)
          return { ...current, messages: mergeMessages(current.messages, data.items) };
      }
      const { data } = await listMessages(request);
      return { messages: data.items, hasOlder: data.hasMore, loadedAtMs: Date.now() };
    },
  });
}

/** Its variable is the sequence of the history's first message. */
export function useLoadOlderMessages(threadId: string): UseMutationResult<void, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (before: number) => {
      const { data } = await listMessages({ path: { threadId }, query: { before } });
      queryClient.setQueryData<MessageHistory>(getHistoryKey(threadId), (history) => {
        // If the history was loaded afresh meanwhile, this page would leave a gap.
        if (history?.messages[0]?.sequence !== before) return history;
        return {
          ...history,
          messages: mergeMessages(data.items, history.messages),
          hasOlder: data.hasMore,
        };
      });
    },
    meta: { hasInlineError: true },
  });
}
