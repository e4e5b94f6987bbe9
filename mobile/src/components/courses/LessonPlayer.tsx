import type { Course, Lesson } from '@spotlit/common/api';
import { resolveApiUrl } from '@spotlit/common/api/client';
import { getStartPosition } from '@spotlit/common/courses/progress';
import { useCourse } from '@spotlit/common/queries/courses';
import { colors, radii } from '@spotlit/common/tokens';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { PlayerProps } from '@/devices/interfaces/playback';

import { AudioControls } from './AudioControls';

const RATE_OPTIONS = ['1', '1.25', '1.5', '2'].map((value) => ({ value, label: `${value}×` }));

interface LessonPlayerProps {
  course: Course;
  lesson: Lesson;
  mediaUrl: string;
  onPositionChange: (position: number) => void;
  onEnd: () => void;
}

function MediaPlayer({
  course,
  lesson,
  mediaUrl,
  onPositionChange,
  onEnd,
  onError,
}: LessonPlayerProps & { onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useDeviceAdapters();
  const [rate, setRate] = useState('1');
  const [startSeconds] = useState(getStartPosition(lesson) * lesson.durationSeconds);
  const playerProps: PlayerProps = {
    uri: resolveApiUrl(mediaUrl),
    startSeconds,
    autoPlay: true,
    rate: Number(rate),
    onProgress: ({ positionSeconds }) =>
      onPositionChange(positionSeconds / Math.max(lesson.durationSeconds, 1)),
    onEnd,
    onError,
  };

  return (
    <Column>
      {lesson.kind === 'audio' ? (
        <AudioControls
          {...playerProps}
          cover={course.cover}
          durationSeconds={lesson.durationSeconds}
        />
      ) : (
        <playback.VideoPlayer
          {...playerProps}
          accessibilityLabel={t('courses.player.video', { title: lesson.title })}
          style={styles.video}
        />
      )}
      <SegmentedControl
        label={t('courses.player.speed')}
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
      />
    </Column>
  );
}

/** Plays a video or audio lesson while its screen is in front, and offers Retry after a failure. */
export function LessonPlayer(props: LessonPlayerProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { refetch } = useCourse(props.course.id);
  // A refetch can renew the URL's signature, which must not restart playback. Null after a failure.
  const [playingUrl, setPlayingUrl] = useState<string | null>(props.mediaUrl);

  async function retryPlayback(): Promise<void> {
    const { data } = await refetch();
    setPlayingUrl(data?.lessons.find(({ id }) => id === props.lesson.id)?.mediaUrl ?? null);
  }

  if (playingUrl) {
    return (
      isFocused && (
        <MediaPlayer {...props} mediaUrl={playingUrl} onError={() => setPlayingUrl(null)} />
      )
    );
  }
  return (
    <EmptyState
      compact
      icon="alert-circle-outline"
      tone="warning"
      title={t('courses.player.failed')}
      action={{ label: t('common.retry'), onPress: retryPlayback }}
    />
  );
}

const styles = StyleSheet.create({
  video: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceSecondary,
  },
});
