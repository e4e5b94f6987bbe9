import type { Interview } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { discardLocalInterview, requestRetry } from '@/uploads/answerActions';
import { useLocalInterviewStatus } from '@/uploads/queueHooks';

import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { useInterviewTitle } from '../useInterviewTitle';
import { AnswerList } from './AnswerList';
import { ProcessingHero } from './ProcessingHero';

function MainAction({ interview, hasFailed }: { interview: Interview; hasFailed: boolean }) {
  const { t } = useTranslation();
  if (hasFailed)
    return <Button title={t('common.retry')} onPress={() => requestRetry(interview)} />;
  if (interview.reportId) {
    return (
      <Button
        title={t('interview.processing.viewReport')}
        onPress={() => router.replace(`/reports/${interview.reportId}`)}
      />
    );
  }
  return (
    <Button
      title={t('interview.processing.goHome')}
      variant="secondary"
      onPress={() => router.dismissTo('/home')}
    />
  );
}

export function Processing({ interview }: { interview: Interview }): ReactElement {
  const { t } = useTranslation();
  const { files, haptics, recording } = useDeviceAdapters();
  const title = useInterviewTitle(interview);
  const status = useLocalInterviewStatus(interview);
  const deleteInterview = useConfirmedDeletion(interview);
  const hasFailed = status === 'failed';
  const isFocused = useIsFocused();
  const isUploading = useIsOnline() && status === 'uploading';

  // Auto-lock would suspend the upload and the recognizer.
  useEffect(() => {
    if (isUploading && isFocused) return recording.keepAwake();
  }, [isUploading, isFocused, recording]);

  useEffect(() => {
    if (status !== 'done') return;
    haptics.play('success');
    // The candidate has seen the result, so the queue has nothing left to announce.
    void discardLocalInterview(files, interview.id);
  }, [status, files, haptics, interview.id]);

  return (
    <Screen
      glow
      header={
        <Header
          title={title}
          subtitle={interview.company?.name ?? t('interview.practice')}
          actions={
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('interview.deletion.action')}
              onPress={deleteInterview}
            />
          }
        />
      }
      footer={<MainAction interview={interview} hasFailed={hasFailed} />}
    >
      <ProcessingHero interview={interview} />
      <AnswerList interview={interview} hasFailed={hasFailed} />
    </Screen>
  );
}
