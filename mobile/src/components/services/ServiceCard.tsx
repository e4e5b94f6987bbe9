import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_ICONS } from '@/components/orders/orderIcons';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface ServiceCardProps {
  type: 'background_check' | 'outsourcing';
  startingAmountFen: number;
  onPress: () => void;
}

export function ServiceCard({ type, startingAmountFen, onPress }: ServiceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return (
    <Card variant="secondary" onPress={onPress}>
      <Row gap="sm">
        <IconCircle {...ORDER_ICONS[type]} />
        <Column fill>
          <Text variant="heading">{t(`labels.orderType.${type}`)}</Text>
        </Column>
      </Row>
      <Text variant="small" color="secondary">
        {t(`services.${type}.summary`)}
      </Text>
      <Row justify="space-between">
        <Text variant="bodyStrong" color="brand">
          {t(`services.${type}.price`, { amount: formatMoney(startingAmountFen) })}
        </Text>
        <Icon name="arrow-forward" color="brand" />
      </Row>
    </Card>
  );
}
