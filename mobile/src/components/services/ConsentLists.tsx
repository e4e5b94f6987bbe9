import type { ConsentRequest, ListConsentRequestsResponse } from '@spotlit/common/api';
import type { PagedQuery } from '@spotlit/common/api/queryClient';
import { useConsentRequests, useSentConsentRequests } from '@spotlit/common/queries/services';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';
import { goBack } from '@/navigation/goBack';

import { ConsentStatusChip } from './ConsentStatusChip';

interface ConsentListProps {
  title: string;
  query: PagedQuery<ListConsentRequestsResponse>;
  /** The name of the other party. */
  getName: (request: ConsentRequest) => string;
  empty: ReactNode;
  isSender?: boolean;
}

function ConsentList({ title, query, getName, empty, isSender }: ConsentListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();

  function getDateText({ status, isOrdered, createdAt, expiresAt }: ConsentRequest): string {
    const date = formatDate(expiresAt);
    if (status === 'pending') return t('services.consents.expiresOn', { date });
    const awaitsOrder = isSender && status === 'granted' && !isOrdered;
    return awaitsOrder ? t('services.consents.orderBy', { date }) : formatDate(createdAt);
  }

  return (
    <Screen header={<Header title={title} />} scroll={false}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        empty={empty}
        renderItem={(request) => (
          <Card variant="secondary" onPress={() => router.push(`/consents/${request.id}`)}>
            <Row>
              <Avatar name={getName(request)} size={44} />
              <Column gap="none" fill>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {getName(request)}
                </Text>
                <Text variant="small" color="muted">
                  {request.positionTitle[language]}
                </Text>
              </Column>
            </Row>
            <Divider />
            <Row gap="xs" justify="space-between" wrap>
              <ConsentStatusChip status={request.status} />
              <Text variant="caption" color="muted">
                {getDateText(request)}
              </Text>
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

export function ReceivedConsentList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ConsentList
      title={t('services.consents.receivedTitle')}
      query={useConsentRequests()}
      getName={({ company }) => company.name}
      empty={
        <EmptyState
          icon="shield-checkmark"
          title={t('services.consents.emptyTitle')}
          message={t('services.consents.receivedEmpty')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      }
    />
  );
}

export function SentConsentList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ConsentList
      isSender
      title={t('services.consents.sentTitle')}
      query={useSentConsentRequests()}
      getName={({ candidateName }) => candidateName ?? t('orders.deletedCandidate')}
      empty={
        <EmptyState
          icon="shield-checkmark"
          title={t('services.consents.emptyTitle')}
          message={t('services.consents.sentEmpty')}
          action={{
            label: t('services.consents.start'),
            onPress: () => router.push('/services/background-check'),
          }}
        />
      }
    />
  );
}
