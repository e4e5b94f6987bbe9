import { usePrices } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceCard } from '@/components/services/ServiceCard';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePrices();

  return (
    <Screen glow header={<Header title={t('services.title')} />} onRefresh={query.refetch}>
      <Intro title={t('services.intro')} description={t('services.introDescription')} />
      <QueryState query={query} compact>
        {({ checks, outsourcingHireFen }) => (
          <Column>
            <ServiceCard
              type="background_check"
              startingAmountFen={Math.min(...checks.map(({ amountFen }) => amountFen))}
              onPress={() => router.push('/services/background-check')}
            />
            <ServiceCard
              type="outsourcing"
              startingAmountFen={outsourcingHireFen}
              onPress={() => router.push('/services/outsourcing')}
            />
          </Column>
        )}
      </QueryState>
      <Column gap="sm">
        <ListRow
          icon="hand-left"
          title={t('services.consents.sentTitle')}
          onPress={() => router.push('/consents')}
        />
        <ListRow
          icon="receipt"
          title={t('orders.title')}
          onPress={() => router.navigate('/orders')}
        />
        <ListRow
          icon="download"
          title={t('orders.quota.title')}
          onPress={() => router.push('/quota')}
        />
      </Column>
    </Screen>
  );
}
