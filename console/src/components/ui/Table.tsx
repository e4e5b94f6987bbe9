import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { QueryState } from './states';

export interface Column<Row> {
  header: string;
  hideHeader?: boolean;
  renderCell: (row: Row) => ReactNode;
  /** Applied to the header and the cells, for width and alignment. */
  className?: string;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
  currentKey?: string;
  /** Widens the pointer target. For the keyboard, a cell must hold a link or button as well. */
  onRowClick?: (row: Row) => void;
  footer?: ReactNode;
}

function isControlClick({ target }: MouseEvent): boolean {
  return target instanceof Element && target.closest('a, button, label, input, dialog') !== null;
}

function revealRow(row: HTMLTableRowElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

/** Scrolls inside its own frame, under a fixed header row, when its parent limits its height. */
export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  currentKey,
  onRowClick,
  footer,
}: TableProps<Row>): ReactElement {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative min-h-0 scroll-pt-11 overflow-auto rounded-card border border-line"
    >
      <table aria-label={label} className="w-full text-left tabular-nums">
        <thead className="sticky top-0 z-10 bg-overlay text-caption whitespace-nowrap text-muted">
          <tr>
            {columns.map(({ header, hideHeader, className = '' }) => (
              <th
                key={header}
                scope="col"
                className={`h-10 px-3 font-semibold first:pl-4 last:pr-4 ${className}`}
              >
                <span className={hideHeader ? 'sr-only' : 'text-muted'}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => {
            const key = getRowKey(row);
            return (
              <tr
                key={key}
                ref={key === currentKey ? revealRow : undefined}
                aria-current={key === currentKey}
                onClick={(event) => !isControlClick(event) && onRowClick?.(row)}
                className={`border-t border-line hover:bg-surface-secondary aria-[current=true]:bg-brand-tint ${onRowClick ? 'cursor-pointer' : ''}`}
              >
                {columns.map(({ header, renderCell, className = '' }) => (
                  <td key={header} className={`h-13 px-3 py-2 first:pl-4 last:pr-4 ${className}`}>
                    {renderCell(row)}
                  </td>
                ))}
              </tr>
            );
          })}
        </tbody>
      </table>
      {footer && <div className="flex justify-center border-t border-line p-2">{footer}</div>}
    </div>
  );
}

interface PagedTableProps<Row> extends Omit<TableProps<Row>, 'rows' | 'footer'> {
  query: PagedQuery<Page<Row>>;
  empty: ReactNode;
}

export function PagedTable<Row>({
  query,
  empty,
  ...tableProps
}: PagedTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  const footer = query.hasNextPage && (
    <Button
      variant="ghost"
      size="small"
      loading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      {t(query.isFetchNextPageError ? 'common.retry' : 'shell.loadMore')}
    </Button>
  );
  return (
    <QueryState query={query}>
      {({ pages }) => {
        const rows = pages.flatMap((page) => page.items);
        return rows.length === 0 ? empty : <Table {...tableProps} rows={rows} footer={footer} />;
      }}
    </QueryState>
  );
}
