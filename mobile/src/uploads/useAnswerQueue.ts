import type { Interview } from '@spotlit/common/api';
import { cacheInterview } from '@spotlit/common/queries/interviews';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { getLanguage } from '@/i18n/language';

import { startAnswerQueue } from './startAnswerQueue';

/** Runs the answer queue while mounted, and announces each report that it sees completed. */
export function useAnswerQueue(): void {
  const { t } = useTranslation();
  const { files, recording, notifications } = useDeviceAdapters();
  const queryClient = useQueryClient();
  const pathname = usePathname();

  const notifyReportReady = useEffectEvent(({ id, reportId, position }: Interview) => {
    const href = `/reports/${reportId}`;
    const isInView = focusManager.isFocused() && [`/interviews/${id}`, href].includes(pathname);
    if (isInView) return;
    void notifications.show({
      title: t('interview.notification.title'),
      body: t('interview.notification.body', { position: position.title[getLanguage()] }),
      href,
    });
  });

  useEffect(
    () =>
      startAnswerQueue({
        files,
        recording,
        onInterviewChange: (interview) => cacheInterview(queryClient, interview),
        onReportReady: (interview) => notifyReportReady(interview),
      }),
    [files, recording, queryClient],
  );
}
