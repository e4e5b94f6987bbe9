import { brandGradient, colors, radii, sizes, spacing, tones } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IsConfirmingContext } from './IsConfirmingContext';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

interface ButtonProps {
  title: string;
  /** If it returns a promise, the button shows a spinner and ignores presses until it settles. */
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'ghost' | 'destructive';
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const OUTLINE_WIDTH = 2;
const TEXT_COLORS = {
  primary: 'primary',
  secondary: 'primary',
  ghost: 'brand',
  destructive: 'danger',
} as const;

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = title,
  style,
}: ButtonProps): ReactElement {
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isBusy = loading || isPending;
  // A press that awaits the user's confirmation is not loading anything yet.
  const showsSpinner = !useContext(IsConfirmingContext) && isBusy;
  const isPrimary = variant === 'primary';
  const color = TEXT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={disabled || isBusy}
      haptic={isPrimary ? 'medium' : 'light'}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isPrimary && (
        <LinearGradient
          colors={brandGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.outline}
        >
          <View style={styles.fill} />
        </LinearGradient>
      )}
      <View style={[styles.content, showsSpinner && styles.hidden]}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />}
        <Text
          variant={isPrimary && size === 'large' ? 'heading' : 'button'}
          color={color}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {showsSpinner && <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.pill },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  primary: {},
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ghost: { minHeight: sizes.touchTarget },
  destructive: {
    backgroundColor: tones.danger.tint,
    borderWidth: 1,
    borderColor: tones.danger.tint,
  },
  outline: { ...StyleSheet.absoluteFill, padding: OUTLINE_WIDTH, borderRadius: radii.pill },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.brandFill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: StyleSheet.absoluteFill,
});
