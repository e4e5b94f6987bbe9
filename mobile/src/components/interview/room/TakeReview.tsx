import type { Answer, Interview } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import { MAX_TRANSCRIPT_LENGTH, MIN_ANSWER_SECONDS } from '@spotlit/common/interviews';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { LocalFile } from '@/devices/interfaces/files';
import { submitAnswer } from '@/uploads/answerActions';
import { updateTake, type LocalTake } from '@/uploads/queueStore';

import { Tile, TileLabel, tileStyles } from '../Tile';
import { QuestionText } from './QuestionText';
import { RoomScreen } from './RoomScreen';
import { useTypingReason } from './useTypingReason';

/** The file is shorter than the measured duration by the time that the camera takes to start. */
const CAMERA_LATENCY_SECONDS = 0.5;

interface TakeReviewProps {
  interview: Interview;
  answer: Answer;
  take: LocalTake;
  isRetakeUsed: boolean;
  onRetake: () => void;
}

function TakePlayer({ video }: { video: LocalFile }) {
  const { t } = useTranslation();
  const { files, playback } = useDeviceAdapters();
  const [uri, setUri] = useState<string>();
  useEffect(() => void files.getDisplayUri(video).then(setUri), [files, video]);

  if (!uri) return null;
  return (
    <playback.VideoPlayer
      uri={uri}
      contentFit="cover"
      accessibilityLabel={t('interview.review.player')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function TakeReview({
  interview,
  answer,
  take,
  isRetakeUsed,
  onRetake,
}: TakeReviewProps): ReactElement {
  const { t } = useTranslation();
  const answerKey = { interviewId: interview.id, answerId: answer.id };
  const isTooShort = take.durationSeconds - CAMERA_LATENCY_SECONDS < MIN_ANSWER_SECONDS;
  const typingReason = useTypingReason(interview);
  const confirm = useConfirm();
  const inputRef = useRef<TextInput>(null);

  async function handleSubmit(): Promise<void> {
    const willBeUnscored =
      typingReason === 'required' && take.typedText.trim() === '' && !isTooShort;
    const isConfirmed =
      !willBeUnscored ||
      (await confirm({
        title: t('interview.review.emptyTitle'),
        message: t('interview.review.emptyMessage'),
        confirmLabel: t('interview.review.emptyConfirm'),
        cancelLabel: t('interview.review.emptyCancel'),
      }));
    if (isConfirmed) submitAnswer(answerKey);
    else inputRef.current?.focus();
  }

  return (
    <RoomScreen
      scroll
      interview={interview}
      questionIndex={answer.index}
      footer={
        <>
          <Text variant="caption" color="muted" align="center">
            {t(`interview.review.${isRetakeUsed ? 'retakeUsed' : 'retakeHint'}`)}
          </Text>
          <Row gap="sm" align="stretch">
            {!isRetakeUsed && (
              <Button
                title={t('interview.review.retake')}
                variant="secondary"
                onPress={onRetake}
                style={styles.retake}
              />
            )}
            <Button
              title={t('interview.review.submit')}
              onPress={handleSubmit}
              style={styles.submit}
            />
          </Row>
        </>
      }
    >
      <Tile style={styles.player}>
        <TakePlayer video={take.video} />
        <Row style={tileStyles.topRow} justify="center">
          <TileLabel
            text={t('interview.review.take', {
              number: isRetakeUsed ? 2 : 1,
              duration: formatDuration(take.durationSeconds),
            })}
          />
        </Row>
      </Tile>
      {isTooShort && (
        <Notice
          tone="warning"
          message={t('interview.review.tooShort', { seconds: MIN_ANSWER_SECONDS })}
        />
      )}
      <QuestionText answer={answer} isCompact />
      {/* Text that has been typed is submitted, so its field must stay visible. */}
      {(typingReason !== null || take.typedText !== '') && (
        <TextField
          ref={inputRef}
          multiline
          label={t('interview.review.typedLabel')}
          hint={typingReason ? t(`interview.review.typedHints.${typingReason}`) : undefined}
          maxLength={MAX_TRANSCRIPT_LENGTH}
          value={take.typedText}
          onChangeText={(typedText) => updateTake(answerKey, take.takeId, { typedText })}
        />
      )}
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, minHeight: 200 },
  retake: { minWidth: '32%' },
  submit: { flex: 1 },
});
