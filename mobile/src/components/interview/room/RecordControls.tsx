import { formatDuration } from '@spotlit/common/format';
import { useCountdown } from '@spotlit/common/hooks/useCountdown';
import { MAX_ANSWER_SECONDS } from '@spotlit/common/interviews';
import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { ProgressRing } from '../ProgressRing';

const RING = { diameter: 80, strokeWidth: 4 };
const WARNING_SECONDS = 30;
/** Ignores a double tap, and spares Android a recording with no frames, which it rejects. */
const MIN_RECORDING_SECONDS = 1;

interface ControlProps {
  caption: string;
  isMain?: boolean;
  children: ReactNode;
}

function Control({ caption, isMain, children }: ControlProps) {
  return (
    <Column gap="sm" align="center" style={isMain ? styles.mainControl : styles.sideControl}>
      <View style={isMain ? undefined : styles.sideSlot}>{children}</View>
      <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Column>
  );
}

function TimeControl({ caption, seconds }: { caption: string; seconds: number }) {
  return (
    <Control caption={caption}>
      <Text
        variant="heading"
        role="timer"
        tabular
        maxFontSizeMultiplier={1.3}
        color={seconds <= WARNING_SECONDS ? 'warning' : 'primary'}
      >
        {formatDuration(seconds)}
      </Text>
    </Control>
  );
}

function RepeatControl({ onRepeat }: { onRepeat?: () => void }) {
  const { t } = useTranslation();
  return (
    <Control caption={t('interview.room.repeat')}>
      <IconButton
        icon="volume-high-outline"
        variant="glass"
        label={t('interview.room.repeatLabel')}
        disabled={!onRepeat}
        onPress={() => onRepeat?.()}
      />
    </Control>
  );
}

interface ReadyControlsProps {
  canRecord: boolean;
  isSaving: boolean;
  onRecord: () => void;
  onRepeat: () => void;
}

export function ReadyControls({
  canRecord,
  isSaving,
  onRecord,
  onRepeat,
}: ReadyControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-end" gap="none">
      <RepeatControl onRepeat={isSaving ? undefined : onRepeat} />
      <Control isMain caption={t(`interview.room.${isSaving ? 'saving' : 'recordHint'}`)}>
        <Touchable
          aria-label={t('interview.room.record')}
          haptic="medium"
          disabled={!canRecord}
          onPress={onRecord}
        >
          <ProgressRing {...RING} tone="brand" progress={1}>
            {isSaving ? <ActivityIndicator color={colors.text} /> : <View style={styles.record} />}
          </ProgressRing>
        </Touchable>
      </Control>
      <TimeControl caption={t('interview.room.timeLimit')} seconds={MAX_ANSWER_SECONDS} />
    </Row>
  );
}

interface RecordingControlsProps {
  /** On the clock of performance.now(). */
  deadlineMs: number;
  onStop: () => void;
}

export function RecordingControls({ deadlineMs, onStop }: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(deadlineMs, performance);
  return (
    <Row align="flex-end" gap="none">
      <RepeatControl />
      <Control isMain caption={t('interview.room.stopHint')}>
        <Touchable
          aria-label={t('interview.room.stop')}
          haptic="medium"
          disabled={MAX_ANSWER_SECONDS - secondsLeft < MIN_RECORDING_SECONDS}
          onPress={onStop}
        >
          <ProgressRing
            {...RING}
            tone={secondsLeft <= WARNING_SECONDS ? 'warning' : 'brand'}
            progress={secondsLeft / MAX_ANSWER_SECONDS}
          >
            <View style={styles.stop} />
          </ProgressRing>
        </Touchable>
      </Control>
      <TimeControl caption={t('interview.room.timeLeft')} seconds={secondsLeft} />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainControl: { flex: 2 },
  sideControl: { flex: 1 },
  sideSlot: {
    height: RING.diameter,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  record: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.danger },
  stop: { width: 30, height: 30, borderRadius: spacing.sm, backgroundColor: colors.danger },
});
