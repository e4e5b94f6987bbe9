import { colors, sizes } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Column gap="none" fill>
        <Text variant="bodyStrong">{label}</Text>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        accessible
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.borderStrong, true: colors.brand }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input },
});
