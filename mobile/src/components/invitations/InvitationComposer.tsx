import type { InvitationPreview, Opening } from '@spotlit/common/api';
import { NAME_LIST_LIMITS } from '@spotlit/common/openings/nameList';
import {
  useInvitationStatus,
  usePreviewPastedInvitations,
} from '@spotlit/common/queries/invitations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { NameListFileRow } from './NameListFileRow';
import { PreviewPanel } from './PreviewPanel';
import { ReminderCard } from './ReminderCard';

export function InvitationComposer({ opening }: { opening: Opening }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const openingId = opening.id;
  const statusQuery = useInvitationStatus(openingId);
  const status = statusQuery.data;
  const previewText = usePreviewPastedInvitations();
  const { draft: text = '', saveDraft, clearDraft } = useDraft<string>(`invitations:${openingId}`);
  const [textError, setTextError] = useState<string>();
  const [result, setResult] = useState<{ preview: InvitationPreview; source: 'text' | 'file' }>();
  const closePreview = () => setResult(undefined);

  async function submitText(): Promise<void> {
    if (text.trim() === '') return setTextError(t('invitations.compose.empty'));
    if (text.length > NAME_LIST_LIMITS.textLength)
      return setTextError(t('errors.too_many_rows', { maxRowCount: NAME_LIST_LIMITS.rowCount }));
    try {
      const preview = await previewText.mutateAsync({ path: { openingId }, body: { text } });
      setResult({ preview, source: 'text' });
    } catch (error) {
      setTextError(getErrorMessage(error));
    }
  }

  return (
    <Screen
      header={<Header title={t('invitations.compose.title')} subtitle={opening.title} />}
      footer={<Button title={t('invitations.compose.submit')} onPress={submitText} />}
      onRefresh={statusQuery.refetch}
    >
      <QueryState query={statusQuery} compact skeleton={<Skeleton height={64} />}>
        {({ remainingCount, dailyLimit }) => (
          <Notice
            icon="chatbox-ellipses"
            tone={remainingCount > 0 ? 'brand' : 'warning'}
            message={t('invitations.compose.allowance', {
              remaining: formatNumber(remainingCount),
              limit: formatNumber(dailyLimit),
            })}
          />
        )}
      </QueryState>
      <TextField
        multiline
        label={t('invitations.compose.label')}
        placeholder={t('invitations.compose.placeholder')}
        hint={t('invitations.compose.hint')}
        value={text}
        error={textError}
        onChangeText={(newText) => {
          setTextError(undefined);
          saveDraft(newText);
        }}
        autoCorrect={false}
        style={styles.input}
      />
      <NameListFileRow
        openingId={openingId}
        onPreview={(preview) => setResult({ preview, source: 'file' })}
      />
      {status && status.unfinishedCount > 0 && (
        <ReminderCard openingId={openingId} status={status} />
      )}
      <Sheet
        visible={result !== undefined}
        title={t('invitations.preview.title')}
        size="full"
        onClose={closePreview}
      >
        {result && (
          <PreviewPanel
            openingId={openingId}
            preview={result.preview}
            remainingCount={status?.remainingCount}
            onSent={(isComplete) => {
              if (isComplete && result.source === 'text') clearDraft();
              closePreview();
            }}
            onClose={closePreview}
          />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 160 },
});
