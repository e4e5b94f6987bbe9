import { colors, radii } from '@spotlit/common/tokens';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';

import { Interviewer, type InterviewerActivity } from '../interviewer/Interviewer';
import { Tile, TileLabel, tileStyles } from '../Tile';

const VOICE_BARS = [
  { height: 9, periodMs: 260 },
  { height: 14, periodMs: 340 },
  { height: 10, periodMs: 200 },
];

interface InterviewerTileProps {
  activity: InterviewerActivity;
  /** Shown in the top corner. */
  status?: ReactNode;
  selfView?: ReactNode;
}

function VoiceBar({ height, periodMs }: (typeof VOICE_BARS)[number]) {
  const scale = useSharedValue(0.4);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: periodMs }), -1, true));
  }, [scale, periodMs]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  return <Animated.View style={[styles.voiceBar, { height }, animatedStyle]} />;
}

export function InterviewerTile({
  activity,
  status,
  selfView,
}: InterviewerTileProps): ReactElement {
  const { t } = useTranslation();
  const isSpeaking = activity === 'speaking';
  return (
    <Tile style={[styles.tile, isSpeaking && styles.speakingTile]}>
      <Interviewer activity={activity} />
      <Row style={tileStyles.topRow}>{status}</Row>
      <Row align="flex-end" justify="space-between" gap="sm" style={tileStyles.bottomRow}>
        <TileLabel
          text={t('interview.room.nameTag', { name: t('interview.interviewerName') })}
          leading={
            <View aria-hidden style={styles.indicator}>
              {isSpeaking ? (
                VOICE_BARS.map((bar) => <VoiceBar key={bar.periodMs} {...bar} />)
              ) : (
                <Icon name="sparkles" size={13} color="brand" />
              )}
            </View>
          }
        />
        {selfView}
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 0, flexBasis: 150 },
  speakingTile: { borderColor: colors.brand },
  indicator: { width: 13, flexDirection: 'row', alignItems: 'center', gap: 2 },
  voiceBar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.brandText },
});
