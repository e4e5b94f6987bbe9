import type { Thread } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useThreadPresence } from '@spotlit/common/queries/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLanguage } from '@/i18n/language';
import { useCurrentUser } from '@/stores/session';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { OrderLink } from './OrderLink';
import { ThreadHeader } from './ThreadHeader';

export function ThreadView({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isExpert = useCurrentUser().role === 'expert';
  const isOnline = useIsOnline();
  const { id, orderId } = thread;
  const isOpen = thread.closedAt === null;
  const hasPresence = isOpen && isOnline && !isExpert;
  const presence = useThreadPresence(id, hasPresence);
  const isExpertOnline = hasPresence ? presence.data?.isExpertOnline : undefined;
  // The first message of an order's thread already says that it waits for an expert.
  const showsQueueNotice = isOpen && !thread.expert && orderId === null;

  const toolbar = (
    <>
      {orderId !== null && (
        <OrderLink
          subject={thread.subject[language]}
          actionLabel={t(isExpert && isOpen ? 'chat.thread.workOnOrder' : 'chat.thread.viewOrder')}
          onPress={() =>
            router.navigate(isExpert ? `/expert-orders/${orderId}` : `/orders/${orderId}`)
          }
        />
      )}
      {showsQueueNotice && (
        <Notice
          icon="hourglass-outline"
          tone="brand"
          message={t(isExpertOnline ? 'chat.status.queuedOnline' : 'chat.status.queuedAway')}
        />
      )}
    </>
  );
  const closedFooter = isExpert ? (
    <Notice tone="neutral" icon="lock-closed" message={t('chat.thread.closed')} />
  ) : (
    <Button
      variant="secondary"
      title={t(orderId === null ? 'chat.thread.askAgain' : 'chat.askExpert')}
      onPress={() => router.push('/threads/new')}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<ThreadHeader thread={thread} isExpertOnline={isExpertOnline} />}
      toolbar={(orderId !== null || showsQueueNotice) && toolbar}
      footer={isOpen ? <Composer threadId={id} /> : closedFooter}
    >
      <MessageList threadId={id} showsSenderNames={thread.type === 'order'} />
    </Screen>
  );
}
