import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskExpertButton } from '@/components/chat/AskExpertButton';
import { ThreadListScreen } from '@/components/chat/ThreadListScreen';
import { Header } from '@/components/ui/Header';
import { useCurrentUser } from '@/stores/session';

export default function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <ThreadListScreen
      header={
        <Header title={t('common.tabs.chat')} actions={role !== 'expert' && <AskExpertButton />} />
      }
    />
  );
}
