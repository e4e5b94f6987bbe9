import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { Layer, MIRROR_TRANSFORM } from './Layer';
import { palette } from './palette';

function BlazerHalf({ fill }: { fill: string }) {
  return (
    <>
      <Path
        d="M174 268C160 284 124 292 96 304C70 315 62 340 57 372L50 420H200C186 372 168 318 174 268Z"
        fill={fill}
      />
      <Path
        d="M168 276L140 314L156 326L144 338L190 420H200C186 372 168 318 168 276Z"
        fill={palette.blazerDark}
        opacity={0.55}
        transform="translate(-3 4)"
      />
      <Path
        d="M175 265C166 271 152 294 141 313L158 324L146 336L193 420H201C187 372 172 318 175 265Z"
        fill={palette.blazerLight}
      />
      <Path
        d="M101 352C107 374 108 398 107 420H102C104 396 104 374 101 352Z"
        fill={palette.blazerDark}
      />
    </>
  );
}

/** The neck, blouse and blazer. */
export function Torso(): ReactElement {
  const id = useId();
  return (
    <Layer>
      <Defs>
        <LinearGradient id={`${id}neck`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.25" stopColor={palette.skinShade} />
          <Stop offset="0.7" stopColor={palette.skin} />
        </LinearGradient>
        <LinearGradient id={`${id}blouse`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.blouse} />
          <Stop offset="1" stopColor={palette.blouseShade} />
        </LinearGradient>
        <LinearGradient id={`${id}blazer`} x1="0.7" y1="0" x2="0.2" y2="1">
          <Stop offset="0.3" stopColor={palette.blazer} />
          <Stop offset="1" stopColor={palette.blazerDark} />
        </LinearGradient>
      </Defs>
      <Path
        d="M177 214V258C177 272 172 280 162 286V340H238V286C228 280 223 272 223 258V214Z"
        fill={`url(#${id}neck)`}
      />
      <Path
        d="M177 226H223V244C216 258 206 264 198 263C190 261 182 252 177 244Z"
        fill={palette.skinLine}
        opacity={0.3}
      />
      <Path
        d="M176 274C180 294 190 308 200 313C210 308 220 294 224 274"
        fill="none"
        stroke={palette.goldDark}
        strokeWidth={1}
      />
      <Circle cx="200" cy="315" r="3" fill={palette.blouse} stroke={palette.goldDark} />
      <Path
        d="M166 300C176 324 188 332 200 332C212 332 224 324 234 300V420H166Z"
        fill={`url(#${id}blouse)`}
      />
      <Path
        d="M182 338C192 348 208 348 218 338M188 358C196 364 206 364 213 357"
        fill="none"
        stroke={palette.blouseShade}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <BlazerHalf fill={`url(#${id}blazer)`} />
      <G transform={MIRROR_TRANSFORM}>
        <BlazerHalf fill={`url(#${id}blazer)`} />
      </G>
      <Path
        d="M132 292C118 296 106 300 96 304C70 315 62 340 57 372C66 338 74 319 98 307Z"
        fill={palette.rimLight}
        opacity={0.45}
      />
    </Layer>
  );
}
