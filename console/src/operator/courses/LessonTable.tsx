import type { OperatorCourse, OperatorLesson } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import {
  useDeleteOperatorLesson,
  useMoveOperatorLesson,
} from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';

import { Button, IconButton } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { StatusChip } from '@/components/ui/StatusChip';
import { Table, type Column } from '@/components/ui/Table';
import { useLanguage } from '@/i18n/language';

import { createActionsColumn, FLEXIBLE_COLUMN, LocalizedCell } from '../components/cells';
import { LessonDialog } from './LessonDialog';
import { MediaDialog } from './MediaDialog';

export function LessonTable({
  course: { id: courseId, lessons },
}: {
  course: OperatorCourse;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const moveLesson = useMoveOperatorLesson();
  const deleteLesson = useDeleteOperatorLesson();
  const [dialog, setDialog] = useState<{ name: 'text' | 'media'; lessonId: string }>();
  const openLesson = lessons.find(({ id }) => id === dialog?.lessonId);

  function moveBy(lesson: OperatorLesson, offset: number): void {
    const index = lessons.indexOf(lesson) + offset;
    moveLesson.mutate({ path: { courseId, lessonId: lesson.id }, body: { index } });
  }

  async function confirmDeletion({ id: lessonId, title }: OperatorLesson): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('operator.courses.deleteLessonTitle', { name: title[language] }),
      message: t('operator.courses.deleteLessonMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteLesson.mutate({ path: { courseId, lessonId } });
  }

  const columns: Column<OperatorLesson>[] = [
    { header: '#', className: 'text-muted', renderCell: (lesson) => lessons.indexOf(lesson) + 1 },
    {
      header: t('operator.form.title'),
      className: FLEXIBLE_COLUMN,
      renderCell: ({ title }) => <LocalizedCell text={title} />,
    },
    {
      header: t('operator.type'),
      renderCell: ({ kind }) => (
        <StatusChip
          tone={kind === 'article' ? 'neutral' : 'info'}
          label={t(`labels.lessonKind.${kind}`)}
        />
      ),
    },
    {
      header: t('operator.courses.files'),
      className: 'min-w-40 whitespace-nowrap text-secondary',
      renderCell: ({ media }) =>
        media
          .map(
            (file) =>
              `${t(`labels.language.${file.language}`)} ${formatDuration(file.durationSeconds)}`,
          )
          .join(' · ') || '–',
    },
    createActionsColumn((lesson) => (
      <>
        <Button size="small" onClick={() => setDialog({ name: 'text', lessonId: lesson.id })}>
          {t('common.edit')}
        </Button>
        <Button size="small" onClick={() => setDialog({ name: 'media', lessonId: lesson.id })}>
          {t('operator.courses.media')}
        </Button>
        <IconButton
          icon={IoArrowUp}
          label={t('operator.courses.moveUp')}
          disabled={lesson === lessons.at(0)}
          onClick={() => moveBy(lesson, -1)}
        />
        <IconButton
          icon={IoArrowDown}
          label={t('operator.courses.moveDown')}
          disabled={lesson === lessons.at(-1)}
          onClick={() => moveBy(lesson, 1)}
        />
        <IconButton
          icon={IoTrashOutline}
          label={t('common.delete')}
          onClick={() => confirmDeletion(lesson)}
        />
      </>
    )),
  ];
  const OpenDialog = dialog?.name === 'media' ? MediaDialog : LessonDialog;

  return (
    <>
      <Table
        label={t('operator.courses.lessons')}
        columns={columns}
        rows={lessons}
        getRowKey={({ id }) => id}
      />
      {openLesson && (
        <OpenDialog courseId={courseId} lesson={openLesson} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}
