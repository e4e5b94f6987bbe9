import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceLoader } from '@/components/orders/PriceLoader';
import { OutsourcingForm } from '@/components/services/OutsourcingForm';

export default function OutsourcingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PriceLoader title={t('labels.orderType.outsourcing')}>
      {(prices) => <OutsourcingForm prices={prices} />}
    </PriceLoader>
  );
}
