import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TERMS = [
  { key: 'card', icon: 'eye-outline' },
  { key: 'download', icon: 'lock-open-outline' },
  { key: 'leave', icon: 'exit-outline' },
] as const;

export function ConsentTerms(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {TERMS.map(({ key, icon }) => (
        <Row key={key} align="flex-start">
          <IconCircle name={icon} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{t(`pool.consent.${key}Title`)}</Text>
            <Text variant="small" color="muted">
              {t(`pool.consent.${key}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
