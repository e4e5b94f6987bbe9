import type { Interview } from '@spotlit/common/api';

import { useLocalInterview } from '@/uploads/queueHooks';

import { useRecognizerAvailability } from '../useRecognizerAvailability';

type TypingReason = 'required' | 'serverTranscribes' | 'recognitionFailed';

/** Why the candidate may type a transcript, or null while the phone's recognizer works. */
export function useTypingReason(interview: Interview): TypingReason | null {
  const availability = useRecognizerAvailability(interview.language);
  const hasRecognitionFailed = useLocalInterview(interview.id)?.hasRecognitionFailed;
  const isUnavailable = availability === 'unavailable' || availability === 'downloadable';

  if (!isUnavailable && !hasRecognitionFailed) return null;
  if (interview.hasServerTranscription) return 'serverTranscribes';
  return isUnavailable ? 'required' : 'recognitionFailed';
}
