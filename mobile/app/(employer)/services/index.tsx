import { usePrices } from '@spotlit/common/queries/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationRow } from '@/components/navigation/DestinationRow';
import { ServiceCard } from '@/components/services/ServiceCard';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Intro } from '@/components/ui/Intro';
import { QueryState } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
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
      <RowGroup>
        <DestinationRow name="orders" />
        <DestinationRow name="sentConsents" />
        <DestinationRow name="quota" />
      </RowGroup>
    </Screen>
  );
}
