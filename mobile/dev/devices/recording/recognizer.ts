import type { Language } from '@spotlit/common/api';
import { resolveApiUrl } from '@spotlit/common/api/client';

import type { LocalFile } from '@/devices/interfaces/files';
import type { Recognizer } from '@/devices/interfaces/recording';
import { useQueueStore } from '@/uploads/queueStore';

/** A RecognizerAvailability, or `failing`. */
export const RECOGNIZER_MODE_KEY = 'preview.recognizer';
export const TRANSCRIPT_KEY = 'preview.transcript';

const RETRY_DELAY_MS = 500;

function findRecordedAnswer(video: LocalFile) {
  for (const { interview, answers } of Object.values(useQueueStore.getState().interviews)) {
    for (const { id, question, competency } of interview.answers) {
      const take = answers[id]?.take;
      if (take?.video.location !== video.location) continue;
      return { question, competency, durationSeconds: String(take.durationSeconds) };
    }
  }
  throw new Error(`no take has the video ${video.location}`);
}

/** Waits while the dev server is unreachable, because a real recognizer does not fail offline. */
async function fetchSampleTranscript(video: LocalFile, language: Language): Promise<string> {
  const query = new URLSearchParams({ ...findRecordedAnswer(video), language });
  for (;;) {
    const response = await fetch(resolveApiUrl(`/dev/sample-transcript?${query}`)).catch(
      () => null,
    );
    if (response) return ((await response.json()) as { text: string }).text;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

export const recognizer: Recognizer = {
  async getAvailability() {
    const mode = localStorage.getItem(RECOGNIZER_MODE_KEY);
    return mode === 'unavailable' || mode === 'downloadable' ? mode : 'available';
  },

  downloadModel: async () => localStorage.removeItem(RECOGNIZER_MODE_KEY),

  async transcribe(video, language) {
    const mode = localStorage.getItem(RECOGNIZER_MODE_KEY) ?? 'available';
    if (mode !== 'available') throw new Error(`${RECOGNIZER_MODE_KEY} is ${mode}`);
    return localStorage.getItem(TRANSCRIPT_KEY) || fetchSampleTranscript(video, language);
  },
};
