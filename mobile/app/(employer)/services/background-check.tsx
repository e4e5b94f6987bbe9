import { useCheckCandidates } from '@spotlit/common/queries/services';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLoader } from '@/components/orders/PriceLoader';
import { BackgroundCheckForm } from '@/components/services/BackgroundCheckForm';

export default function BackgroundCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { candidateId } = useLocalSearchParams<{ candidateId?: string }>();
  const candidate = useCheckCandidates({ candidateId }).data?.find(({ id }) => id === candidateId);

  return (
    <PriceLoader title={t('labels.orderType.background_check')}>
      {(prices) => (
        <BackgroundCheckForm key={candidate?.id} prices={prices} initialCandidate={candidate} />
      )}
    </PriceLoader>
  );
}
