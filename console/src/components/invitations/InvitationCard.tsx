import type { InvitationPreview, InvitationStatus } from '@spotlit/common/api';
import { NAME_LIST_LIMITS } from '@spotlit/common/openings/nameList';
import { usePreviewPastedInvitations } from '@spotlit/common/queries/invitations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextArea } from '@/components/ui/fields';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { NameListFileInput } from './NameListFileInput';
import { PreviewDialog } from './PreviewDialog';

export function InvitationCard({
  openingId,
  status,
}: {
  openingId: string;
  status: InvitationStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const previewText = usePreviewPastedInvitations();
  const [text = '', setText] = useDraft<string>(`invitations:${openingId}`);
  const [textError, setTextError] = useState<string>();
  const [result, setResult] = useState<{ preview: InvitationPreview; source: 'text' | 'file' }>();

  function submitText(): void {
    if (text.trim() === '') return setTextError(t('invitations.compose.empty'));
    if (text.length > NAME_LIST_LIMITS.textLength) {
      return setTextError(t('errors.too_many_rows', { maxRowCount: NAME_LIST_LIMITS.rowCount }));
    }
    previewText.mutate(
      { path: { openingId }, body: { text } },
      {
        onSuccess: (preview) => setResult({ preview, source: 'text' }),
        onError: (error) => setTextError(getErrorMessage(error)),
      },
    );
  }

  return (
    <Card
      title={t('invitations.compose.title')}
      description={t('invitations.compose.allowance', {
        remaining: formatNumber(status.remainingCount),
        limit: formatNumber(status.dailyLimit),
      })}
    >
      <NameListFileInput
        openingId={openingId}
        onPreview={(preview) => setResult({ preview, source: 'file' })}
      />
      <TextArea
        rows={9}
        label={t('results.invite.pasted')}
        placeholder={t('invitations.compose.placeholder')}
        hint={t('invitations.compose.hint')}
        value={text}
        error={textError}
        onChange={(event) => {
          setTextError(undefined);
          setText(event.target.value);
        }}
      />
      <Button
        variant="primary"
        className="self-end"
        loading={previewText.isPending}
        onClick={submitText}
      >
        {t('invitations.compose.submit')}
      </Button>
      {result && (
        <PreviewDialog
          openingId={openingId}
          preview={result.preview}
          remainingCount={status.remainingCount}
          onSent={(isComplete) => {
            if (isComplete && result.source === 'text') setText(undefined);
            setResult(undefined);
          }}
          onClose={() => setResult(undefined)}
        />
      )}
    </Card>
  );
}
