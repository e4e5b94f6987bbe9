import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface CheckoutFooterProps {
  amountFen: number;
  title: string;
  onPress: () => unknown;
}

/** The total and the button that submits an order form. */
export function CheckoutFooter({ amountFen, title, onPress }: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();

  return (
    <>
      <Row justify="space-between">
        <Text color="secondary">{t('orders.total')}</Text>
        <Text variant="title" tabular aria-live="polite">
          {formatMoney(amountFen)}
        </Text>
      </Row>
      <Button title={title} disabled={!isOnline} onPress={onPress} />
    </>
  );
}
