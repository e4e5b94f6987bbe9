import axios, { type InternalAxiosRequestConfig } from 'axios';
import { afterEach, expect, test, vi } from 'vitest';

import { configureApiClient } from '../src/api/client';
import { sendFileMessage } from '../src/api/generated';

/** Like React Native's Blob, it has no Symbol.toStringTag. */
class UntaggedBlob {
  data = { blobId: 'blob-id', offset: 0, size: 3 };
}

afterEach(() => vi.unstubAllGlobals());

test("hands React Native's Blob to the transport unchanged", async () => {
  vi.stubGlobal('Blob', UntaggedBlob);
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, statusText: '', headers: {}, config, data: {} };
  };
  configureApiClient({
    baseUrl: 'http://api.test',
    getToken: () => 'token',
    onUnauthorized: vi.fn(),
    onSlowRequestChange: vi.fn(),
  });
  const body = new Blob();

  await sendFileMessage({
    path: { threadId: 'thread-id', messageId: 'message-id' },
    query: { name: 'resume.pdf', contentType: 'application/pdf' },
    body,
  });

  expect(requests[0]?.data).toBe(body);
  expect(requests[0]?.headers['Content-Type']).toBe('application/octet-stream');
});
