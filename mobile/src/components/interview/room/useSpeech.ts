import type { Language } from '@spotlit/common/api';
import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';

interface SpeechState {
  isSpeaking: boolean;
  repeatSpeech: () => void;
}

/** Speaks text once, as soon as isEnabled is true, and stops when it turns false. */
export function useSpeech(text: string, language: Language, isEnabled: boolean): SpeechState {
  const { speech } = useDeviceAdapters().recording;
  const [isRequested, setIsRequested] = useState(true);
  const isSpeaking = isRequested && isEnabled;

  useEffect(() => {
    if (!isSpeaking) return;
    void speech.speak(text, language).then(() => setIsRequested(false));
    return () => void speech.stop();
  }, [speech, text, language, isSpeaking]);

  return { isSpeaking, repeatSpeech: () => setIsRequested(true) };
}
