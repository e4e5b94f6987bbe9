import type { InvitationPreview } from '@spotlit/common/api';
import { NAME_LIST_LIMITS } from '@spotlit/common/openings/nameList';
import { usePreviewInvitationFile } from '@spotlit/common/queries/invitations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileInput } from '@/components/ui/FileInput';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface NameListFileInputProps {
  openingId: string;
  onPreview: (preview: InvitationPreview) => void;
}

export function NameListFileInput({ openingId, onPreview }: NameListFileInputProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = usePreviewInvitationFile();
  const [failure, setFailure] = useState<{ fileName: string; message: string }>();

  function previewFile(file: File): void {
    const { megabytes: maxMegabytes, uploadTimeoutMs: timeout } = NAME_LIST_LIMITS;
    const showFailure = (message: string) => setFailure({ fileName: file.name, message });
    if (file.size === 0) return showFailure(t('errors.empty_file'));
    if (file.size > maxMegabytes * 2 ** 20)
      return showFailure(t('errors.too_large', { maxMegabytes }));

    setFailure(undefined);
    mutate(
      { path: { openingId }, body: file, timeout },
      { onSuccess: onPreview, onError: (error) => showFailure(getErrorMessage(error)) },
    );
  }

  return (
    <div className="space-y-1.5">
      <p className="font-semibold text-secondary">{t('results.invite.fromFile')}</p>
      <FileInput
        label={t('invitations.compose.file')}
        hint={t(isPending ? 'common.loading' : 'invitations.compose.fileHint')}
        accept=".csv,.xlsx,.txt"
        disabled={isPending}
        onSelect={previewFile}
      />
      {failure && (
        <Notice tone="danger" title={failure.fileName}>
          {failure.message}
        </Notice>
      )}
    </div>
  );
}
