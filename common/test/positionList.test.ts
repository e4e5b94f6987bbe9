import { QueryClient } from '@tanstack/react-query';
import type { InternalAxiosRequestConfig } from 'axios';
import { expect, test, vi } from 'vitest';

import { client } from '../src/api/generated/client.gen';
import { getPositionListOptions } from '../src/queries/positions';

/** Downloads one position, then refetches while the server answers with `secondResponse`. */
async function refetchList(secondResponse: { status: number; data: unknown }) {
  const adapter = vi
    .fn<(config: InternalAxiosRequestConfig) => Promise<never>>()
    .mockResolvedValueOnce({ status: 200, data: [{ id: 'a' }], headers: { etag: '"1"' } })
    .mockResolvedValueOnce({ ...secondResponse, headers: {} });
  client.setConfig({ adapter });
  const queryClient = new QueryClient();
  const options = { ...getPositionListOptions(), staleTime: 0 };
  await queryClient.fetchQuery(options);
  const { positions } = await queryClient.fetchQuery(options);
  return { positions, request: adapter.mock.calls[1][0] };
}

test('revalidates with the ETag of the cached list', async () => {
  const { request } = await refetchList({ status: 304, data: '' });

  expect(request.headers['If-None-Match']).toBe('"1"');
});

test('keeps the cached list on a 304', async () => {
  const { positions } = await refetchList({ status: 304, data: '' });

  expect(positions).toEqual([{ id: 'a' }]);
});

test('replaces the cached list on a 200', async () => {
  const { positions } = await refetchList({ status: 200, data: [{ id: 'b' }] });

  expect(positions).toEqual([{ id: 'b' }]);
});
