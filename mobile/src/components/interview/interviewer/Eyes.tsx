import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { Layer, MIRROR_TRANSFORM } from './Layer';
import { palette } from './palette';

const EYES_BOUNDS = { x: 150, y: 130, width: 100, height: 44 };
const EYE_OUTLINE = 'M161 161C165 152.5 181 151 187 163C180 167.5 167 168 161 161Z';
const LINE = { fill: 'none', strokeLinecap: 'round' } as const;

interface EyesProps {
  isClosed: boolean;
  areBrowsRaised: boolean;
}

function OpenEye() {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={EYE_OUTLINE} />
        </ClipPath>
      </Defs>
      <Path d={EYE_OUTLINE} fill={palette.eyeWhite} />
      <G clipPath={`url(#${clipId})`}>
        <Circle
          cx="175"
          cy="159.8"
          r="6.5"
          fill={palette.iris}
          stroke={palette.ink}
          strokeWidth={0.8}
        />
        <Circle cx="175" cy="159.8" r="3.2" fill={palette.ink} />
        <Path
          d="M161 161C165 152.5 181 151 187 163"
          {...LINE}
          stroke={palette.ink}
          strokeWidth={5}
          opacity={0.15}
        />
      </G>
      <Path
        d="M156.5 158C159 158.5 160.5 157.5 162.5 155.5C170 149.5 183 151.5 187.5 163.5C181 153 167 152.5 161.5 161.8C159.5 161.3 157.5 160 156.5 158Z"
        fill={palette.ink}
      />
      <Path
        d="M162 153C169 147 181 148 186 156"
        {...LINE}
        stroke={palette.skinLine}
        strokeWidth={0.9}
        opacity={0.6}
      />
      <Path
        d="M162 162.5C167 167.5 177 168 184 165"
        {...LINE}
        stroke={palette.skinLine}
        strokeWidth={0.9}
        opacity={0.7}
      />
    </>
  );
}

function EyeAndBrow({ isClosed, areBrowsRaised }: EyesProps) {
  return (
    <>
      <Path
        d="M157 144C164 136.5 176 136.5 187 140.5C188.5 141.5 188.3 144 186.5 144C176 141 166 140 157 144Z"
        fill={palette.hairLight}
        transform={`translate(0 ${areBrowsRaised ? -1.5 : 0})`}
      />
      {isClosed ? (
        <Path
          d="M157 160C166 165 178 166 187.5 163C179 169 165 168.5 157 160Z"
          fill={palette.ink}
        />
      ) : (
        <OpenEye />
      )}
    </>
  );
}

export function Eyes(props: EyesProps): ReactElement {
  return (
    <Layer bounds={EYES_BOUNDS}>
      <EyeAndBrow {...props} />
      <G transform={MIRROR_TRANSFORM}>
        <EyeAndBrow {...props} />
      </G>
      {/* Both reflections come from one light, so they are not mirrored. */}
      {!props.isClosed && (
        <G fill={palette.white}>
          <Circle cx="172.8" cy="157.8" r="1.6" />
          <Circle cx="222.8" cy="157.8" r="1.6" />
        </G>
      )}
    </Layer>
  );
}
