import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLoader } from '@/components/orders/PriceLoader';
import { QuotaForm } from '@/components/orders/QuotaForm';

export default function QuotaScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PriceLoader title={t('orders.quota.title')}>
      {(prices) => <QuotaForm prices={prices} />}
    </PriceLoader>
  );
}
