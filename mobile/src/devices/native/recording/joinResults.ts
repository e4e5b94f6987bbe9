import type { Language } from '@spotlit/common/api';

export interface RecognitionResult {
  text: string;
  isFinal: boolean;
}

/** A shorter interim result can shrink by more than half through an ordinary correction. */
const MIN_RESTART_LENGTH = { en: 20, zh: 8 };

/** On iOS 16 to 17.1 the text restarts after a pause, with no final result before it. */
function isRestart(previousText: string, text: string, language: Language): boolean {
  return (
    previousText.length >= MIN_RESTART_LENGTH[language] && text.length < previousText.length / 2
  );
}

/** Joins the final results, and the last interim result if no final one replaced it. */
export function joinResults(results: RecognitionResult[], language: Language): string {
  const segments: string[] = [];
  let interimText = '';
  for (const result of results) {
    const text = result.text.trim();
    if (text === '') continue;
    if (isRestart(interimText, text, language)) segments.push(interimText);
    if (result.isFinal) segments.push(text);
    interimText = result.isFinal ? '' : text;
  }
  // Without punctuation from the recognizer, the space is the only sign of a pause in Chinese.
  return [...segments, interimText].join(' ').trim();
}
