import type { ReactElement, ReactNode } from 'react';

import { bindField } from '@/components/ui/bindField';
import { TextArea } from '@/components/ui/fields';

import { FormDialog } from './FormDialog';
import { requireText } from './rules';
import { useDialogForm } from './useDialogForm';

const MAX_NOTE_LENGTH = 200;

interface NoteDialogProps {
  text: { title: string; message: string; noteLabel: string; submit: string; success: string };
  destructive?: boolean;
  save: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms an action that needs a reason or a tracking number. */
export function NoteDialog({
  text,
  destructive,
  save,
  onClose,
  children,
}: NoteDialogProps): ReactElement {
  const form = useDialogForm({
    initialValues: { note: '' },
    rules: { note: requireText(MAX_NOTE_LENGTH) },
    save: ({ note }) => save(note),
    successMessage: text.success,
    onClose,
  });
  return (
    <FormDialog
      form={form}
      size="small"
      title={text.title}
      description={text.message}
      submitLabel={text.submit}
      destructive={destructive}
    >
      <TextArea rows={2} label={text.noteLabel} {...bindField(form, 'note')} />
      {children}
    </FormDialog>
  );
}
