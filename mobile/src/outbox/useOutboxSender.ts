import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { Files } from '@/devices/interfaces/files';
import { useIsForeground } from '@/hooks/useIsForeground';

import { deliverEntry } from './deliverEntry';
import { removeEntries, retryTransientFailures, useOutbox } from './outboxStore';

const RETRY_INTERVAL_MS = 15_000;

/** Sends one entry at a time in each thread, oldest first. Returns a function that stops it. */
function startSender(files: Files, queryClient: QueryClient): () => void {
  const busyThreadIds = new Set<string>();
  let isStopped = false;

  function sendNextEntries(): void {
    if (isStopped || !onlineManager.isOnline()) return;
    for (const entry of useOutbox.getState().entries) {
      if (entry.delivery.status !== 'sending' || busyThreadIds.has(entry.threadId)) continue;
      busyThreadIds.add(entry.threadId);
      void deliverEntry(files, entry).finally(() => {
        busyThreadIds.delete(entry.threadId);
        void invalidateTopics(queryClient, ['messages']);
        sendNextEntries();
      });
    }
  }

  const unsubscribeFromOutbox = useOutbox.subscribe(sendNextEntries);
  const unsubscribeFromNetwork = onlineManager.subscribe(sendNextEntries);
  sendNextEntries();
  return () => {
    isStopped = true;
    unsubscribeFromOutbox();
    unsubscribeFromNetwork();
  };
}

export function useOutboxSender(): void {
  const { files } = useDeviceAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    void removeEntries(files, ({ delivery }) => delivery.status === 'sent');
    return startSender(files, queryClient);
  }, [files, queryClient]);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    retryTransientFailures();
    const timer = setInterval(retryTransientFailures, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground]);
}
