import { colors, sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** `radio` is for one choice among several. */
  role?: 'checkbox' | 'radio';
  /** Shows only the box, as in a table. The label remains its accessible name. */
  hideLabel?: boolean;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function Checkbox({
  label,
  description,
  checked,
  onChange,
  role = 'checkbox',
  hideLabel,
  trailing,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, role === 'radio' && styles.round, checked && styles.checked]}>
        {checked && <Icon name="checkmark" size={16} />}
      </View>
      {!hideLabel && (
        <Column gap="none" fill>
          <Text>{label}</Text>
          {!!description && (
            <Text variant="small" color="muted">
              {description}
            </Text>
          )}
        </Column>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  round: { borderRadius: 12 },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
