import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@spotlit/common/api';
import type { MessageRow } from '@spotlit/common/chat';
import { useLoadOlderMessages, useMessageHistory } from '@spotlit/common/queries/messageHistory';
import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';

import { MessageItem } from './MessageItem';
import { MessageSkeleton } from './MessageSkeleton';
import { useMarkMessagesRead, useMessageRows, type DisplayedMessage } from './useThreadMessages';

const NO_MESSAGES: Message[] = [];
const SCROLL_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };
const NEAR_END_DISTANCE = 240;

interface MessageListProps {
  threadId: string;
  /** For a thread with more than two members. */
  showsSenderNames: boolean;
}

export function MessageList({ threadId, showsSenderNames }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const history = useMessageHistory(threadId);
  const olderMessages = useLoadOlderMessages(threadId);
  const messages = history.data?.messages ?? NO_MESSAGES;
  const rows = useMessageRows(threadId, messages);
  useMarkMessagesRead(threadId, messages);

  const listRef = useRef<FlashListRef<MessageRow<DisplayedMessage>>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const lastEntryId = rows.at(-1)?.message.outboxEntry?.id;
  useEffect(() => {
    if (lastEntryId) listRef.current?.scrollToEnd();
  }, [lastEntryId]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    setIsNearEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE,
    );
  }

  function loadOlderMessages(): void {
    if (messages[0] && history.data?.hasOlder && !olderMessages.isPending) {
      olderMessages.mutate(messages[0].sequence);
    }
  }

  if (rows.length === 0) {
    return (
      <QueryState query={history} skeleton={<MessageSkeleton />}>
        {() => null}
      </QueryState>
    );
  }

  const historyLoader = (
    <View style={styles.loader}>
      {olderMessages.isPending ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      ) : (
        <Button
          variant="ghost"
          size="small"
          title={t('chat.thread.loadOlder')}
          onPress={loadOlderMessages}
        />
      )}
    </View>
  );

  return (
    <View
      style={styles.fill}
      // The keyboard shortens the list, which would hide its latest messages.
      onLayout={() => isNearEnd && listRef.current?.scrollToEnd({ animated: false })}
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => <MessageItem row={item} showsSenderName={showsSenderNames} />}
        maintainVisibleContentPosition={SCROLL_POSITION}
        onStartReached={loadOlderMessages}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        ListHeaderComponent={history.data?.hasOlder ? historyLoader : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
      />
      {!isNearEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            variant="glass"
            label={t('chat.thread.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loader: { height: sizes.button, justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
