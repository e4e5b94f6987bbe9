import type { PriceList } from '@spotlit/common/api';
import { useSentConsentRequest } from '@spotlit/common/queries/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';

import { ConsentSummary } from './ConsentSummary';
import { SentConsentActions } from './SentConsentActions';

/** The company's view of a consent request, from which it places the order. */
export function SentConsent({
  requestId,
  prices,
}: {
  requestId: string;
  prices: PriceList;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const query = useSentConsentRequest(requestId);

  return (
    <Screen
      header={<Header title={t('services.consent.title')} />}
      footer={query.data && <SentConsentActions request={query.data} prices={prices} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(request) => {
          const state =
            request.status === 'granted' && request.isOrdered ? 'ordered' : request.status;
          return (
            <ConsentSummary
              request={request}
              name={request.candidateName ?? t('orders.deletedCandidate')}
              statusText={t('services.sent.sentOn', { date: formatDate(request.createdAt) })}
              notice={
                <Notice
                  icon={request.status === 'granted' ? 'checkmark-circle' : undefined}
                  tone={request.status === 'granted' ? 'success' : 'info'}
                  message={t(`services.sent.${state}`, { date: formatDateTime(request.expiresAt) })}
                />
              }
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
