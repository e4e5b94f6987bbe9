import { ApiError } from '@spotlit/common/api/errors';
import { cursorPagination, type Page } from '@spotlit/common/api/queryClient';
import { onlineManager, QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { afterEach, expect, test, vi } from 'vitest';

import { PagedTable } from '@/components/ui/Table';

type FetchPage = () => Promise<Page<string>>;

function renderTable(queryFn: FetchPage): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  function NameTable() {
    const options = { queryKey: ['names'], queryFn, ...cursorPagination };
    return (
      <PagedTable
        label="Names"
        query={useInfiniteQuery(options, queryClient)}
        columns={[{ header: 'Name', renderCell: (name: string) => name }]}
        getRowKey={(name) => name}
        empty="No names"
      />
    );
  }
  render(<NameTable />);
  return queryClient;
}

const createPage = (name: string, nextCursor: string | null = null) => ({
  items: [name],
  nextCursor,
});

afterEach(() => onlineManager.setOnline(true));

test('shows a skeleton while loading', () => {
  renderTable(() => new Promise(() => {}));

  expect(screen.getByRole('status', { name: 'Loading' })).toBeVisible();
});

test('shows the empty state when there are no rows', async () => {
  renderTable(async () => ({ items: [], nextCursor: null }));

  expect(await screen.findByText('No names')).toBeVisible();
});

test('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);
  renderTable(async () => createPage('Lin Yue'));

  expect(await screen.findByText('No connection')).toBeVisible();
});

test('loads again on Retry', async () => {
  renderTable(
    vi.fn<FetchPage>().mockRejectedValueOnce(new Error()).mockResolvedValue(createPage('Lin Yue')),
  );

  await userEvent.click(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('cell', { name: 'Lin Yue' })).toBeVisible();
});

test('appends the next page on Show more', async () => {
  renderTable(
    vi
      .fn<FetchPage>()
      .mockResolvedValueOnce(createPage('Lin Yue', 'cursor'))
      .mockResolvedValue(createPage('Chen Wei')),
  );

  await userEvent.click(await screen.findByRole('button', { name: 'Show more' }));

  await screen.findByText('Chen Wei');
  expect(screen.getAllByRole('cell').map((cell) => cell.textContent)).toEqual([
    'Lin Yue',
    'Chen Wei',
  ]);
});

test('removes cached rows once the server answers 404', async () => {
  const queryClient = renderTable(
    vi
      .fn<FetchPage>()
      .mockResolvedValueOnce(createPage('Lin Yue'))
      .mockRejectedValue(new ApiError('not_found', 'not found', 404)),
  );
  await screen.findByText('Lin Yue');

  await queryClient.invalidateQueries();

  expect(await screen.findByText('This is no longer available.')).toBeVisible();
});
