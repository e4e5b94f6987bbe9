import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column gap="none" fill>
        <Text variant="bodyStrong">{label}</Text>
        {!!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <IconButton
        icon="remove"
        variant="glass"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" align="center" tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="glass"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});
