import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoCandidatesProps {
  openingId: string;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoCandidates({
  openingId,
  isFiltered,
  onClearFilter,
}: NoCandidatesProps): ReactElement {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('applications.table.noMatchTitle')}
        message={t('applications.table.noMatchMessage')}
        action={{ label: t('applications.table.clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title={t('applications.table.emptyTitle')}
      message={t('applications.table.emptyMessage')}
      action={{
        label: t('applications.table.emptyAction'),
        onPress: () => router.push(`/openings/${openingId}/invite`),
      }}
    />
  );
}
