import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLoader } from '@/components/orders/PriceLoader';
import { ReceivedConsent } from '@/components/services/ReceivedConsent';
import { SentConsent } from '@/components/services/SentConsent';
import { useCurrentUser } from '@/stores/session';

export default function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useCurrentUser();

  if (role === 'candidate') return <ReceivedConsent requestId={id} />;
  return (
    <PriceLoader title={t('services.consent.title')}>
      {(prices) => <SentConsent requestId={id} prices={prices} />}
    </PriceLoader>
  );
}
