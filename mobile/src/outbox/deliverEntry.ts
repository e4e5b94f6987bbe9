import { sendFileMessage, sendMessage, type MessageReceipt } from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import i18next from 'i18next';

import { showToast } from '@/components/ui/toast';
import type { Files } from '@/devices/interfaces/files';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { removeEntries, setDelivery, useUploadProgress, type OutboxEntry } from './outboxStore';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

async function requestSend(
  files: Files,
  { id, threadId, content }: OutboxEntry,
): Promise<MessageReceipt> {
  const path = { threadId, messageId: id };
  if (content.kind !== 'file') {
    const body =
      content.kind === 'report' ? { kind: content.kind, reportId: content.report.id } : content;
    return (await sendMessage({ path, body })).data;
  }

  useUploadProgress.setState({ [id]: 0 });
  const { data } = await sendFileMessage({
    path,
    query: { name: content.file.name, contentType: content.file.mimeType },
    body: await files.readBlob(content.file),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => useUploadProgress.setState({ [id]: progress }),
  });
  return data;
}

function isTransientFailure(error: unknown): boolean {
  if (!isApiError(error)) return false;
  return error.status === undefined || error.status === 429 || error.status >= 500;
}

/** Sends one entry and records the outcome in the outbox. */
export async function deliverEntry(files: Files, entry: OutboxEntry): Promise<void> {
  const isThisEntry = ({ id }: OutboxEntry) => id === entry.id;
  try {
    const { sequence } = await requestSend(files, entry);
    setDelivery(isThisEntry, { status: 'sent', sequence });
  } catch (error) {
    if (isTransientFailure(error)) {
      // The thread's later entries fail too, so that none overtakes this one.
      setDelivery(
        ({ threadId, delivery }) => threadId === entry.threadId && delivery.status === 'sending',
        { status: 'failed' },
      );
    } else if (isApiError(error, 'not_found') && entry.content.kind !== 'report') {
      // The user has lost the thread, so no screen could show this entry or delete it.
      showToast(i18next.t('chat.message.threadLost'), { tone: 'danger' });
      await removeEntries(files, isThisEntry);
    } else {
      setDelivery(isThisEntry, { status: 'failed', rejection: getErrorMessage(error) });
    }
  }
}
