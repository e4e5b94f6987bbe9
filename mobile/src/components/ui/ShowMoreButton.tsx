import type { PagedQuery } from '@spotlit/common/api/queryClient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Loads the next page of a short list that is not a PagedList. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      title={t('common.showMore')}
      variant="ghost"
      size="small"
      onPress={() => query.fetchNextPage({ throwOnError: true })}
    />
  );
}
