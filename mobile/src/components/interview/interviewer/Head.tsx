import { useId, type ReactElement } from 'react';
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { Layer } from './Layer';
import { palette } from './palette';

const HEAD_BOUNDS = { x: 100, y: 36, width: 200, height: 260 };

/** The hair that falls behind the neck. */
export function BackHair(): ReactElement {
  return (
    <Layer bounds={HEAD_BOUNDS}>
      <Path
        d="M198 50C150 48 122 84 121 138C120 176 114 206 116 232C118 264 136 284 166 286H236C266 284 284 264 284 232C284 204 281 176 279 138C277 84 250 50 198 50Z"
        fill={palette.hairDark}
      />
      <Path
        d="M122 130C120 176 114 206 116 232C118 262 134 281 158 285C142 268 136 244 137 216C138 190 140 160 138 130Z"
        fill={palette.hair}
      />
      <Path
        d="M121 150C119 180 114 208 116 232C117 250 123 264 133 273C124 260 120 247 119 231C118 208 121 180 121 150Z"
        fill={palette.rimLight}
        opacity={0.4}
      />
    </Layer>
  );
}

function FrontHair({ fill }: { fill: string }) {
  return (
    <>
      <Path
        d="M184 84C172 106 148 116 143 160C139 152 131 151 128 160C124 160 121 152 121 138C122 88 144 54 184 51Z"
        fill={fill}
      />
      <Path
        d="M180 84C190 112 228 118 246 144C256 159 258 178 255 198C252 222 243 240 238 256C235 268 238 280 246 286C271 281 285 260 285 232C285 204 281 176 280 138C278 84 250 47 200 47C190 47 183 49 179 53C176 62 177 74 180 84Z"
        fill={fill}
      />
      <G fill={palette.hairLight}>
        <Path d="M186 66C216 62 254 88 266 134C250 98 220 74 186 66Z" opacity={0.85} />
        <Path d="M186 78C206 98 240 104 258 144C240 114 204 106 186 78Z" opacity={0.6} />
        <Path d="M172 62C150 70 134 94 130 126C140 98 154 76 172 62Z" opacity={0.8} />
        <Path d="M174 78C164 96 146 106 139 138C146 114 166 102 174 78Z" opacity={0.5} />
        <Path d="M269 160C274 196 276 236 258 270C270 234 270 196 269 160Z" opacity={0.55} />
      </G>
      <Path
        d="M170 53C140 62 122 94 121 138C126 98 142 66 170 53Z"
        fill={palette.rimLight}
        opacity={0.5}
      />
      <Path
        d="M240 57C266 72 279 102 280 138C281 160 283 180 284 200C281 178 279 160 277 138C275 104 263 76 240 57Z"
        fill={palette.lamp}
        opacity={0.35}
      />
    </>
  );
}

/** The face without its eyes and mouth, and the hair that frames it. */
export function Head(): ReactElement {
  const id = useId();
  return (
    <Layer bounds={HEAD_BOUNDS}>
      <Defs>
        <RadialGradient id={`${id}skin`} cx="196" cy="166" r="92" gradientUnits="userSpaceOnUse">
          <Stop offset="0.25" stopColor={palette.skinLight} />
          <Stop offset="0.75" stopColor={palette.skin} />
          <Stop offset="1" stopColor={palette.skin} />
        </RadialGradient>
        <RadialGradient id={`${id}blush`}>
          <Stop offset="0" stopColor={palette.blush} stopOpacity={0.38} />
          <Stop offset="1" stopColor={palette.blush} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}hair`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.5" stopColor={palette.hair} />
          <Stop offset="1" stopColor={palette.hairDark} />
        </LinearGradient>
      </Defs>

      <Path d="M144 158C138 148 129 152 130 165C131 177 136 189 146 190Z" fill={palette.skin} />
      <Path
        d="M141 163C137 157 133 160 134 166C135 173 138 179 142 180Z"
        fill={palette.skinShade}
      />
      <Circle
        cx="140"
        cy="188"
        r="3.6"
        fill={palette.blouse}
        stroke={palette.gold}
        strokeWidth={1}
      />

      <Path
        d="M141 150C141 102 164 78 200 78C236 78 259 102 259 150C259 176 256 196 246 214C236 232 216 248 200 248C184 248 164 232 154 214C144 196 141 176 141 150Z"
        fill={`url(#${id}skin)`}
      />
      <Path
        d="M181 88C168 110 148 120 143 168L141 150L160 96ZM180 84C186 118 226 124 242 149C252 166 253 196 238 225C250 210 259 186 259 150L230 96Z"
        fill={palette.skinShade}
        opacity={0.55}
      />
      <Ellipse cx="165" cy="190" rx="21" ry="15" fill={`url(#${id}blush)`} />
      <Ellipse cx="235" cy="190" rx="21" ry="15" fill={`url(#${id}blush)`} />

      <Path
        d="M205 160C204 172 207 182 210 190C209 195 204 197 200 197C205 194 206 191 205 186C203 178 202 168 205 160Z"
        fill={palette.skinShade}
        opacity={0.5}
      />
      <Path
        d="M191 192C193 195 195 194 197 195.5C199 197 201 197 203 195.5C205 194 207 195 209 192"
        fill="none"
        stroke={palette.skinLine}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Ellipse cx="199" cy="187" rx="3" ry="2.2" fill={palette.white} opacity={0.3} />

      <FrontHair fill={`url(#${id}hair)`} />
    </Layer>
  );
}
