import type { PriceList, QuotaPack } from '@spotlit/common/api';
import { useMyCompany } from '@spotlit/common/queries/accounts';
import { usePlaceQuotaOrder } from '@spotlit/common/queries/orders';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column, Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { CheckoutFooter } from './CheckoutFooter';
import { ORDER_ICONS } from './orderIcons';
import { QuotaPackOption } from './QuotaPackOption';

export function QuotaForm({ prices }: { prices: PriceList }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const company = useMyCompany().data;
  const placeOrder = usePlaceQuotaOrder();
  const [orderId] = useState(randomUUID);
  const [selectedCode, setSelectedCode] = useState<QuotaPack>('quota_10');
  const packs = prices.quotaPacks;
  const amountFen = packs.find(({ code }) => code === selectedCode)?.amountFen ?? 0;
  const baseUnitFen = Math.max(...packs.map((pack) => pack.amountFen / pack.downloadCount));

  async function submitOrder(): Promise<void> {
    await placeOrder.mutateAsync({ body: { orderId, pack: selectedCode, amountFen } });
    router.replace(`/orders/${orderId}/payment`);
  }

  return (
    <Screen
      header={<Header title={t('orders.quota.title')} />}
      footer={
        <CheckoutFooter
          amountFen={amountFen}
          title={t('orders.continueToPayment')}
          onPress={submitOrder}
        />
      }
    >
      <Card variant="hero">
        <Row justify="space-between">
          <Column gap="none">
            <Text variant="label" color="secondary">
              {t('orders.quota.balance')}
            </Text>
            <Text variant="display" tabular>
              {company ? formatNumber(company.downloadQuota) : '–'}
            </Text>
          </Column>
          <IconCircle {...ORDER_ICONS.quota} size={52} />
        </Row>
      </Card>
      <Section title={t('orders.quota.choose')}>
        <Column role="radiogroup" aria-label={t('orders.quota.choose')}>
          {packs.map((pack) => (
            <QuotaPackOption
              key={pack.code}
              pack={pack}
              baseUnitFen={baseUnitFen}
              isSelected={pack.code === selectedCode}
              onSelect={() => setSelectedCode(pack.code)}
            />
          ))}
        </Column>
      </Section>
      <Column>
        <ExplainerRow icon="lock-open" message={t('orders.quota.explanation')} />
        <ExplainerRow icon="people" message={t('orders.quota.shared')} />
      </Column>
    </Screen>
  );
}
