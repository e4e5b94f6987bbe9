import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label" color="secondary" style={styles.label}>
          {label}
        </Text>
        {!!counter && (
          <Text variant="caption" color="muted" tabular>
            {counter}
          </Text>
        )}
      </Row>
      {children}
      {!!error && (
        <Text variant="small" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Rendered beside the field. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  accessory,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Row gap="xs">
        <Touchable
          aria-label={valueText ? `${field.label}, ${valueText}` : field.label}
          onPress={onPress}
          style={[inputStyles.box, styles.fill, !!field.error && inputStyles.invalid]}
        >
          <Text numberOfLines={1} style={[styles.fill, !valueText && styles.placeholder]}>
            {valueText ?? placeholder ?? t('common.select')}
          </Text>
          <Icon name={icon} size={18} color="muted" />
        </Touchable>
        {accessory}
      </Row>
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  fill: { flex: 1 },
  placeholder: { color: colors.textPlaceholder },
});
