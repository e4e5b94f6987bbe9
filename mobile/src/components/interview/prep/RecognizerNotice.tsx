import type { Language } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { showToast } from '@/components/ui/toast';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

import { useRecognizerAvailability } from '../useRecognizerAvailability';

/** Renders nothing if the phone can transcribe the language. */
export function RecognizerNotice({ language }: { language: Language }): ReactElement | null {
  const { t } = useTranslation();
  const { recognizer } = useDeviceAdapters().recording;
  const availability = useRecognizerAvailability(language);

  async function downloadModel(): Promise<void> {
    await recognizer.downloadModel(language);
    showToast(t('interview.prep.downloadRequested'), { tone: 'info' });
  }

  if (availability === 'unavailable') {
    return (
      <Notice title={t('interview.prep.typingTitle')} message={t('interview.prep.typingMessage')} />
    );
  }
  if (availability !== 'downloadable') return null;
  return (
    <Notice title={t('interview.prep.downloadTitle')} message={t('interview.prep.downloadMessage')}>
      <NoticeButton title={t('interview.prep.download')} onPress={downloadModel} />
    </Notice>
  );
}
