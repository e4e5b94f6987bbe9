import type { Answer, Interview } from '@spotlit/common/api';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { showErrorToast } from '@/components/ui/toast';
import type { CameraHandle } from '@/devices/interfaces/recording';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { LocalAnswer } from '@/uploads/queueStore';

import { SelfView, type CameraStatus } from '../SelfView';
import { Tile, TileLabel } from '../Tile';
import { InterviewerTile } from './InterviewerTile';
import { QuestionText } from './QuestionText';
import { ReadyControls, RecordingControls } from './RecordControls';
import { RoomScreen } from './RoomScreen';
import { useSpeech } from './useSpeech';
import { useTakeRecorder } from './useTakeRecorder';

const SELF_VIEW_HEIGHT_RATIO = 0.15;

interface LiveQuestionProps {
  interview: Interview;
  answer: Answer;
  localAnswer: LocalAnswer;
  hasPermissions: boolean;
  /** Called after a take is saved, or to keep the first take in place of a retake. */
  onReview: () => void;
}

/** The call itself: the interviewer asks the question, and the candidate records an answer. */
export function LiveQuestion({
  interview,
  answer,
  localAnswer: { take, problem },
  hasPermissions,
  onReview,
}: LiveQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const { state, startRecording, stopRecording } = useTakeRecorder({
    answerKey: { interviewId: interview.id, answerId: answer.id },
    cameraRef,
    isVisible,
    onSaved: onReview,
  });

  const isReady = state.phase === 'ready';
  const isRecording = state.phase === 'recording';
  const canRecord = isReady && cameraStatus === 'ready';
  // Speech waits for the camera, whose start reconfigures the audio session.
  const { isSpeaking, repeatSpeech } = useSpeech(
    answer.question,
    interview.language,
    canRecord && isVisible,
  );
  const needsCamera = isRecording || (isReady && isFocused);
  const isCameraMounted = needsCamera && hasPermissions && cameraStatus !== 'failed';
  const restingActivity = isRecording ? 'listening' : 'idle';

  return (
    <RoomScreen
      interview={interview}
      questionIndex={answer.index}
      footer={
        isRecording ? (
          <RecordingControls deadlineMs={state.deadlineMs} onStop={stopRecording} />
        ) : (
          <ReadyControls
            canRecord={canRecord}
            isSaving={!isReady}
            onRecord={() => void startRecording().catch(showErrorToast)}
            onRepeat={repeatSpeech}
          />
        )
      }
    >
      <InterviewerTile
        activity={isSpeaking ? 'speaking' : restingActivity}
        status={
          isRecording && (
            <TileLabel text={t('interview.room.recording')} leading={<View style={styles.dot} />} />
          )
        }
        selfView={
          <Tile
            style={[
              styles.selfView,
              { height: windowHeight * SELF_VIEW_HEIGHT_RATIO },
              isRecording && styles.recordingSelfView,
            ]}
          >
            <Icon name="person" size={28} color="muted" />
            {isCameraMounted && (
              <SelfView ref={cameraRef} mode="video" onStatusChange={setCameraStatus} />
            )}
          </Tile>
        }
      />
      <ScrollView
        indicatorStyle="white"
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {cameraStatus === 'failed' && (
          <Notice
            tone="danger"
            title={t('interview.camera.failedTitle')}
            message={t('interview.camera.failedMessage')}
          >
            <NoticeButton title={t('common.retry')} onPress={() => setCameraStatus('starting')} />
          </Notice>
        )}
        {isReady && problem && <Notice tone="warning" message={t(`interview.room.${problem}`)} />}
        <QuestionText answer={answer} isCompact={isReady && !!problem} />
        {isReady && take && (
          <Button title={t('interview.room.keepFirstTake')} variant="ghost" onPress={onReview} />
        )}
      </ScrollView>
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.danger },
  selfView: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  recordingSelfView: { borderColor: colors.danger },
  panel: { flexGrow: 0, flexShrink: 1, minHeight: 120, marginBottom: spacing.sm },
  panelContent: { gap: spacing.md },
});
