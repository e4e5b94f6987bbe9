import { z } from 'zod';
import {
  ModelServerError,
  postToModelServer,
  type ModelServerSettings,
} from '../scoring/model-server.ts';
import { extractAudioTrack } from './audio-track.ts';
import type { Transcriber } from './transcriber.ts';

const DEFAULT_TIMEOUT_MS = 180_000;

const Transcription = z.object({ text: z.string() });

/** Transcribes through the audio-transcriptions protocol. */
export function createHttpTranscriber(settings: ModelServerSettings): Transcriber {
  return {
    async transcribe(videoPath, language) {
      const form = new FormData();
      // A 180 s video is near the 25 MB upload limit that vLLM sets by default; its audio is not.
      form.set('file', await extractAudioTrack(videoPath));
      form.set('language', language);
      form.set('response_format', 'json');
      if (settings.model) form.set('model', settings.model);

      const responseBody = await postToModelServer(
        { ...settings, timeoutMs: settings.timeoutMs ?? DEFAULT_TIMEOUT_MS },
        '/audio/transcriptions',
        form,
      );
      const transcription = Transcription.safeParse(responseBody);
      if (!transcription.success) {
        throw new ModelServerError('malformed_response', 'response body has no string field text');
      }
      return transcription.data.text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    },
  };
}
