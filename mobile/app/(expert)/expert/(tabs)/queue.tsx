import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function ExpertQueueScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.queue')} />} />;
}
