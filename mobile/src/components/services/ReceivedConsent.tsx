import type { ConsentRequest } from '@spotlit/common/api';
import { useConsentRequest } from '@spotlit/common/queries/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { ConsentAnswerButtons } from './ConsentAnswerButtons';
import { ConsentSummary } from './ConsentSummary';

const TERMS = [
  { name: 'sharing', icon: 'eye-outline' },
  { name: 'scope', icon: 'receipt-outline' },
  { name: 'revoking', icon: 'arrow-undo-outline' },
] as const;

/** The candidate's view of a consent request. */
export function ReceivedConsent({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = useConsentRequest(requestId);
  const canAnswer = query.data?.status === 'pending' || query.data?.status === 'granted';

  function getStatusText({ status, answeredAt, expiresAt }: ConsentRequest): string | undefined {
    if (status === 'pending')
      return t('services.consent.answerBy', { date: formatDateTime(expiresAt) });
    return answeredAt
      ? t('services.consent.answeredOn', { date: formatDateTime(answeredAt) })
      : undefined;
  }

  return (
    <Screen
      header={<Header title={t('services.consent.title')} />}
      footer={canAnswer && query.data && <ConsentAnswerButtons request={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(request) => (
          <>
            <ConsentSummary
              request={request}
              name={request.company.name}
              statusText={getStatusText(request)}
              notice={
                canAnswer &&
                !request.company.isVerified && (
                  <Notice tone="warning" message={t('services.consent.unverified')} />
                )
              }
            />
            {canAnswer && (
              <Section title={t('services.consent.termsTitle')}>
                {TERMS.map(({ name, icon }) => (
                  <Row key={name} align="flex-start">
                    <Icon name={icon} color="brand" />
                    <Column fill>
                      <Text variant="small" color="secondary">
                        {t(`services.consent.terms.${name}`, {
                          date: formatDateTime(request.expiresAt),
                        })}
                      </Text>
                    </Column>
                  </Row>
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
