import type { Thread } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useThreadPresence } from '@spotlit/common/queries/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { useCurrentUser } from '@/stores/session';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { THREAD_APPEARANCE } from './threadAppearance';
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
  const isQueued = isOpen && !thread.expert;

  const toolbar = (
    <>
      {orderId !== null && (
        <ListRow
          {...THREAD_APPEARANCE.order}
          title={thread.subject[language]}
          subtitle={t(isExpert && isOpen ? 'chat.thread.workOnOrder' : 'chat.thread.viewOrder')}
          onPress={() =>
            router.navigate(isExpert ? `/expert-orders/${orderId}` : `/orders/${orderId}`)
          }
        />
      )}
      {isQueued && (
        <Notice
          icon="hourglass-outline"
          tone="brand"
          message={t(isExpertOnline ? 'chat.status.queuedOnline' : 'chat.status.queuedAway')}
        />
      )}
    </>
  );
  const closedFooter = (
    <>
      <Text variant="small" color="muted" align="center">
        {t('chat.thread.closed')}
      </Text>
      {!isExpert && (
        <Button
          variant="secondary"
          title={t('chat.thread.askAgain')}
          onPress={() => router.push('/threads/new')}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<ThreadHeader thread={thread} isExpertOnline={isExpertOnline} />}
      toolbar={(orderId !== null || isQueued) && toolbar}
      footer={isOpen ? <Composer threadId={id} /> : closedFooter}
    >
      <MessageList threadId={id} showsSenderNames={thread.type === 'order'} />
    </Screen>
  );
}
