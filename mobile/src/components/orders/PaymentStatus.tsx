import type { Order } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import { useCountdown } from '@spotlit/common/hooks/useCountdown';
import type { PaymentState } from '@spotlit/common/orders';
import { radii, spacing, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

const STATE_ICONS: Record<PaymentState, { name: IconName; tone: Tone }> = {
  ready: { name: 'wallet', tone: 'brand' },
  started: { name: 'hourglass', tone: 'info' },
  refused: { name: 'alert-circle', tone: 'danger' },
  waiting_for_admin: { name: 'people', tone: 'info' },
  paid: { name: 'checkmark', tone: 'success' },
  cancelled: { name: 'close', tone: 'neutral' },
};

function PaymentCountdown({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const time = formatDuration(useCountdown(deadlineMs));
  return (
    <Row gap="xs" role="timer" style={styles.countdown}>
      <Icon name="time-outline" size={16} color="warning" />
      <Text variant="label" color="warning" tabular>
        {t('orders.payment.timeLeft', { time })}
      </Text>
    </Row>
  );
}

interface PaymentStatusProps {
  order: Order;
  state: PaymentState;
  /** When `order.remainingPaymentSec` was received, on this device's clock. */
  fetchedAtMs: number;
}

export function PaymentStatus({ order, state, fetchedAtMs }: PaymentStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function getMessage(): string {
    if (state === 'cancelled')
      return t(`labels.cancellationReason.${order.cancellationReason ?? 'expired'}`);
    if (state === 'paid' && order.details.type === 'quota') {
      return t('orders.payment.credited', { total: order.details.downloadCount });
    }
    return t(`orders.payment.${state}.message`);
  }

  return (
    <Column align="center" gap="lg" style={styles.status}>
      <IconCircle {...STATE_ICONS[state]} size={72} />
      <Column align="center" gap="xs" aria-live="polite">
        <Text variant="title" role="heading" align="center">
          {t(`orders.payment.${state}.title`)}
        </Text>
        <Text variant="small" color="muted" align="center">
          {getMessage()}
        </Text>
      </Column>
      <Column align="center" gap="sm">
        <Text variant="display" color={state === 'cancelled' ? 'muted' : 'primary'} tabular>
          {formatMoney(order.amountFen)}
        </Text>
        {order.status === 'pending_payment' && (
          <PaymentCountdown deadlineMs={fetchedAtMs + order.remainingPaymentSec * 1000} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.lg, paddingHorizontal: spacing.md },
  countdown: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.tint,
  },
});
