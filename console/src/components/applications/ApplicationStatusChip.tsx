import type { ApplicationStatus } from '@spotlit/common/api';
import { STATUS_TONES } from '@spotlit/common/applications/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function ApplicationStatusChip({ status }: { status: ApplicationStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip tone={STATUS_TONES[status]} label={t(`labels.applicationStatus.${status}`)} />;
}
