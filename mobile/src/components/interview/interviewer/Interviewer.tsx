import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Eyes } from './Eyes';
import { BackHair, Head } from './Head';
import { FIGURE_SIZE } from './Layer';
import { Mouth, type MouthShape } from './Mouth';
import { Office } from './Office';
import { Torso } from './Torso';

export type InterviewerActivity = 'idle' | 'speaking' | 'listening';

const RESTING_MOUTHS = {
  idle: { halfWidth: 20, opening: 4.5, smile: 5 },
  listening: { halfWidth: 19.5, opening: 0, smile: 5 },
  speaking: { halfWidth: 18, opening: 5, smile: 2.5 },
} satisfies Record<InterviewerActivity, MouthShape>;

/** Lip openings, in an irregular order with pauses so that the loop reads as speech. */
const SPEECH_OPENINGS = [3, 7, 10, 6, 2, 5, 9, 7, 3, 0, 4, 8, 5, 7, 10, 6, 3, 6, 2, 0, 0];
const SPEECH_FRAME_DURATIONS_MS = SPEECH_OPENINGS.map(() => 85);
/** Alternately open and closed. */
const BLINK_DURATIONS_MS = [2600, 120, 4100, 120, 3200, 110, 220, 110];

const HEAD_MOTION = {
  idle: { swayDegrees: 0.8, swayMs: 3200, nodOffset: 0, nodPauseMs: 3000 },
  speaking: { swayDegrees: 1.6, swayMs: 1300, nodOffset: 1.5, nodPauseMs: 500 },
  listening: { swayDegrees: 2.2, swayMs: 4200, nodOffset: 4, nodPauseMs: 3400 },
};
const NOD_MS = 340;

/** Returns an index that loops over durationsMs, or 0 while not enabled. */
function useFrameIndex(durationsMs: number[], isEnabled: boolean): number {
  const [index, setIndex] = useState(0);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => setIndex((index + 1) % durationsMs.length), durationsMs[index]);
    return () => clearTimeout(timer);
  }, [durationsMs, index, isEnabled]);
  return isEnabled ? index : 0;
}

function BlinkingEyes({ activity }: { activity: InterviewerActivity }) {
  const frameIndex = useFrameIndex(BLINK_DURATIONS_MS, !useReducedMotion());
  return <Eyes isClosed={frameIndex % 2 === 1} areBrowsRaised={activity === 'speaking'} />;
}

function MovingMouth({ activity }: { activity: InterviewerActivity }) {
  const isMoving = !useReducedMotion() && activity === 'speaking';
  const opening = SPEECH_OPENINGS[useFrameIndex(SPEECH_FRAME_DURATIONS_MS, isMoving)] ?? 0;
  if (!isMoving) return <Mouth {...RESTING_MOUTHS[activity]} />;
  return <Mouth opening={opening} halfWidth={19 - opening * 0.35} smile={3.2 - opening * 0.3} />;
}

function moveTo(value: number, duration: number): number {
  return withTiming(value, { duration, easing: Easing.inOut(Easing.ease) });
}

/** Fills its parent. The figure blinks, moves her lips while speaking and nods while listening. */
export function Interviewer({ activity }: { activity: InterviewerActivity }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const sway = useSharedValue(0);
  const nod = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const { swayDegrees, swayMs, nodOffset, nodPauseMs } = HEAD_MOTION[activity];
    sway.set(
      withRepeat(withSequence(moveTo(swayDegrees, swayMs), moveTo(-swayDegrees, swayMs)), -1),
    );
    const nods = withSequence(
      moveTo(0, NOD_MS),
      withDelay(nodPauseMs, moveTo(nodOffset, NOD_MS)),
      moveTo(0, NOD_MS),
      moveTo(nodOffset / 2, NOD_MS),
    );
    nod.set(withRepeat(nods, -1));
  }, [activity, isMotionReduced, nod, sway]);

  const headStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: nod.get() }, { rotate: `${sway.get()}deg` }],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      <Office />
      <View style={styles.figure}>
        <Animated.View style={[styles.head, headStyle]}>
          <BackHair />
        </Animated.View>
        <Torso />
        <Animated.View style={[styles.head, headStyle]}>
          <Head />
          <BlinkingEyes activity={activity} />
          <MovingMouth activity={activity} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, alignItems: 'center', overflow: 'hidden' },
  figure: { height: '100%', aspectRatio: FIGURE_SIZE.width / FIGURE_SIZE.height },
  head: { ...StyleSheet.absoluteFill, transformOrigin: '50% 60%' },
});
