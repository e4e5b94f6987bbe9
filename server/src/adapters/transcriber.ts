import type { Language } from '../domain/language.ts';

export interface Transcriber {
  /** Returns the words spoken in an MP4, QuickTime or WebM file. Rejects on any failure. */
  transcribe(videoPath: string, language: Language): Promise<string>;
}
