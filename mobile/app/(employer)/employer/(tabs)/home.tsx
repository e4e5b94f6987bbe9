import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function EmployerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen glow header={<TabHeader title={t('common.tabs.home')} />} />;
}
