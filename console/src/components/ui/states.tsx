import { isAccessLost } from '@spotlit/common/api/errors';
import type { Tone } from '@spotlit/common/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCloudOffline } from 'react-icons/io5';

import { getErrorMessage } from '@/i18n/getErrorMessage';

import { Button } from './Button';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message?: string;
  tone?: Tone;
  /** The action to take next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'brand',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className="m-auto flex max-w-md flex-col items-center gap-2 px-6 py-14 text-center text-balance">
      <span
        data-tone={tone}
        className="mb-5 rounded-pill bg-tone-tint p-5 text-tone-text outline outline-offset-10 outline-line"
      >
        <Icon aria-hidden size={30} />
      </span>
      <h2 className="text-heading">{title}</h2>
      {message && <p className="text-muted">{message}</p>}
      {children && <div className="mt-3 flex gap-3">{children}</div>}
    </div>
  );
}

function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <div
      role="status"
      aria-label={t('common.loading')}
      className="flex animate-pulse flex-col gap-3 p-4"
    >
      {Array.from({ length: 6 }, (_, index) => (
        <div key={index} className="h-12 rounded-input bg-surface-secondary" />
      ))}
    </div>
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Renders children once the query has data, and until then its loading, offline or error state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  // Cached data stays on screen after a failed refetch, unless the server has withdrawn it.
  if (data !== undefined && !isAccessLost(error)) return children(data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={IoCloudOffline}
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon={IoAlertCircle}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button loading={query.isFetching} onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
