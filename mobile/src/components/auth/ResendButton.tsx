import { formatDuration } from '@spotlit/common/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCountdown } from '@/hooks/useCountdown';

interface ResendButtonProps {
  resendAtMs: number;
  onPress: () => Promise<void>;
}

export function ResendButton({ resendAtMs, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAtMs);
  const isCoolingDown = remainingSeconds > 0;
  return (
    <Button
      title={
        isCoolingDown
          ? t('auth.code.resendIn', { time: formatDuration(remainingSeconds) })
          : t('auth.code.resend')
      }
      variant="ghost"
      size="small"
      disabled={isCoolingDown}
      onPress={onPress}
    />
  );
}
