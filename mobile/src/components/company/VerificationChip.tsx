import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

export function VerificationChip({ isVerified }: { isVerified: boolean }): ReactElement {
  const { t } = useTranslation();
  return isVerified ? (
    <StatusChip label={t('labels.verification.verified')} tone="success" icon="shield-checkmark" />
  ) : (
    <StatusChip label={t('labels.verification.unverified')} tone="warning" icon="alert-circle" />
  );
}
