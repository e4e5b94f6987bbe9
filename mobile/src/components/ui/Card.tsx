import { colors, heroGradient, radii, spacing, tones, type Tone } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `hero` is for the one card on a screen that holds the next action. */
  variant?: 'default' | 'secondary' | 'hero';
  /** Colours the border. */
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'default',
  tone,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    styles[variant],
    tone && { borderColor: tones[tone].solid },
    style,
  ];
  const content = (
    <>
      {variant === 'hero' && (
        <LinearGradient
          colors={heroGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  default: { backgroundColor: colors.surface },
  secondary: { backgroundColor: colors.surfaceSecondary },
  hero: { padding: spacing.screen, borderColor: colors.brandBorder },
  divider: { height: 1, backgroundColor: colors.surface },
});
