import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

/** Every part of the figure is drawn in this coordinate space. */
export const FIGURE_SIZE = { width: 400, height: 420 };

interface LayerProps {
  /** Parts that change often use small bounds, because Android redraws a whole Svg on each change. */
  bounds?: { x: number; y: number; width: number; height: number };
  children: ReactNode;
}

export function Layer({
  bounds = { x: 0, y: 0, ...FIGURE_SIZE },
  children,
}: LayerProps): ReactElement {
  const { x, y, width, height } = bounds;
  return (
    <View
      style={{
        position: 'absolute',
        left: `${(x / FIGURE_SIZE.width) * 100}%`,
        top: `${(y / FIGURE_SIZE.height) * 100}%`,
        width: `${(width / FIGURE_SIZE.width) * 100}%`,
        height: `${(height / FIGURE_SIZE.height) * 100}%`,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Reflects a shape about the figure's vertical axis. */
export const MIRROR_TRANSFORM = `translate(${FIGURE_SIZE.width} 0) scale(-1 1)`;
