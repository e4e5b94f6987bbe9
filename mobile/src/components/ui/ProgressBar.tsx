import { colors, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  tone = 'brand',
  height = 6,
}: ProgressBarProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={tones[tone].solid}
        unfilledColor={colors.surface}
      />
    </View>
  );
}
