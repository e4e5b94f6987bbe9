import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column } from '@/components/ui/Flex';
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
          <ExplainerRow key={step} icon={icon} message={t(`openings.home.steps.${step}`)} />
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
