import { useIntegration, useWebhookDeliveries } from '@spotlit/common/queries/integration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';

import { CredentialSection } from './CredentialSection';
import { DeliveryCard } from './DeliveryCard';
import { WebhookSection } from './WebhookSection';

export function IntegrationView(): ReactElement {
  const { t } = useTranslation();
  const integrationQuery = useIntegration();
  const deliveriesQuery = useWebhookDeliveries();

  return (
    <PagedList
      query={deliveriesQuery}
      keyExtractor={({ id }) => id}
      renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
      header={
        <Column gap="xl">
          <QueryState compact query={integrationQuery}>
            {(integration) => (
              <Column>
                <CredentialSection integration={integration} />
                <WebhookSection webhookUrl={integration.webhookUrl} />
              </Column>
            )}
          </QueryState>
          <Section
            title={t('integration.log.title')}
            description={t('integration.log.description')}
          />
        </Column>
      }
      empty={
        <EmptyState
          compact
          icon="git-network-outline"
          title={t('integration.log.emptyTitle')}
          message={t('integration.log.emptyMessage')}
        />
      }
    />
  );
}
