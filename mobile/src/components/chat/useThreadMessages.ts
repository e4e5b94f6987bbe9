import type { Message } from '@spotlit/common/api';
import { buildMessageRows, type MessageRow } from '@spotlit/common/chat';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useMarkThreadRead } from '@spotlit/common/queries/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useIsForeground } from '@/hooks/useIsForeground';
import { removeEntries, useOutbox, type OutboxEntry } from '@/outbox/outboxStore';
import { useCurrentUser } from '@/stores/session';

/** A message from the server, or one that is still in the outbox. */
export type DisplayedMessage = Omit<Message, 'sequence'> & { outboxEntry?: OutboxEntry };

function toDisplayedMessage(outboxEntry: OutboxEntry, sender: Message['sender']): DisplayedMessage {
  const { id, threadId, content, createdAt } = outboxEntry;
  return {
    id,
    threadId,
    sender,
    outboxEntry,
    kind: content.kind,
    text: content.kind === 'text' ? content.text : null,
    report: content.kind === 'report' ? content.report : null,
    systemText: null,
    file: null,
    sentAt: createdAt,
  };
}

/** The thread's history followed by its outbox entries. An entry goes once the history covers it. */
export function useMessageRows(
  threadId: string,
  messages: Message[],
): MessageRow<DisplayedMessage>[] {
  const { files } = useDeviceAdapters();
  const { id, displayName } = useCurrentUser();
  const entries = useOutbox((outbox) => outbox.entries);

  const isInHistory = useMemo(() => {
    const messageIds = new Set(messages.map((message) => message.id));
    const lastSequence = messages.at(-1)?.sequence ?? 0;
    // The id also matches an entry whose response was lost.
    return ({ delivery, ...entry }: OutboxEntry) =>
      entry.threadId === threadId &&
      (messageIds.has(entry.id) ||
        (delivery.status === 'sent' && delivery.sequence <= lastSequence));
  }, [messages, threadId]);

  useEffect(() => {
    if (entries.some(isInHistory)) void removeEntries(files, isInHistory);
  }, [entries, files, isInHistory]);

  return useMemo(() => {
    const pendingMessages = entries
      .filter((entry) => entry.threadId === threadId && !isInHistory(entry))
      .map((entry) => toDisplayedMessage(entry, { id, displayName }));
    return buildMessageRows<DisplayedMessage>([...messages, ...pendingMessages]);
  }, [messages, entries, isInHistory, threadId, id, displayName]);
}

/** Marks other people's messages as read while the thread is on screen. */
export function useMarkMessagesRead(threadId: string, messages: Message[]): void {
  const user = useCurrentUser();
  const { mutate: markRead } = useMarkThreadRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const sequence = messages.findLast(({ sender }) => sender && sender.id !== user.id)?.sequence;

  useEffect(() => {
    if (sequence !== undefined && isFocused && isForeground && isOnline) {
      markRead({ path: { threadId }, body: { sequence } });
    }
  }, [threadId, sequence, isFocused, isForeground, isOnline, markRead]);
}
