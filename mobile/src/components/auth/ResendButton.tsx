import { formatDuration } from '@spotlit/common/format';
import { useCountdown } from '@spotlit/common/hooks/useCountdown';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface ResendButtonProps {
  resendAtMs: number;
  onPress: () => Promise<void>;
}

export function ResendButton({ resendAtMs, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAtMs);
  if (remainingSeconds === 0) {
    return <Button title={t('auth.code.resend')} variant="ghost" size="small" onPress={onPress} />;
  }
  return (
    <Text variant="small" color="muted" align="center" tabular style={styles.countdown}>
      {t('auth.code.resendIn', { time: formatDuration(remainingSeconds) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
