import type { AnswerContent, Language } from '@spotlit/common/api';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

interface DeliveryStatsProps {
  delivery: NonNullable<AnswerContent['delivery']>;
  /** The interview's language, which decides the unit of pace. */
  language: Language;
}

export function DeliveryStats({ delivery, language }: DeliveryStatsProps): ReactElement {
  const { t } = useTranslation();
  const stats = [
    { value: delivery.unitsPerMinute, label: t(`reports.delivery.unit.${language}`) },
    {
      value: delivery.fillerCount,
      label: t('reports.delivery.fillers', { count: delivery.fillerCount }),
    },
  ];
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        {stats.map(({ value, label }) => (
          <Column key={label} gap="none" fill accessible style={styles.stat}>
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="small" color="secondary">
        {t(`reports.delivery.pace.${delivery.pace}`)}
      </Text>
      <Text variant="caption" color="muted">
        {t('reports.delivery.disclaimer')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stat: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceSecondary,
  },
});
