import axios, { type AxiosAdapter } from 'axios';

const SLOW_REQUEST_MS = 10_000;
const DEFAULT_TIMEOUT_MS = 30_000;

const slowAttempts = new Set<AbortController>();

/** Aborts each request that has been pending for over SLOW_REQUEST_MS and sends it again. */
export function retrySlowRequests(): void {
  for (const attempt of slowAttempts) attempt.abort();
}

/**
 * Returns an axios adapter that reports whether any request is slow. A request that sets its own
 * `timeout`, such as an upload, is expected to take long and is not reported.
 */
export function createSlowRequestAdapter(onChange: (isSlow: boolean) => void): AxiosAdapter {
  return async function sendRequest(config) {
    const transport = axios.getAdapter(axios.defaults.adapter);
    if (config.timeout) return transport(config);

    const attempt = new AbortController();
    const abortAttempt = () => attempt.abort();
    config.signal?.addEventListener?.('abort', abortAttempt);
    const timer = setTimeout(() => {
      slowAttempts.add(attempt);
      onChange(true);
    }, SLOW_REQUEST_MS);

    try {
      return await transport({ ...config, signal: attempt.signal, timeout: DEFAULT_TIMEOUT_MS });
    } catch (error) {
      const isRetryRequested = attempt.signal.aborted && !config.signal?.aborted;
      if (isRetryRequested) return sendRequest(config);
      throw error;
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abortAttempt);
      if (slowAttempts.delete(attempt)) onChange(slowAttempts.size > 0);
    }
  };
}
