import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column } from '@/components/ui/Flex';

const TERMS = [
  { key: 'card', icon: 'eye' },
  { key: 'download', icon: 'lock-open' },
  { key: 'leave', icon: 'exit' },
] as const;

export function ConsentTerms(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {TERMS.map(({ key, icon }) => (
        <ExplainerRow
          key={key}
          icon={icon}
          title={t(`pool.consent.${key}Title`)}
          message={t(`pool.consent.${key}`)}
        />
      ))}
    </Column>
  );
}
