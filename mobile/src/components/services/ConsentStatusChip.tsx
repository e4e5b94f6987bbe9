import type { ConsentRequest } from '@spotlit/common/api';
import { CONSENT_STATUS_TONES } from '@spotlit/common/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function ConsentStatusChip({ status }: Pick<ConsentRequest, 'status'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip label={t(`labels.consentStatus.${status}`)} tone={CONSENT_STATUS_TONES[status]} />
  );
}
