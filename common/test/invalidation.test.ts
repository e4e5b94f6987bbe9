import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { invalidateTopics } from '../src/api/queryClient';

test('a change during the first fetch is not lost', async () => {
  const queryClient = new QueryClient();
  let storedValue = 'old';
  const observer = new QueryObserver(queryClient, {
    queryKey: [{ tags: ['messages'] }],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 10, storedValue)),
  });
  observer.subscribe(() => undefined);

  storedValue = 'new';
  await invalidateTopics(queryClient, ['messages']);

  expect(observer.getCurrentResult().data).toBe('new');
});
