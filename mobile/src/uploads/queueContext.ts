import type { Interview } from '@spotlit/common/api';

import type { DeviceAdapters } from '@/devices/DeviceAdapters';

export interface QueueContext extends Pick<DeviceAdapters, 'files' | 'recording'> {
  /** Aborted at sign-out. */
  signal: AbortSignal;
  /** False while offline or in the background, where a failed request spends no retry. */
  isConnected: () => boolean;
  onInterviewChange: (interview: Interview) => void;
  onReportReady: (interview: Interview) => void;
}

/** Allows a 1 MiB chunk at about 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;
const REQUEST_TIMEOUT_MS = 20_000;

interface RequestOptions {
  signal: AbortSignal;
  timeout: number;
}

/** An explicit timeout also keeps a request out of the slow-request toast. */
export function getRequestOptions({ signal }: QueueContext): RequestOptions {
  return { signal, timeout: REQUEST_TIMEOUT_MS };
}

export function getTransferOptions({ signal }: QueueContext): RequestOptions {
  return { signal, timeout: TRANSFER_TIMEOUT_MS };
}
