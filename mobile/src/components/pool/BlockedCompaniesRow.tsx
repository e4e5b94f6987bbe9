import { useBlockedCompanies } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

/** Place it in a RowGroup. */
export function BlockedCompaniesRow(): ReactElement {
  const { t } = useTranslation();
  const blockedCount = useBlockedCompanies().data?.length;
  return (
    <ListRow
      variant="plain"
      icon="eye-off"
      tone="neutral"
      title={t('pool.blocks.title')}
      subtitle={
        blockedCount ? t('pool.blocks.count', { count: blockedCount }) : t('pool.blocks.rowHint')
      }
      onPress={() => router.push('/pool/blocked')}
    />
  );
}
