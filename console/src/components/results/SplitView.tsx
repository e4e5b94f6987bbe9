import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoHourglass } from 'react-icons/io5';
import { Link, Navigate, useNavigate, useParams } from 'react-router';

import { EmptyState, QueryState } from '@/components/ui/states';
import { PagedTable, type Column } from '@/components/ui/Table';
import { useShortcut } from '@/hooks/useShortcut';

import { ShortcutLegend } from './ShortcutLegend';
import { useAdjacentIds } from './useAdjacentIds';

interface SplitViewProps<Row> {
  label: string;
  query: PagedQuery<Page<Row>>;
  /** The route is `<basePath>/:detailId?`. */
  basePath: string;
  /** Null for a row that cannot be opened. */
  getDetailId: (row: Row) => string | null;
  titleHeader: string;
  getTitle: (row: Row) => string;
  renderSubtitle: (row: Row) => ReactNode;
  /** The columns after the title. */
  columns: Column<Row>[];
  empty: ReactNode;
  renderDetail: (detailId: string) => ReactNode;
  hasDecisions?: boolean;
}

/** A table beside the open row's detail. The first row opens by default. */
export function SplitView<Row extends { id: string }>(props: SplitViewProps<Row>): ReactElement {
  const { label, query, basePath, getDetailId, getTitle, empty, hasDecisions = false } = props;
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { detailId } = useParams();
  const rows = query.data?.pages.flatMap((page) => page.items) ?? [];
  const ids = rows.flatMap((row) => getDetailId(row) ?? []);
  const { previousId, nextId } = useAdjacentIds(ids, detailId);

  function openDetail(id?: string | null): void {
    if (id) void navigate(`${basePath}/${id}`, { replace: true });
  }
  useShortcut('next', () => openDetail(nextId));
  useShortcut('previous', () => openDetail(previousId));

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = hasNextPage && !isFetching && !isError && detailId === ids.at(-1);
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  if (!detailId && rows.length === 0) return <QueryState query={query}>{() => empty}</QueryState>;

  const titleColumn: Column<Row> = {
    header: props.titleHeader,
    className: 'w-full max-w-0',
    renderCell: (row) => {
      const id = getDetailId(row);
      const title = getTitle(row);
      return (
        <>
          {id ? (
            <Link
              replace
              to={`${basePath}/${id}`}
              title={title}
              className="block truncate font-semibold"
            >
              {title}
            </Link>
          ) : (
            <p className="truncate font-semibold">{title}</p>
          )}
          <div className="text-caption text-muted">{props.renderSubtitle(row)}</div>
        </>
      );
    },
  };

  return (
    <>
      {!detailId && ids[0] && <Navigate replace to={`${basePath}/${ids[0]}`} />}
      <div className="flex min-h-0 flex-1 gap-4 print:block">
        <div className="grid w-[37%] max-w-xl min-w-96 shrink-0 grid-cols-1 grid-rows-1 print:hidden">
          <PagedTable
            label={label}
            query={query}
            columns={[titleColumn, ...props.columns]}
            getRowKey={(row) => getDetailId(row) ?? row.id}
            currentKey={detailId}
            onRowClick={(row) => openDetail(getDetailId(row))}
            empty={empty}
          />
        </div>
        <article className="flex min-w-0 flex-1 flex-col overflow-hidden rounded-card border border-line print:block print:overflow-visible print:border-0">
          {detailId ? (
            <Fragment key={detailId}>{props.renderDetail(detailId)}</Fragment>
          ) : (
            <EmptyState
              icon={IoHourglass}
              title={t('results.noSelectionTitle')}
              message={t('results.noSelectionMessage')}
            />
          )}
        </article>
      </div>
      <ShortcutLegend hasDecisions={hasDecisions} />
    </>
  );
}
