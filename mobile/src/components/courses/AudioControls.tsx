import type { Course } from '@spotlit/common/api';
import { COVER_ASPECT_RATIO } from '@spotlit/common/courses/cover';
import { formatDuration } from '@spotlit/common/format';
import { radii } from '@spotlit/common/tokens';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { PlayerHandle, PlayerProps } from '@/devices/interfaces/playback';

import { CoverImage } from './CoverImage';

const SKIP_SECONDS = 15;

interface AudioControlsProps extends Omit<PlayerProps, 'ref' | 'onPlayingChange'> {
  cover: Course['cover'];
  durationSeconds: number;
}

export function AudioControls({
  cover,
  durationSeconds,
  onProgress,
  ...playerProps
}: AudioControlsProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useDeviceAdapters();
  const player = useRef<PlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [progress, setProgress] = useState({
    positionSeconds: playerProps.startSeconds ?? 0,
    durationSeconds,
  });
  const totalSeconds = Math.max(progress.durationSeconds || durationSeconds, 1);

  function skip(seconds: number): void {
    player.current?.seekTo(Math.min(Math.max(progress.positionSeconds + seconds, 0), totalSeconds));
  }

  function togglePlayback(): void {
    if (isPlaying) return player.current?.pause();
    // expo-audio stays at the end of a finished file.
    if (progress.positionSeconds >= totalSeconds - 1) player.current?.seekTo(0);
    player.current?.play();
  }

  return (
    <Card variant="secondary">
      <playback.AudioPlayer
        {...playerProps}
        ref={player}
        onPlayingChange={setIsPlaying}
        onProgress={(newProgress) => {
          setProgress(newProgress);
          onProgress?.(newProgress);
        }}
      />
      <CoverImage cover={cover} style={styles.cover} />
      <ProgressBar
        progress={progress.positionSeconds / totalSeconds}
        label={t('courses.player.position')}
      />
      <Row justify="space-between">
        <Text variant="caption" color="muted" tabular>
          {formatDuration(progress.positionSeconds)}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {formatDuration(totalSeconds)}
        </Text>
      </Row>
      <Row gap="xl" justify="center">
        <IconButton
          icon="play-back"
          label={t('courses.player.rewind', { seconds: SKIP_SECONDS })}
          onPress={() => skip(-SKIP_SECONDS)}
        />
        <IconButton
          variant="brand"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'courses.player.pause' : 'courses.player.play')}
          onPress={togglePlayback}
        />
        <IconButton
          icon="play-forward"
          label={t('courses.player.forward', { seconds: SKIP_SECONDS })}
          onPress={() => skip(SKIP_SECONDS)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.input },
});
