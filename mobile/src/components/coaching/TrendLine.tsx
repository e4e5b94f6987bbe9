import { formatSvgPoints, type Point } from '@spotlit/common/reports/radar';
import { colors, tones, type Tone } from '@spotlit/common/tokens';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

interface TrendLineProps {
  points: Point[];
  /** The y coordinate that the fill under the line reaches. */
  baselineY: number;
  tone: Tone;
  /** Otherwise only the last point has a dot. */
  marksEveryPoint?: boolean;
}

/** Place it inside an <Svg>. */
export function TrendLine({
  points,
  baselineY,
  tone,
  marksEveryPoint,
}: TrendLineProps): ReactElement {
  const gradientId = useId();
  const color = tones[tone].solid;
  const baseline = points.map(({ x }) => ({ x, y: baselineY })).reverse();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.35} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={formatSvgPoints([...points, ...baseline])} fill={`url(#${gradientId})`} />
      <Polyline
        points={formatSvgPoints(points)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {(marksEveryPoint ? points : points.slice(-1)).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.text} stroke={color} strokeWidth={2} />
      ))}
    </>
  );
}
