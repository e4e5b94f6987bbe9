import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function ChangeChip({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const amount = Math.abs(change);
  if (change > 0) {
    return (
      <StatusChip tone="success" icon="arrow-up" label={t('coaching.change.up', { amount })} />
    );
  }
  if (change < 0) {
    return (
      <StatusChip tone="danger" icon="arrow-down" label={t('coaching.change.down', { amount })} />
    );
  }
  return <StatusChip label={t('coaching.change.none')} />;
}
