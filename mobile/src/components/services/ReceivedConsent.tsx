import type { ConsentRequest } from '@spotlit/common/api';
import { useConsentRequest } from '@spotlit/common/queries/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';

import { ConsentAnswerButtons } from './ConsentAnswerButtons';
import { ConsentSummary } from './ConsentSummary';

const TERMS = [
  { name: 'sharing', icon: 'eye' },
  { name: 'scope', icon: 'receipt' },
  { name: 'revoking', icon: 'arrow-undo' },
] as const;

function StatusNotice({ request: { status, company } }: { request: ConsentRequest }) {
  const { t } = useTranslation();
  if (status === 'pending') {
    return company.isVerified ? null : (
      <Notice tone="warning" message={t('services.consent.unverified')} />
    );
  }
  return (
    <Notice
      icon={status === 'granted' ? 'checkmark-circle' : undefined}
      tone={status === 'granted' ? 'success' : 'neutral'}
      message={t(`services.received.${status}`)}
    />
  );
}

/** The candidate's view of a consent request. */
export function ReceivedConsent({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const query = useConsentRequest(requestId);
  const canAnswer = query.data?.status === 'pending' || query.data?.status === 'granted';

  function getStatusText({ status, answeredAt, expiresAt }: ConsentRequest): string | undefined {
    if (status === 'pending')
      return t('services.consent.answerBy', { date: formatDateTime(expiresAt) });
    return answeredAt
      ? t('services.consent.answeredOn', { date: formatDate(answeredAt) })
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
              notice={<StatusNotice request={request} />}
            />
            {canAnswer && (
              <Section title={t('services.consent.termsTitle')}>
                <Column gap="lg">
                  {TERMS.map(({ name, icon }) => (
                    <ExplainerRow
                      key={name}
                      icon={icon}
                      title={t(`services.consent.termTitles.${name}`)}
                      message={t(`services.consent.terms.${name}`, {
                        date: formatDateTime(request.expiresAt),
                      })}
                    />
                  ))}
                </Column>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
