import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Notice } from '@/components/ui/Notice';
import { discardResumeDraft, keepResumeDraft } from '@/stores/resumeDraft';

export function ResumeConflictNotice(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resume.conflict.confirmTitle'),
      confirmLabel: t('resume.conflict.keepRemote'),
      destructive: true,
    });
    if (isConfirmed) discardResumeDraft();
  }

  return (
    <Notice
      tone="warning"
      title={t('resume.conflict.title')}
      message={t('resume.conflict.message')}
    >
      <Button
        variant="secondary"
        size="small"
        title={t('resume.conflict.keepLocal')}
        onPress={keepResumeDraft}
      />
      <Button
        variant="ghost"
        size="small"
        title={t('resume.conflict.keepRemote')}
        onPress={confirmDiscard}
      />
    </Notice>
  );
}
