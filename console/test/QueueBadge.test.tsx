import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import { render } from '@testing-library/react';
import { expect, test } from 'vitest';

import { QueueBadge } from '@/components/shell/QueueBadge';

test.each([
  { items: [], hasNextPage: false, expectedText: '' },
  { items: ['a', 'b'], hasNextPage: false, expectedText: '2' },
  { items: ['a', 'b'], hasNextPage: true, expectedText: '2+' },
])('shows $expectedText for $items', ({ items, hasNextPage, expectedText }) => {
  const query = { data: { pages: [{ items }] }, hasNextPage } as PagedQuery<Page<string>>;

  const { container } = render(<QueueBadge query={query} />);

  expect(container.textContent).toBe(expectedText);
});
