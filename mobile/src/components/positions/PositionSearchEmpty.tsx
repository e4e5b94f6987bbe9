import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/Skeleton';

import type { PositionSearch } from './usePositionSearch';

interface PositionSearchEmptyProps {
  search: PositionSearch;
  onClear: () => void;
}

export function PositionSearchEmpty({ search, onClear }: PositionSearchEmptyProps): ReactElement {
  const { t } = useTranslation();
  if (search.status === 'pending') return <SkeletonList count={3} height={64} />;
  return (
    <EmptyState
      icon="search"
      title={t('positions.emptyTitle')}
      message={t('positions.emptyMessage')}
      action={{ label: t('positions.browseAll'), onPress: onClear }}
    />
  );
}
