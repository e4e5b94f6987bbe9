import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { HapticKind } from '@/devices/interfaces/haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled states, and haptics. */
export function Touchable({
  onPress,
  haptic = 'light',
  style,
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = useDeviceAdapters();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        haptics.play(haptic);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
