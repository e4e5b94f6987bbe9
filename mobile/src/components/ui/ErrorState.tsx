import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
