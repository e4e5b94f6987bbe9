import type { Language } from '@spotlit/common/api';
import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import type { RecognizerAvailability } from '@/devices/interfaces/recording';

const DOWNLOAD_POLL_MS = 3000;

/** Undefined until known. While a model can be downloaded, it watches for its arrival. */
export function useRecognizerAvailability(language: Language): RecognizerAvailability | undefined {
  const { recognizer } = useDeviceAdapters().recording;
  const [byLanguage, setByLanguage] = useState<Partial<Record<Language, RecognizerAvailability>>>(
    {},
  );
  const isDownloadable = byLanguage[language] === 'downloadable';

  useEffect(() => {
    async function checkAvailability(): Promise<void> {
      const availability = await recognizer.getAvailability(language);
      setByLanguage((previous) => ({ ...previous, [language]: availability }));
    }
    void checkAvailability();
    if (!isDownloadable) return;
    const timer = setInterval(checkAvailability, DOWNLOAD_POLL_MS);
    return () => clearInterval(timer);
  }, [recognizer, language, isDownloadable]);

  return byLanguage[language];
}
