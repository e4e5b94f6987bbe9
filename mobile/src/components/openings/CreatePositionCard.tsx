import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const STEPS = [
  { step: 'create', icon: 'create' },
  { step: 'invite', icon: 'qr-code' },
  { step: 'review', icon: 'podium' },
] as const;

export function CreatePositionCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="title">{t('openings.home.emptyTitle')}</Text>
      <Column>
        {STEPS.map(({ step, icon }) => (
          <Row key={step}>
            <IconCircle name={icon} tone="brand" size={36} />
            <Column fill>
              <Text variant="small" color="secondary">
                {t(`openings.home.steps.${step}`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Button
        title={t('openings.create')}
        icon="add"
        onPress={() => router.push('/openings/new')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.screen, padding: spacing.screen },
});
