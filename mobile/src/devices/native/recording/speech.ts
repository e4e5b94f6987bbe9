import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../../interfaces/recording';

const IOS_VOICE_LANGUAGES = { en: 'en-US', zh: 'zh-CN' };
const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_MS_PER_CHARACTER = { en: 90, zh: 300 };

export const speech: Speech = {
  speak: (text, language) =>
    new Promise((resolve) => {
      // Without an installed voice, no callback is ever called.
      const timeoutMs = BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER[language];
      const timer = setTimeout(resolve, timeoutMs);
      function handleEnd(): void {
        clearTimeout(timer);
        resolve();
      }
      ExpoSpeech.speak(text, {
        // Android builds its Locale from a bare language code.
        language: Platform.OS === 'android' ? language : IOS_VOICE_LANGUAGES[language],
        onDone: handleEnd,
        onStopped: handleEnd,
        onError: handleEnd,
      });
    }),

  stop: () => ExpoSpeech.stop().catch(() => undefined),
};
