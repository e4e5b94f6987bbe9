import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Layer } from './Layer';
import { palette } from './palette';

export interface MouthShape {
  halfWidth: number;
  /** The distance between the lips. */
  opening: number;
  /** How far the corners are above the middle of the upper lip. */
  smile: number;
}

const MOUTH_BOUNDS = { x: 174, y: 200, width: 52, height: 36 };
const CENTER_X = 200;
const LIP_LINE_Y = 214;

/** A curve between the corners, as a path segment that ends at endX and passes through middleY. */
function buildCurve(endX: number, cornerY: number, middleY: number): string {
  const controlOffset = (endX - CENTER_X) * 0.5;
  const controlY = cornerY + ((middleY - cornerY) * 4) / 3;
  return `C${CENTER_X - controlOffset} ${controlY} ${CENTER_X + controlOffset} ${controlY} ${endX} ${cornerY}`;
}

export function Mouth({ halfWidth, opening, smile }: MouthShape): ReactElement {
  const clipId = useId();
  const leftX = CENTER_X - halfWidth;
  const rightX = CENTER_X + halfWidth;
  const upperY = LIP_LINE_Y - opening * 0.2;
  const lowerY = upperY + opening;
  const cornerY = upperY - smile;
  const peakY = upperY - 4.4;

  const start = `M${leftX} ${cornerY}`;
  const lipLine = start + buildCurve(rightX, cornerY, upperY);
  const cavity = `${lipLine}${buildCurve(leftX, cornerY, lowerY)}Z`;
  const lowerLip = `${lipLine}${buildCurve(leftX, cornerY, lowerY + 7)}Z`;
  const upperLip = `${lipLine}Q210 ${peakY + 1} 205 ${peakY}Q202 ${peakY} 200 ${peakY + 1.4}Q198 ${peakY} 195 ${peakY}Q190 ${peakY + 1} ${leftX} ${cornerY}Z`;

  return (
    <Layer bounds={MOUTH_BOUNDS}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={cavity} />
        </ClipPath>
      </Defs>
      <Path d={lowerLip} fill={palette.lipLower} />
      <Ellipse cx="199" cy={lowerY + 3} rx="5" ry="1.1" fill={palette.white} opacity={0.25} />
      <Path d={cavity} fill={palette.mouth} />
      {opening > 0 && (
        <G clipPath={`url(#${clipId})`}>
          <Ellipse cx={CENTER_X} cy={upperY + 11} rx="9" ry="4" fill={palette.tongue} />
          <Rect x="186" y={upperY - 5} width="28" height="8.8" rx="5" fill={palette.eyeWhite} />
        </G>
      )}
      <Path d={upperLip} fill={palette.lipUpper} />
      <Path
        d={lipLine}
        fill="none"
        stroke={palette.mouth}
        strokeWidth={0.9}
        strokeLinecap="round"
        opacity={0.7}
      />
    </Layer>
  );
}
