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
      <Row>
        <IconCircle {...ORDER_ICONS[type]} size={52} />
        <Column gap="none" fill>
          <Text variant="heading">{t(`labels.orderType.${type}`)}</Text>
          <Text variant="label" color="brand">
            {t(`services.${type}.price`, { amount: formatMoney(startingAmountFen) })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Text variant="small" color="secondary">
        {t(`services.${type}.summary`)}
      </Text>
    </Card>
  );
}
