import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import type { ReactElement } from 'react';

/** Counts the loaded rows of a list that waits for the user. A plus stands for further pages. */
export function QueueBadge({ query }: { query: PagedQuery<Page<unknown>> }): ReactElement | null {
  const rowCount = query.data?.pages.flatMap((page) => page.items).length ?? 0;
  if (rowCount === 0) return null;
  return (
    <span
      data-tone="brand"
      className="ml-auto min-w-6 rounded-pill bg-tone-tint px-1.5 py-0.5 text-center text-caption text-tone-text"
    >
      {query.hasNextPage ? `${rowCount}+` : rowCount}
    </span>
  );
}
