import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  GetAttachedResumeData,
  GetThreadPresenceResponse,
  ListThreadsResponse,
  ResumeSections,
  Thread,
  ThreadType,
} from '../api/generated';
import {
  askExpertMutation,
  countUnreadMessagesOptions,
  getAttachedResumeOptions,
  getThreadOptions,
  getThreadPresenceOptions,
  listThreadsInfiniteOptions,
  markThreadReadMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

const PRESENCE_INTERVAL_MS = 15_000;

export function useThreads(type: ThreadType | undefined): PagedQuery<ListThreadsResponse> {
  return useInfiniteQuery({
    ...listThreadsInfiniteOptions({ query: { type } }),
    ...cursorPagination,
  });
}

export function useUnreadMessageCount(): number {
  return useQuery(countUnreadMessagesOptions()).data?.unreadCount ?? 0;
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery(getThreadOptions({ path: { threadId } }));
}

export function useThreadPresence(
  threadId: string,
  isEnabled: boolean,
): UseQueryResult<GetThreadPresenceResponse> {
  return useQuery({
    ...getThreadPresenceOptions({ path: { threadId } }),
    enabled: isEnabled,
    refetchInterval: PRESENCE_INTERVAL_MS,
  });
}

export function useAttachedResume(
  path: GetAttachedResumeData['path'],
): UseQueryResult<ResumeSections> {
  return useQuery(getAttachedResumeOptions({ path }));
}

export function useAskExpert(): ApiMutation<typeof askExpertMutation> {
  return useMutation({ ...askExpertMutation(), meta: { invalidates: ['threads'] } });
}

export function useMarkThreadRead(): ApiMutation<typeof markThreadReadMutation> {
  // A failure only leaves the unread badge in place until the thread is next opened.
  return useMutation({ ...markThreadReadMutation(), meta: { hasInlineError: true } });
}
