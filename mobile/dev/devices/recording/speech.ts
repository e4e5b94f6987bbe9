import type { Speech } from '@/devices/interfaces/recording';

const MS_PER_CHARACTER = { en: 65, zh: 220 };

let endSpeech: (() => void) | undefined;

/** Without an installed voice it stays silent for about as long, so the interviewer still moves. */
export const speech: Speech = {
  speak: (text, language) =>
    new Promise((resolve) => {
      endSpeech = resolve;
      if (speechSynthesis.getVoices().length === 0) {
        setTimeout(resolve, text.length * MS_PER_CHARACTER[language]);
        return;
      }
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),

  async stop() {
    speechSynthesis.cancel();
    endSpeech?.();
  },
};
