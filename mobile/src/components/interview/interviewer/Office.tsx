import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { palette } from './palette';

const LEAF = 'M0 0C-15 -14 -16 -44 0 -66C16 -44 15 -14 0 0Z';
const LEAVES = [
  { transform: 'translate(372 392) rotate(-38) scale(1.3)', fill: palette.leaf },
  { transform: 'translate(374 380) rotate(24) scale(1.5)', fill: palette.leaf },
  { transform: 'translate(372 340) rotate(-26) scale(1.1)', fill: palette.leafLight },
  { transform: 'translate(376 330) rotate(8) scale(1.15)', fill: palette.leaf },
  { transform: 'translate(374 400) rotate(-4) scale(1.4)', fill: palette.leafLight },
];

/** The room behind the interviewer. It covers its parent at any aspect ratio. */
export function Office(): ReactElement {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 460"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={`${id}wall`} cx="200" cy="210" r="300" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={palette.wallLight} />
          <Stop offset="0.55" stopColor={palette.wall} />
          <Stop offset="1" stopColor={palette.wallDark} />
        </RadialGradient>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="0.85" stopColor={palette.skyBottom} />
        </LinearGradient>
        <RadialGradient id={`${id}lamp`}>
          <Stop offset="0" stopColor={palette.lamp} stopOpacity={0.55} />
          <Stop offset="0.4" stopColor={palette.lamp} stopOpacity={0.16} />
          <Stop offset="1" stopColor={palette.lamp} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="400" height="460" fill={`url(#${id}wall)`} />

      <G opacity={0.72}>
        <Rect x="-20" y="44" width="142" height="276" rx="8" fill={`url(#${id}sky)`} />
        <Path
          d="M0 236h16v-22h22v34h14v-58h9v-12h3v12h10v44h16v-18h32v104H0Z"
          fill={palette.skylineFar}
        />
        <Path d="M0 268h26v-20h26v34h16v-22h28v14h26v46H0Z" fill={palette.skyline} />
        <Path
          d="M32 258h4m6 0h4m-14 10h4m-4 20h4m6 -10h4M75 270h4m6 10h4m-14 10h4M10 280h4m-4 12h4"
          stroke={palette.lamp}
          strokeWidth={4}
          opacity={0.7}
        />
        <Path d="M58 44v276M0 150h122" stroke={palette.wall} strokeWidth={5} />
        <Rect
          x="-20"
          y="44"
          width="142"
          height="276"
          rx="8"
          fill="none"
          stroke={palette.wall}
          strokeWidth={7}
        />
        <Rect x="-20" y="318" width="150" height="8" rx="3" fill={palette.wallLight} />
      </G>

      <Circle cx="322" cy="200" r="105" fill={`url(#${id}lamp)`} />
      <G opacity={0.8}>
        <Rect x="296" y="130" width="120" height="6" rx="3" fill={palette.wood} />
        <Rect x="312" y="88" width="11" height="42" rx="2" fill={palette.bookBlue} />
        <Rect x="325" y="82" width="9" height="48" rx="2" fill={palette.pottery} />
        <Path d="M335 92l10 -3l10 38l-10 3Z" fill={palette.bookRose} />
        <Path d="M372 130c-9 -10 -8 -20 2 -27v-9h9v9c10 7 11 17 2 27Z" fill={palette.skylineFar} />
        <Rect x="296" y="230" width="120" height="6" rx="3" fill={palette.wood} />
        <Path d="M320 230v-4h7v-18h4v18h7v4Z" fill={palette.gold} />
        <Path d="M318 180h22l7 30h-36Z" fill={palette.lamp} />
        <Rect x="358" y="221" width="42" height="9" rx="2" fill={palette.bookRose} />
        <Rect x="362" y="212" width="38" height="8" rx="2" fill={palette.bookBlue} />
        {LEAVES.map((leaf) => (
          <Path key={leaf.transform} d={LEAF} {...leaf} />
        ))}
        <Path d="M346 388h56l-7 72h-42Z" fill={palette.skylineFar} />
      </G>
    </Svg>
  );
}
