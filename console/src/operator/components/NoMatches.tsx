import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';

import { EmptyState } from '@/components/ui/states';

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IoSearch}
      tone="neutral"
      title={t('operator.noMatches')}
      message={t('operator.noMatchesMessage')}
    />
  );
}
