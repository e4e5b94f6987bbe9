import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTabs } from '../components/StatusTabs';

export type CatalogStatus = 'active' | 'retired';

interface CatalogStatusTabsProps {
  value: CatalogStatus;
  onChange: (status: CatalogStatus) => void;
}

export function CatalogStatusTabs(props: CatalogStatusTabsProps): ReactElement {
  const { t } = useTranslation();
  return <StatusTabs labels={t('operator.catalog.statuses', { returnObjects: true })} {...props} />;
}
