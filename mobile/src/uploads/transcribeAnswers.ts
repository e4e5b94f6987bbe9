import type { Language } from '@spotlit/common/api';
import { MAX_TRANSCRIPT_LENGTH } from '@spotlit/common/interviews';
import { focusManager } from '@tanstack/react-query';

import type { LocalFile } from '@/devices/interfaces/files';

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

/**
 * Resolves to '' after a recognizer error, which costs only the transcript. Resolves to null if the
 * app was in the background, where iOS suspends the recognizer and Android may refuse it.
 */
async function recognizeSpeech(
  { recording }: QueueContext,
  video: LocalFile,
  language: Language,
): Promise<string | null> {
  let hasLeftForeground = !focusManager.isFocused();
  const unsubscribe = focusManager.subscribe((isFocused) => {
    hasLeftForeground ||= !isFocused;
  });
  const text = await recording.recognizer.transcribe(video, language).catch(() => '');
  unsubscribe();
  return text === '' && hasLeftForeground ? null : text;
}

/** Resolves to false if the take must be transcribed again in the foreground. */
async function transcribeTake(
  context: QueueContext,
  { key, take }: QueuedTake,
  language: Language,
): Promise<boolean> {
  const { takeId, video, recognitionAttemptCount } = take;
  updateTake(key, takeId, { recognitionAttemptCount: recognitionAttemptCount + 1 });
  const recognizedText =
    recognitionAttemptCount < MAX_RECOGNITION_ATTEMPTS
      ? await recognizeSpeech(context, video, language)
      : '';
  if (recognizedText === null) {
    updateTake(key, takeId, { recognitionAttemptCount });
    return false;
  }

  const text = recognizedText.trim().slice(0, MAX_TRANSCRIPT_LENGTH);
  updateTake(key, takeId, { transcript: { source: text ? 'device' : 'none', text } });
  scheduleWork(key.interviewId, { hasRecognitionFailed: text === '' });
  return true;
}

/** Transcribes the submitted takes one at a time. It needs no connection. */
export async function transcribeAnswers(context: QueueContext): Promise<void> {
  while (!context.signal.aborted) {
    const next = findUntranscribedTake();
    if (!next) return;
    const hasTranscript = await transcribeTake(context, next, next.language);
    if (!hasTranscript && !focusManager.isFocused()) return;
  }
}
