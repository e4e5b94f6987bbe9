import type { Interview } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import {
  getCombinedStatus,
  getFailureReason,
  getUploadProgress,
} from '@/uploads/interviewProgress';
import { useLocalInterview } from '@/uploads/queueHooks';

import { ProgressRing } from '../ProgressRing';
import { StageTrack } from './StageTrack';

interface HeroProps {
  title: string;
  message: string;
  tone: Tone;
  progress: number;
  /** Without an icon, the ring shows its percentage. */
  icon?: IconName;
  children?: ReactNode;
}

function Hero({ title, message, tone, progress, icon, children }: HeroProps) {
  const { formatPercent } = useFormatter();
  return (
    <Column gap="screen" align="center" style={styles.hero}>
      <ProgressRing diameter={132} strokeWidth={8} tone={tone} progress={progress}>
        {icon ? (
          <IconCircle name={icon} tone={tone} size={92} />
        ) : (
          <Text variant="display" tabular maxFontSizeMultiplier={1.2}>
            {formatPercent(progress)}
          </Text>
        )}
      </ProgressRing>
      <Column gap="sm" aria-live="polite">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

/** The interview's status, with real progress. */
export function ProcessingHero({ interview }: { interview: Interview }): ReactElement {
  const { t } = useTranslation();
  const local = useLocalInterview(interview.id);
  const isOnline = useIsOnline();

  const failureReason = getFailureReason(interview, local);
  if (failureReason) {
    const isExpired = failureReason === 'expired';
    return (
      <Hero
        title={t(`interview.processing.failures.${failureReason}.title`)}
        message={t(`interview.processing.failures.${failureReason}.message`)}
        icon={isExpired ? 'time-outline' : 'alert'}
        tone={isExpired ? 'warning' : 'danger'}
        progress={1}
      />
    );
  }

  const status = getCombinedStatus(interview, local);
  if (status === 'done' || status === 'scoring') {
    const isDone = status === 'done';
    const assessedCount = interview.answers.filter(({ isAssessed }) => isAssessed).length;
    return (
      <>
        <Hero
          title={t(`interview.processing.${status}Title`)}
          message={t(`interview.processing.${status}Message`)}
          icon={isDone ? 'checkmark' : 'sparkles'}
          tone={isDone ? 'success' : 'brand'}
          progress={isDone ? 1 : assessedCount / interview.answers.length}
        >
          {isDone && (
            <StatusChip tone="warning" icon="star" label={t('interview.processing.points')} />
          )}
        </Hero>
        <StageTrack stage={status} />
      </>
    );
  }

  const progress = getUploadProgress(interview, local);
  const connectedState = progress < 1 ? 'uploading' : 'transcribing';
  const state = isOnline ? connectedState : 'offline';
  const icons = {
    uploading: undefined,
    transcribing: 'text',
    offline: 'cloud-offline-outline',
  } as const;
  return (
    <>
      <Hero
        title={t(`interview.processing.${state}Title`)}
        message={t(`interview.processing.${state}Message`)}
        icon={icons[state]}
        tone={isOnline ? 'brand' : 'warning'}
        progress={progress}
      />
      <StageTrack stage={isOnline && progress === 0 ? 'queued' : 'uploading'} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.md },
});
