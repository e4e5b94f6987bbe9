import type { ThreadType } from '@spotlit/common/api';
import { useThreads } from '@spotlit/common/queries/chat';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

import { ThreadRow } from './ThreadRow';
import { ThreadTypeFilter } from './ThreadTypeFilter';

function NoThreads(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const props =
    role === 'expert'
      ? {
          message: t('expert.chat.emptyMessage'),
          action: {
            label: t('expert.chat.openQueue'),
            onPress: () => router.navigate('/expert/queue'),
          },
        }
      : {
          message: t(role === 'candidate' ? 'chat.list.emptyCandidate' : 'chat.list.emptyEmployer'),
          action: { label: t('chat.askExpert'), onPress: () => router.push('/threads/new') },
        };
  return <EmptyState icon="chatbubbles" title={t('chat.list.emptyTitle')} {...props} />;
}

export function ThreadListScreen({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<ThreadType>();
  const threads = useThreads(type);
  const hasNoThreads = !type && threads.data?.pages[0]?.items.length === 0;

  const noMatches = (
    <EmptyState
      icon="chatbubbles"
      tone="neutral"
      title={t('chat.list.emptyFilter')}
      action={{ label: t('chat.list.showAll'), onPress: () => setType(undefined) }}
    />
  );

  return (
    <Screen
      scroll={false}
      header={header}
      toolbar={!hasNoThreads && <ThreadTypeFilter value={type} onChange={setType} />}
    >
      <PagedList
        query={threads}
        gap={0}
        keyExtractor={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={type ? noMatches : <NoThreads />}
      />
    </Screen>
  );
}
