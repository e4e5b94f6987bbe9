import type { Language } from '../domain/language.ts';

export interface Delivery {
  /** Words per minute in English, characters per minute in Chinese. */
  unitsPerMinute: number;
  pace: 'slow' | 'steady' | 'fast';
  fillerCount: number;
  /** The transcript holds more than a person can say in the duration of the video. */
  isImplausiblyFast: boolean;
}

const PACE_LIMITS = {
  en: { minSteadyPerMinute: 100, maxSteadyPerMinute: 180, maxPlausiblePerSecond: 5 },
  zh: { minSteadyPerMinute: 160, maxSteadyPerMinute: 300, maxPlausiblePerSecond: 8 },
};

/** A Han character, or a run of other letters and digits. */
const SPEECH_UNIT = /\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{N}]|(?<=\p{L})['’](?=\p{L}))+/gu;

// "like" and a single 那个 are usually meaningful words, so they are not counted.
const FILLERS = {
  en: /\b(?:u+[mh]+|erm*|ah+|hm+|(?<!\b(?:do|did|if|as) )you know|i mean|basically)\b/gi,
  zh: /[嗯呃]+|那个(?:那个)+|就是说|怎么说呢/g,
};

export function countSpeechUnits(transcript: string): number {
  return transcript.match(SPEECH_UNIT)?.length ?? 0;
}

/** Measures pace and filler words for coaching. No score depends on these values. */
export function measureDelivery(
  transcript: string,
  language: Language,
  durationSec: number,
): Delivery {
  const limits = PACE_LIMITS[language];
  const unitCount = countSpeechUnits(transcript);
  const unitsPerMinute = durationSec > 0 ? Math.round((unitCount * 60) / durationSec) : 0;

  let pace: Delivery['pace'] = 'steady';
  if (unitsPerMinute < limits.minSteadyPerMinute) pace = 'slow';
  if (unitsPerMinute > limits.maxSteadyPerMinute) pace = 'fast';

  return {
    unitsPerMinute,
    pace,
    fillerCount: transcript.match(FILLERS[language])?.length ?? 0,
    isImplausiblyFast: unitCount > limits.maxPlausiblePerSecond * durationSec,
  };
}
