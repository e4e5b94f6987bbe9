import type { OrderSummary } from '@spotlit/common/api';
import { ORDER_STATUS_TONES } from '@spotlit/common/orders';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { ORDER_ICONS } from './orderIcons';

function useOrderSubject({ details, candidateName }: OrderSummary): string {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (details.type) {
    case 'quota':
      return t('orders.downloads', { total: details.downloadCount });
    case 'background_check':
      return `${candidateName ?? t('orders.deletedCandidate')} · ${details.positionTitle[language]}`;
    case 'outsourcing':
      return `${details.positionTitle[language]} · ${t('orders.hires', { count: details.headcount })}`;
  }
}

interface OrderCardProps {
  order: OrderSummary;
  /** Without it, the card heads the order's own screen. */
  onPress?: () => void;
}

export function OrderCard({ order, onPress }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const subject = useOrderSubject(order);
  const { type } = order.details;

  return (
    <Card variant={onPress ? 'secondary' : 'hero'} onPress={onPress} style={styles.card}>
      <Row>
        <IconCircle {...ORDER_ICONS[type]} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t(`labels.orderType.${type}`)}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {subject}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="sm">
          <StatusChip
            label={t(`labels.orderStatus.${order.status}`)}
            tone={ORDER_STATUS_TONES[order.status]}
          />
          {onPress && (
            <Text variant="caption" color="muted">
              {formatDate(order.createdAt)}
            </Text>
          )}
        </Row>
        <Text variant="heading" tabular>
          {formatMoney(order.amountFen)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg } });
