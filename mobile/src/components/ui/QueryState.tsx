import { isAccessLost } from '@spotlit/common/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, offline or error state. */
export function QueryState<Data>({
  query,
  compact,
  skeleton = <SkeletonList count={compact ? 2 : 5} />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  // Cached data outlasts a failed refetch, unless the server says that it is gone or revoked.
  if (query.data !== undefined && !isAccessLost(query.error)) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        compact={compact}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} compact={compact} />;
  }
  return skeleton;
}
