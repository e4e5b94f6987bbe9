import { colors, radii, spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Flex';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
  /** For a section of a screen rather than the whole of it. */
  compact?: boolean;
}

/** A list gives its empty state no height, which would leave it at the top of a tall screen. */
const MIN_HEIGHT_RATIO = 0.55;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  compact = false,
}: EmptyStateProps): ReactElement {
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={compact ? styles.compact : [styles.full, { minHeight }]}
    >
      <View style={!compact && styles.ring}>
        <IconCircle name={icon} tone={tone} size={compact ? 48 : 72} />
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant={compact ? 'bodyStrong' : 'heading'} align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          title={action.label}
          onPress={action.onPress}
          variant={tone === 'brand' && !compact ? 'primary' : 'secondary'}
          size="small"
          style={[styles.action, !compact && styles.fullAction]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, paddingVertical: spacing.section },
  compact: { paddingVertical: spacing.lg },
  ring: {
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  text: { maxWidth: 290 },
  action: { minWidth: 160, paddingHorizontal: spacing.sm },
  fullAction: { marginTop: spacing.xs },
});
