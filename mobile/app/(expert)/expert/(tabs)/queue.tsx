import type { ThreadType } from '@spotlit/common/api';
import { useExpertQueue } from '@spotlit/common/queries/experts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadTypeFilter } from '@/components/chat/ThreadTypeFilter';
import { QueueCard } from '@/components/expert/QueueCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';

export default function ExpertQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<ThreadType>();
  const queue = useExpertQueue(type);

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.tabs.queue')} subtitle={t('expert.queue.subtitle')} />}
      toolbar={<ThreadTypeFilter value={type} onChange={setType} />}
    >
      <PagedList
        query={queue}
        keyExtractor={(item) => item.id}
        renderItem={(item) => <QueueCard item={item} />}
        skeleton={<SkeletonList count={3} height={148} />}
        empty={
          type ? (
            <EmptyState
              icon="file-tray"
              tone="neutral"
              title={t('expert.queue.emptyFilter')}
              action={{ label: t('chat.list.showAll'), onPress: () => setType(undefined) }}
            />
          ) : (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('expert.queue.emptyTitle')}
              message={t('expert.queue.emptyMessage')}
              action={{
                label: t('expert.queue.openChats'),
                onPress: () => router.navigate('/expert/chat'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
