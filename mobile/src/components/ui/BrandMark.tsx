import { colors } from '@spotlit/common/tokens';
import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** A person in a pool of light. common/assets/mark.svg holds the same drawing. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const discId = useId();
  const beamId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Defs>
        <LinearGradient id={discId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.brand} />
          <Stop offset="1" stopColor={colors.brandAccent} />
        </LinearGradient>
        <LinearGradient id={beamId} x1="0" y1="0" x2="0.7" y2="0.7">
          <Stop offset="0" stopColor={colors.text} stopOpacity={0.95} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0.25} />
        </LinearGradient>
      </Defs>
      <Path d="M8 8 68.5 25.5 25.5 68.5Z" fill={`url(#${beamId})`} />
      <Circle cx="57" cy="57" r="33.5" fill={`url(#${discId})`} />
      <Circle cx="57" cy="49" r="10.5" fill={colors.text} />
      <Path d="M38 76.5a21 21 0 0 1 38 0 27.2 27.2 0 0 1-38 0Z" fill={colors.text} />
    </Svg>
  );
}
