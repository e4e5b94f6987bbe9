import { MAX_NOTE_LENGTH } from '@spotlit/common/applications/feedback';
import { useAddApplicationNote } from '@spotlit/common/queries/applications';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/hooks/useDraft';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface NoteFormProps {
  applicationId: string;
  onClose: () => void;
}

function NoteForm({ applicationId, onClose }: NoteFormProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAddApplicationNote();
  // The id changes with the text: a retry adds no second note, and an edited retry is not dropped.
  const { draft, saveDraft, clearDraft } = useDraft<{ id: string; text: string }>(
    `note:${applicationId}`,
  );

  function saveNote(): void {
    if (!draft) return;
    mutate(
      { path: { applicationId }, body: draft },
      {
        onSuccess: () => {
          clearDraft();
          onClose();
        },
      },
    );
  }

  return (
    <>
      <TextField
        label={t('applications.notes.label')}
        placeholder={t('applications.notes.placeholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={draft?.text ?? ''}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={(text) => saveDraft({ id: randomUUID(), text })}
      />
      <Button
        title={t('common.save')}
        disabled={!draft?.text.trim()}
        loading={isPending}
        onPress={saveNote}
      />
    </>
  );
}

export function NoteSheet({
  visible,
  ...formProps
}: NoteFormProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('applications.notes.add')} onClose={formProps.onClose}>
      <NoteForm {...formProps} />
    </Sheet>
  );
}
