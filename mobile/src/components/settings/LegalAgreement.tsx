import { sizes } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n/language';
import { LEGAL_DOCUMENTS } from '@/i18n/legalDocuments';

function DocumentLink({ name }: { name: 'terms' | 'privacy' }) {
  const { title } = LEGAL_DOCUMENTS[useLanguage()][name];
  return (
    <Touchable onPress={() => router.push(`/legal/${name}`)} style={styles.link}>
      <Text variant="small" color="brand">
        {title}
      </Text>
    </Touchable>
  );
}

export function LegalAgreement(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Text variant="small" color="muted">
        {t('settings.agreement')}
      </Text>
      <Row gap="xs" align="flex-start" wrap>
        <DocumentLink name="terms" />
        <Text variant="small" color="muted">
          {t('settings.agreementConjunction')}
        </Text>
        <DocumentLink name="privacy" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ link: { minHeight: sizes.touchTarget } });
