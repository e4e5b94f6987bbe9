import type { Notification } from '@spotlit/common/api';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@spotlit/common/queries/notifications';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { getTargetHref } from '@/components/notifications/targets';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  function openNotification({ id, readAt, target }: Notification): void {
    if (readAt === null) markRead.mutate({ body: { notificationId: id } });
    router.navigate(getTargetHref(target, role));
  }

  const markAllButton = unreadCount > 0 && (
    <Button
      variant="ghost"
      size="small"
      title={t('notifications.markAllRead')}
      onPress={() => markRead.mutateAsync({ body: {} })}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<Header title={t('notifications.title')} actions={markAllButton} />}
    >
      <PagedList
        query={query}
        gap={spacing.sm}
        keyExtractor={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.openSettings'),
              onPress: () => router.push('/settings'),
            }}
          />
        }
      />
    </Screen>
  );
}
