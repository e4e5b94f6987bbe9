import { useUnreadMessageCount } from '@spotlit/common/queries/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdminTasks } from '@/components/company/useAdminTasks';
import { RoleTabs } from '@/components/navigation/RoleTabs';

export default function EmployerTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  const { joinRequestCount, unpaidOrderCount } = useAdminTasks();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', label: t('common.tabs.home'), icon: 'home' },
        { name: 'talent', label: t('common.tabs.talent'), icon: 'people' },
        {
          name: 'chat',
          label: t('common.tabs.chat'),
          icon: 'chatbubbles',
          badgeCount: unreadCount,
        },
        {
          name: 'company',
          label: t('common.tabs.company'),
          icon: 'business',
          badgeCount: joinRequestCount + unpaidOrderCount,
        },
      ]}
      centerAction={{ label: t('common.tabs.newPosition'), icon: 'add', href: '/openings/new' }}
    />
  );
}
