import { useUnreadMessageCount } from '@spotlit/common/queries/chat';
import { useQueuedThreadCount } from '@spotlit/common/queries/experts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function ExpertTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  const queuedCount = useQueuedThreadCount();
  return (
    <RoleTabs
      tabs={[
        {
          name: 'queue',
          label: t('common.tabs.queue'),
          icon: 'file-tray-full',
          badgeCount: queuedCount,
        },
        {
          name: 'chat',
          label: t('common.tabs.chat'),
          icon: 'chatbubbles',
          badgeCount: unreadCount,
        },
        { name: 'me', label: t('common.tabs.me'), icon: 'person' },
      ]}
    />
  );
}
