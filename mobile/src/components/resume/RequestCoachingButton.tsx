import { useRequestResumeCoaching } from '@spotlit/common/queries/resumes';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';

export function RequestCoachingButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const requestCoaching = useRequestResumeCoaching();
  // A retry after a lost response reuses the id, so it opens no second thread.
  const [threadId, setThreadId] = useState(randomUUID);

  async function openCoachingThread(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resume.coaching.title'),
      message: t('resume.coaching.message'),
      confirmLabel: t('resume.coaching.send'),
    });
    if (!isConfirmed) return;
    const thread = await requestCoaching.mutateAsync({ body: { threadId } });
    setThreadId(randomUUID());
    router.push(`/threads/${thread.id}`);
  }

  return (
    <Button
      icon="chatbubbles-outline"
      title={t('resume.coaching.request')}
      disabled={disabled}
      onPress={openCoachingThread}
    />
  );
}
