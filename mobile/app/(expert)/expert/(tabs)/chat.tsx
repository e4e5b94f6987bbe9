import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadListScreen } from '@/components/chat/ThreadListScreen';
import { TabHeader } from '@/components/ui/Header';

export default function ExpertChatScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThreadListScreen
      header={<TabHeader title={t('common.tabs.chat')} subtitle={t('expert.chat.subtitle')} />}
    />
  );
}
