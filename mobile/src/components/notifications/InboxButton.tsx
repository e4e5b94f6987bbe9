import { useUnreadNotificationCount } from '@spotlit/common/queries/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

/** The bell that opens the inbox, with the unread count. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      variant="glass"
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
