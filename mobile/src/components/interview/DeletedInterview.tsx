import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { discardLocalInterview } from '@/uploads/answerActions';

export function DeletedInterview({ interviewId }: { interviewId: string }): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  useEffect(() => void discardLocalInterview(files, interviewId), [files, interviewId]);

  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('interview.deletion.done')}
        message={t('interview.deletion.doneMessage')}
        action={{
          label: t('interview.processing.goHome'),
          onPress: () => router.dismissTo('/home'),
        }}
      />
    </Screen>
  );
}
