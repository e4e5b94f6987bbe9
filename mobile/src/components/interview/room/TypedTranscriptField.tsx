import type { Interview } from '@spotlit/common/api';
import { MAX_TRANSCRIPT_LENGTH } from '@spotlit/common/interviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { useLocalInterview } from '@/uploads/queueHooks';
import { updateTake, type AnswerKey, type LocalTake } from '@/uploads/queueStore';

import { useRecognizerAvailability } from '../useRecognizerAvailability';

interface TypedTranscriptFieldProps {
  interview: Interview;
  answerKey: AnswerKey;
  take: LocalTake;
}

/** Renders only where the phone cannot transcribe, or failed to for the previous answer. */
export function TypedTranscriptField({
  interview,
  answerKey,
  take,
}: TypedTranscriptFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const availability = useRecognizerAvailability(interview.language);
  const hasRecognitionFailed = useLocalInterview(interview.id)?.hasRecognitionFailed;
  const isUnavailable = availability === 'unavailable' || availability === 'downloadable';
  // Text that has been typed is submitted, so its field must stay visible.
  if (!isUnavailable && !hasRecognitionFailed && take.typedText === '') return null;

  function getHint(): string {
    if (interview.hasServerTranscription) return t('interview.review.typedOptionalHint');
    return t(`interview.review.${isUnavailable ? 'typedHint' : 'typedAfterFailureHint'}`);
  }

  return (
    <TextField
      multiline
      label={t('interview.review.typedLabel')}
      hint={getHint()}
      maxLength={MAX_TRANSCRIPT_LENGTH}
      value={take.typedText}
      onChangeText={(typedText) => updateTake(answerKey, take.takeId, { typedText })}
    />
  );
}
