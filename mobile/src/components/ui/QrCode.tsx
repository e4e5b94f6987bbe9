import { colors } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

/** Needs a light margin around it to be scannable. */
export function QrCode({ value, size }: { value: string; size: number }): ReactElement {
  const modules = toQR(value);
  const sideLength = Math.sqrt(modules.length);
  const path = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z` : '',
  ).join('');

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Path d={path} fill={colors.background} />
    </Svg>
  );
}
