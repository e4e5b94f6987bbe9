import type { Message } from '@spotlit/common/api';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Files, LocalFile } from '@/devices/interfaces/files';
import { createUserStore } from '@/stores/createUserStore';

export type OutboxContent =
  | { kind: 'text'; text: string }
  | { kind: 'file'; file: LocalFile }
  | { kind: 'report'; report: NonNullable<Message['report']> }
  | { kind: 'resume' };

/** A `sent` entry stays until the thread's history holds its message. */
export type Delivery =
  | { status: 'sending' }
  | { status: 'sent'; sequence: number }
  | {
      status: 'failed';
      /** Why the server refused it. Without one, the failure is transient and is retried. */
      rejection?: string;
    };

export interface OutboxEntry {
  /** Becomes the message's id, so the server recognises a resend. */
  id: string;
  threadId: string;
  content: OutboxContent;
  createdAt: string;
  delivery: Delivery;
}

/** Oldest first. */
export const useOutbox = createUserStore<{ entries: OutboxEntry[] }>('outbox', { entries: [] });

/** The uploaded fraction of each attachment, by entry id. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

type EntryFilter = (entry: OutboxEntry) => boolean;

export function setDelivery(matches: EntryFilter, delivery: Delivery): void {
  const { entries } = useOutbox.getState();
  if (!entries.some(matches)) return;
  useOutbox.setState({
    entries: entries.map((entry) => (matches(entry) ? { ...entry, delivery } : entry)),
  });
}

export function retryTransientFailures(): void {
  setDelivery(({ delivery }) => delivery.status === 'failed' && !delivery.rejection, {
    status: 'sending',
  });
}

export function resendEntry(entryId: string): void {
  // The entries before it are queued again first, so that the order is kept.
  retryTransientFailures();
  setDelivery((entry) => entry.id === entryId, { status: 'sending' });
}

export function enqueueMessage(threadId: string, content: OutboxContent): void {
  retryTransientFailures();
  const entry: OutboxEntry = {
    id: randomUUID(),
    threadId,
    content,
    createdAt: new Date().toISOString(),
    delivery: { status: 'sending' },
  };
  useOutbox.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

/** Also deletes the entries' copies of their attachments. */
export async function removeEntries(files: Files, matches: EntryFilter): Promise<void> {
  const { entries } = useOutbox.getState();
  if (!entries.some(matches)) return;
  useOutbox.setState({ entries: entries.filter((entry) => !matches(entry)) });
  for (const { content } of entries.filter(matches)) {
    if (content.kind === 'file') await files.deleteFile(content.file);
  }
}

/** Without `threadId`, counts every thread. */
export function useUnsentMessageCount(threadId?: string): number {
  return useOutbox(
    ({ entries }) =>
      entries.filter(
        (entry) =>
          entry.delivery.status !== 'sent' &&
          (threadId === undefined || entry.threadId === threadId),
      ).length,
  );
}
