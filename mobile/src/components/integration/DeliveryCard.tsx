import type { WebhookDelivery } from '@spotlit/common/api';
import { useRedeliverWebhook } from '@spotlit/common/queries/integration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

const STATUS_TONES = { pending: 'info', delivered: 'success', failed: 'danger' } as const;

// A translation key cannot hold a dot.
const EVENT_KEYS = {
  test: 'test',
  'report.ready': 'report',
  'application.updated': 'application',
  'order.updated': 'order',
} as const;

export function DeliveryCard({ delivery }: { delivery: WebhookDelivery }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const redeliver = useRedeliverWebhook();
  const { id, type, status, attempts, createdAt } = delivery;
  const lastAttempt = attempts.at(-1);

  return (
    <Card variant="secondary">
      <Row>
        <Column fill gap="none">
          <Text variant="bodyStrong">{t(`integration.log.events.${EVENT_KEYS[type]}`)}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(createdAt)} ·{' '}
            {t('integration.log.attempts', { count: attempts.length })}
          </Text>
        </Column>
        <StatusChip label={t(`integration.log.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Row>
        <Column fill>
          <Text variant="small" color="secondary">
            {lastAttempt &&
              t(`integration.log.outcomes.${lastAttempt.outcome}`, {
                httpStatus: lastAttempt.httpStatus,
                durationMs: lastAttempt.durationMs,
              })}
          </Text>
        </Column>
        <IconButton
          icon="refresh"
          variant="glass"
          label={t('integration.log.redeliver')}
          disabled={status === 'pending'}
          onPress={() => redeliver.mutate({ path: { deliveryId: id } })}
        />
      </Row>
    </Card>
  );
}
