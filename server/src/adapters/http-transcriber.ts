import { openAsBlob } from 'node:fs';
import { z } from 'zod';
import {
  ModelServerError,
  postToModelServer,
  type ModelServerSettings,
} from '../scoring/model-server.ts';
import type { Transcriber } from './transcriber.ts';

const DEFAULT_TIMEOUT_MS = 180_000;
const WEBM_SIGNATURE = Buffer.from([0x1a, 0x45, 0xdf, 0xa3]);

const Transcription = z.object({ text: z.string() });

/** Stored videos may have no extension, and some servers choose a decoder by the file name. */
async function readVideoFile(videoPath: string): Promise<File> {
  const blob = await openAsBlob(videoPath);
  const signature = Buffer.from(await blob.slice(0, WEBM_SIGNATURE.length).arrayBuffer());
  const container = signature.equals(WEBM_SIGNATURE) ? 'webm' : 'mp4';
  return new File([blob], `answer.${container}`, { type: `video/${container}` });
}

/** Transcribes through the audio-transcriptions protocol. Rejects with a ModelServerError. */
export function createHttpTranscriber(settings: ModelServerSettings): Transcriber {
  return {
    async transcribe(videoPath, language) {
      const form = new FormData();
      form.set('file', await readVideoFile(videoPath));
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
      return transcription.data.text.replace(/\s+/g, ' ').trim();
    },
  };
}
