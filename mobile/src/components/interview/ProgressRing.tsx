import { colors, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  /** 0 to 1, drawn clockwise from the top. */
  progress: number;
  diameter: number;
  strokeWidth: number;
  tone: Tone;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  diameter,
  strokeWidth,
  tone,
  children,
}: ProgressRingProps): ReactElement {
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
