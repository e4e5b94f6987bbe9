import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function PublicationChip({ isPublished }: { isPublished: boolean }): ReactElement {
  const { t } = useTranslation();
  return isPublished ? (
    <StatusChip tone="success" label={t('operator.courses.statuses.published')} />
  ) : (
    <StatusChip label={t('operator.courses.statuses.draft')} />
  );
}
