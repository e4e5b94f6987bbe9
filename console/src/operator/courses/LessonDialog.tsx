import type { OperatorLesson } from '@spotlit/common/api';
import { useSaveOperatorLesson } from '@spotlit/common/queries/operatorContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../components/FormDialog';
import { LocalizedFields } from '../components/LocalizedFields';
import { EMPTY_TEXT } from '../components/options';
import { requireLocalizedText } from '../components/rules';
import { useDialogForm } from '../components/useDialogForm';
import { useRecordId } from '../components/useRecordId';

interface LessonDialogProps {
  courseId: string;
  lesson?: OperatorLesson;
  onClose: () => void;
}

export function LessonDialog({ courseId, lesson, onClose }: LessonDialogProps): ReactElement {
  const { t } = useTranslation();
  const lessonId = useRecordId(lesson);
  const saveLesson = useSaveOperatorLesson();
  const form = useDialogForm({
    initialValues: { title: lesson?.title ?? EMPTY_TEXT, body: lesson?.body ?? EMPTY_TEXT },
    rules: { title: requireLocalizedText(120), body: requireLocalizedText(20_000) },
    save: (body) => saveLesson.mutateAsync({ path: { courseId, lessonId }, body }),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      size="large"
      title={t(lesson ? 'operator.courses.editLesson' : 'operator.courses.addLesson')}
    >
      <LocalizedFields form={form} name="title" label={t('operator.form.title')} />
      <LocalizedFields form={form} name="body" label={t('operator.courses.text')} rows={16} />
      <p className="text-caption text-muted">{t('operator.courses.textHint')}</p>
    </FormDialog>
  );
}
