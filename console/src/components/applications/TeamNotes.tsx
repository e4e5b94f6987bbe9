import type { ApplicationNote } from '@spotlit/common/api';
import { MAX_NOTE_LENGTH } from '@spotlit/common/applications/feedback';
import {
  useAddApplicationNote,
  useApplicationNotes,
  useDeleteApplicationNote,
} from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/confirm';
import { TextArea } from '@/components/ui/fields';
import { QueryState } from '@/components/ui/states';
import { useDraft } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface TeamNotesProps {
  applicationId: string;
}

function NoteForm({ applicationId }: TeamNotesProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useAddApplicationNote();
  // The id changes with the text: a retry adds no second note, and an edited retry is not dropped.
  const [draft, setDraft] = useDraft<{ id: string; text: string }>(`note:${applicationId}`);

  async function saveNote(): Promise<void> {
    if (!draft) return;
    const isSaved = await mutateAsync({ path: { applicationId }, body: draft }).then(
      () => true,
      () => false,
    );
    if (isSaved) setDraft(undefined);
  }

  return (
    <div className="flex flex-col gap-2">
      <TextArea
        hideLabel
        rows={2}
        label={t('applications.notes.label')}
        placeholder={t('applications.notes.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        readOnly={isPending}
        value={draft?.text ?? ''}
        error={error ? getErrorMessage(error) : undefined}
        onChange={(event) => setDraft({ id: crypto.randomUUID(), text: event.target.value })}
      />
      <Button
        size="small"
        className="self-end"
        disabled={!draft?.text.trim()}
        loading={isPending}
        onClick={saveNote}
      >
        {t('applications.notes.add')}
      </Button>
    </div>
  );
}

function Note({ applicationId, note }: TeamNotesProps & { note: ApplicationNote }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const deleteNote = useDeleteApplicationNote();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('applications.notes.deleteTitle'),
      message: t('applications.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteNote.mutate({ path: { applicationId, noteId: note.id } });
  }

  return (
    <div className="flex items-start gap-2 border-t border-line pt-3">
      <div className="min-w-0 flex-1">
        <p className="text-caption text-muted">
          {note.author.displayName ?? t('applications.detail.formerColleague')} ·{' '}
          {formatRelativeTime(note.createdAt)}
        </p>
        <p className="whitespace-pre-line">{note.text}</p>
      </div>
      {note.isOwn && (
        <IconButton
          icon={IoTrashOutline}
          label={t('applications.notes.delete')}
          onClick={confirmDeletion}
        />
      )}
    </div>
  );
}

export function TeamNotes({ applicationId }: TeamNotesProps): ReactElement {
  const { t } = useTranslation();
  const query = useApplicationNotes(applicationId);
  return (
    <Card title={t('applications.notes.title')} description={t('applications.notes.description')}>
      <NoteForm applicationId={applicationId} />
      <QueryState query={query}>
        {({ pages }) =>
          pages
            .flatMap((page) => page.items)
            .map((note) => <Note key={note.id} applicationId={applicationId} note={note} />)
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          size="small"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('applications.notes.showOlder')}
        </Button>
      )}
    </Card>
  );
}
