import { resolveApiUrl } from '@spotlit/common/api/client';
import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { colors, spacing } from '@spotlit/common/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

interface AnswerPlayerProps {
  index: number;
  question: string;
  /** A signed path. */
  url: string;
}

const MAX_RATE = 2;
const RATE_STEP = 0.5;

export function AnswerPlayer({ index, question, url }: AnswerPlayerProps): ReactElement {
  const { t } = useTranslation();
  const [rate, setRate] = useState(1);
  // A player on a covered screen would keep playing, and would take the camera's audio session.
  const isFocused = useIsFocused();
  return (
    <Card variant="secondary" style={styles.card}>
      <View style={styles.frame}>
        {isFocused && <AnswerVideo key={index} index={index} url={url} rate={rate} />}
      </View>
      <Row style={styles.caption}>
        <Text variant="small" color="secondary" numberOfLines={2} style={styles.fill}>
          {question}
        </Text>
        <Chip
          icon="speedometer-outline"
          label={`${rate}×`}
          accessibilityLabel={t('reports.player.speed', { rate })}
          onPress={() => setRate(rate >= MAX_RATE ? 1 : rate + RATE_STEP)}
        />
      </Row>
    </Card>
  );
}

function AnswerVideo({ index, url, rate }: { index: number; url: string; rate: number }) {
  const { t } = useTranslation();
  const { playback } = useDeviceAdapters();
  const queryClient = useQueryClient();
  // A refetch can sign the URL anew, which must not restart a video that has begun.
  const [startedUrl, setStartedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const activeUrl = startedUrl ?? url;

  function handleError(): void {
    setFailedUrl(activeUrl);
    setStartedUrl(undefined);
  }

  function retryPlayback(): void {
    setFailedUrl(undefined);
    void invalidateTopics(queryClient, ['reports', 'downloads']);
  }

  if (failedUrl === activeUrl) {
    return (
      <EmptyState
        compact
        icon="videocam-off-outline"
        tone="neutral"
        title={t('reports.player.failed')}
        action={{ label: t('common.retry'), onPress: retryPlayback }}
      />
    );
  }
  return (
    <playback.VideoPlayer
      uri={resolveApiUrl(activeUrl)}
      rate={rate}
      accessibilityLabel={t('reports.player.label', { number: index + 1 })}
      onPlayingChange={(isPlaying) => isPlaying && setStartedUrl(activeUrl)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  frame: { aspectRatio: 4 / 3, justifyContent: 'center', backgroundColor: colors.background },
  caption: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md },
  fill: { flex: 1 },
});
