import { colors, radii, sizes } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'glass' | 'brand';
  color?: TextColor;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isPending}
      onPress={handlePress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  glass: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  brand: { backgroundColor: colors.brand },
  badge: { position: 'absolute', top: -3, right: -3 },
});
