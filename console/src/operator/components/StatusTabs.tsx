import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tabs } from '@/components/ui/Tabs';

import { listOptions } from './options';

interface StatusTabsProps<Status extends string> {
  labels: Record<Status, string>;
  value: Status;
  onChange: (status: Status) => void;
}

export function StatusTabs<Status extends string>({
  labels,
  ...tabsProps
}: StatusTabsProps<Status>): ReactElement {
  const { t } = useTranslation();
  return <Tabs label={t('operator.status')} options={listOptions(labels)} {...tabsProps} />;
}
