import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/navigation/RoleTabs';
import { usePendingConsents } from '@/components/services/usePendingConsents';

export default function CandidateTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const pendingConsents = usePendingConsents();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', label: t('common.tabs.home'), icon: 'home' },
        { name: 'reports', label: t('common.tabs.reports'), icon: 'stats-chart' },
        { name: 'courses', label: t('common.tabs.courses'), icon: 'school' },
        {
          name: 'me',
          label: t('common.tabs.me'),
          icon: 'person',
          badgeCount: pendingConsents.length,
        },
      ]}
      centerAction={{ label: t('common.tabs.practice'), icon: 'videocam', href: '/positions' }}
    />
  );
}
