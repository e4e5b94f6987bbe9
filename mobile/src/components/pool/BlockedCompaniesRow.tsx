import { useBlockedCompanies } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function BlockedCompaniesRow(): ReactElement {
  const { t } = useTranslation();
  const blockedCount = useBlockedCompanies().data?.length;
  return (
    <ListRow
      icon="eye-off"
      tone="neutral"
      title={t('pool.blocks.title')}
      subtitle={t('pool.blocks.rowHint')}
      value={blockedCount ? String(blockedCount) : undefined}
      onPress={() => router.push('/pool/blocked')}
    />
  );
}
