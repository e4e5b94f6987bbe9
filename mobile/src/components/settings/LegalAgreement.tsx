import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { LEGAL_DOCUMENTS } from '@/i18n/legalDocuments';

export function LegalAgreement(): ReactElement {
  const { t } = useTranslation();
  const documents = LEGAL_DOCUMENTS[useLanguage()];
  return (
    <Column gap="none">
      <Text variant="caption" color="muted" align="center">
        {t('settings.agreement')}
      </Text>
      <Row gap="none" justify="center" wrap>
        {(['terms', 'privacy'] as const).map((name) => (
          <Button
            key={name}
            variant="ghost"
            size="small"
            title={documents[name].title}
            onPress={() => router.push(`/legal/${name}`)}
          />
        ))}
      </Row>
    </Column>
  );
}
