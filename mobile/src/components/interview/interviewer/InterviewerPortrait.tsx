import { colors, radii } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Eyes } from './Eyes';
import { BackHair, Head } from './Head';
import { FIGURE_SIZE } from './Layer';
import { Mouth } from './Mouth';
import { Torso } from './Torso';

/** The square of the figure that holds the head and the collar. */
const CROP = { x: 65, y: 40, size: 270 };

/** The interviewer's face, still, in a circle. */
export function InterviewerPortrait({ size }: { size: number }): ReactElement {
  const scale = size / CROP.size;
  const figureFrame = {
    left: -CROP.x * scale,
    top: -CROP.y * scale,
    width: FIGURE_SIZE.width * scale,
    height: FIGURE_SIZE.height * scale,
  };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <View style={[styles.figure, figureFrame]}>
        <BackHair />
        <Torso />
        <Head />
        <Eyes isClosed={false} areBrowsRaised={false} />
        <Mouth halfWidth={20} opening={4.5} smile={5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.brandText },
  figure: { position: 'absolute' },
});
