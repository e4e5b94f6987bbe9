import type { Language } from '@spotlit/common/api';
import { MAX_TRANSCRIPT_LENGTH } from '@spotlit/common/interviews';

import { listQueuedTakes, type QueuedTake } from './interviewProgress';
import type { QueueContext } from './queueContext';
import { scheduleWork, updateTake, useQueueStore } from './queueStore';

/** A file that crashes the recognizer would otherwise crash the app at every launch. */
const MAX_RECOGNITION_ATTEMPTS = 3;

function findUntranscribedTake(): (QueuedTake & { language: Language }) | undefined {
  return Object.values(useQueueStore.getState().interviews)
    .flatMap((local) =>
      listQueuedTakes(local).map((queued) => ({ ...queued, language: local.interview.language })),
    )
    .find(({ take }) => take.transcript === null);
}

async function transcribeTake(
  { recording }: QueueContext,
  { key, take }: QueuedTake,
  language: Language,
): Promise<void> {
  const recognitionAttemptCount = take.recognitionAttemptCount + 1;
  updateTake(key, take.takeId, { recognitionAttemptCount });
  // A recognizer error costs only the transcript: the video is still uploaded.
  const recognizedText =
    recognitionAttemptCount > MAX_RECOGNITION_ATTEMPTS
      ? ''
      : await recording.recognizer.transcribe(take.video, language).catch(() => '');

  const text = recognizedText.trim().slice(0, MAX_TRANSCRIPT_LENGTH);
  updateTake(key, take.takeId, { transcript: { source: text ? 'device' : 'none', text } });
  scheduleWork(key.interviewId, { hasRecognitionFailed: text === '' });
}

/** Transcribes the submitted takes one at a time. It needs no connection. */
export async function transcribeAnswers(context: QueueContext): Promise<void> {
  while (!context.signal.aborted) {
    const next = findUntranscribedTake();
    if (!next) return;
    await transcribeTake(context, next, next.language);
  }
}
