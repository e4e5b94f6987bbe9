import type { Language } from '@spotlit/common/api';
import { File, Paths } from 'expo-file-system';
import {
  ExpoSpeechRecognitionModule,
  type AudioSourceOptions,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import type { LocalFile } from '../../interfaces/files';
import type { Recognizer } from '../../interfaces/recording';
import { resolveFile } from '../files';
import { extractAudio } from './extractAudio';
import { joinResults, type RecognitionResult } from './joinResults';

/** In order of preference. Chinese is zh-CN on iOS and cmn-Hans-CN on Android. */
const LOCALES: Record<Language, string[]> = {
  en: ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN', 'en-SG'],
  zh: ['zh-CN', 'cmn-Hans-CN'],
};
/** 180 s of audio takes up to about 125 s. */
const TIMEOUT_MS = 200_000;
const ABORT_DELAY_MS = 1000;
const UNAVAILABLE_CODES = ['language-not-supported', 'service-not-allowed', 'not-allowed'];
/** Android ends a stream that closes in silence with one of these, even after results. */
const SILENCE_CODES = ['no-speech', 'speech-timeout'];

interface Recognition {
  results: RecognitionResult[];
  errorCode?: ExpoSpeechRecognitionErrorCode | 'timeout';
}

async function findLocales(
  language: Language,
): Promise<{ installed?: string; supported?: string }> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return {};
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return {
    installed: LOCALES[language].find((locale) => installedLocales.includes(locale)),
    supported: LOCALES[language].find((locale) => locales.includes(locale)),
  };
}

function runRecognition(locale: string, audioSource: AudioSourceOptions): Promise<Recognition> {
  return new Promise((resolve) => {
    const recognition: Recognition = { results: [] };
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        recognition.results.push({ isFinal, text: results[0]?.transcript ?? '' });
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        recognition.errorCode ??= error;
      }),
      ExpoSpeechRecognitionModule.addListener('end', handleEnd),
    ];
    let timer = setTimeout(handleTimeout, TIMEOUT_MS);

    function handleEnd(): void {
      clearTimeout(timer);
      for (const subscription of subscriptions) subscription.remove();
      resolve(recognition);
    }

    // abort() emits `end`, which must not reach the listeners of the next recognition.
    function handleTimeout(): void {
      recognition.errorCode = 'timeout';
      timer = setTimeout(handleEnd, ABORT_DELAY_MS);
      ExpoSpeechRecognitionModule.abort();
    }

    // Speech authorization is never requested, so iOS cannot fall back to Apple's servers.
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      audioSource,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  });
}

function hasFailed({ results, errorCode }: Recognition): boolean {
  if (!errorCode) return false;
  return !(SILENCE_CODES.includes(errorCode) && results.length > 0);
}

async function transcribeVideo(video: LocalFile, language: Language): Promise<string> {
  const { installed: locale } = await findLocales(language);
  if (!locale) throw new Error(`no model is installed for language ${language}`);

  // The video itself cannot be the source: on Android the module requires track 0 to be audio.
  const { bytes, sampleRate, channelCount } = await extractAudio(resolveFile(video));
  const audioFile = new File(Paths.cache, 'answer-audio.aac');
  audioFile.create({ overwrite: true });
  try {
    audioFile.write(bytes);
    const audioSource = { uri: audioFile.uri, sampleRate, audioChannels: channelCount };
    let recognition = await runRecognition(locale, audioSource);
    if (hasFailed(recognition) && !UNAVAILABLE_CODES.includes(recognition.errorCode ?? '')) {
      recognition = await runRecognition(locale, audioSource);
    }
    if (hasFailed(recognition)) throw new Error(`recognition failed: ${recognition.errorCode}`);
    return joinResults(recognition.results, language);
  } finally {
    audioFile.delete();
  }
}

// The module's events do not name their recognition. One that outlasts its user's sign-out would
// otherwise add its words to the next user's transcript.
let lastTranscription: Promise<unknown> = Promise.resolve();

export const recognizer: Recognizer = {
  async getAvailability(language) {
    // Some Android recognition services reject the query.
    const locales = await findLocales(language).catch(() => null);
    if (locales?.installed) return 'available';
    return locales?.supported ? 'downloadable' : 'unavailable';
  },

  async downloadModel(language) {
    const { supported: locale } = await findLocales(language);
    if (!locale) throw new Error(`no model can be downloaded for language ${language}`);
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
  },

  transcribe(video, language) {
    const transcription = lastTranscription.then(() => transcribeVideo(video, language));
    lastTranscription = transcription.catch(() => undefined);
    return transcription;
  },
};
