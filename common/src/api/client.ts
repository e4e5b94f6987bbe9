import { onlineManager } from '@tanstack/react-query';
import { AxiosError, CanceledError } from 'axios';

import { ApiError, toApiError } from './errors';
import { client } from './generated/client.gen';
import { createSlowRequestAdapter } from './slowRequests';

export interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onSlowRequestChange: (isSlow: boolean) => void;
}

/** Configures the generated client. Every failed request then rejects with an ApiError. */
export function configureApiClient(options: ApiClientOptions): void {
  client.setConfig({
    baseURL: options.baseUrl,
    auth: () => options.getToken() ?? undefined,
    adapter: createSlowRequestAdapter(options.onSlowRequestChange),
  });

  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use((config) => {
    if (!onlineManager.isOnline()) {
      throw new ApiError('offline', `${config.url} was not requested: the device is offline`);
    }
    // axios does not recognize React Native's Blob, and would serialize it as JSON.
    if (config.data instanceof Blob) config.transformRequest = [];
    return config;
  });

  response.clear();
  response.use(undefined, (error: unknown) => {
    const isTransportError = error instanceof AxiosError && !(error instanceof ApiError);
    if (!isTransportError || error instanceof CanceledError) throw error;

    // A late 401 for an earlier session's token must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${options.getToken()}`;
    if (error.response?.status === 401 && usedCurrentToken) options.onUnauthorized();
    throw toApiError(error);
  });
}

/** Makes a server-relative URL, such as a signed media URL, absolute. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? `${client.getConfig().baseURL}${url}` : url;
}
