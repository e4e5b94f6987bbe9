import { colors, radii, spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  /** The number of items that need the user's attention. */
  badgeCount?: number;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** `plain` has no background, for rows inside a Card or a Sheet. */
  variant?: 'pill' | 'plain';
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading = icon && <IconCircle name={icon} tone={tone} />,
  value,
  badgeCount = 0,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  variant = 'pill',
  disabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isPill = variant === 'pill';
  const rowStyle = [styles.row, isPill && styles.pill, isPill && !leading && styles.textOnlyPill];
  const content = (
    <>
      {leading}
      <View style={[styles.text, !isPill && styles.plainText]}>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'primary'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      <Badge count={badgeCount} />
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 62,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    // A pill at one or two lines, without cutting into the text of a taller row.
    borderRadius: radii.card * 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  textOnlyPill: { paddingLeft: spacing.xl },
  text: { flex: 1 },
  plainText: { paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
});
