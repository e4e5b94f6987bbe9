import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { ListNotificationsResponse } from '../api/generated';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useNotifications(): PagedQuery<ListNotificationsResponse> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
  });
}

/** Returns 0 until the count has loaded. */
export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.unreadCount ?? 0;
}

/** Without `body.notificationId` it marks all. The caller decides whether to show a failure. */
export function useMarkNotificationsRead(): ApiMutation<typeof markNotificationsReadMutation> {
  return useMutation({
    ...markNotificationsReadMutation(),
    meta: { invalidates: ['notifications'], hasInlineError: true },
  });
}
