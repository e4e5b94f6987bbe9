import Ionicons from '@expo/vector-icons/Ionicons';
import { tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextColor, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={getTextColor(color)} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ name, size = 40, tone = 'brand' }: IconCircleProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
