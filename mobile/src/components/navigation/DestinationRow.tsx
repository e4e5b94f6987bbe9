import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { DESTINATIONS, type DestinationName } from './destinations';

interface DestinationRowProps {
  name: DestinationName;
  subtitle?: string;
  value?: string;
  badgeCount?: number;
}

/** A link for a RowGroup. */
export function DestinationRow({ name, ...rowProps }: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  const { href, titleKey, icon, tone } = DESTINATIONS[name];
  return (
    <ListRow
      {...rowProps}
      variant="plain"
      icon={icon}
      tone={tone}
      title={t(titleKey)}
      onPress={() => router.navigate(href)}
    />
  );
}
