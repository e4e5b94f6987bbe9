import type { Language, OperatorLesson } from '@spotlit/common/api';
import { resolveApiUrl } from '@spotlit/common/api/client';
import { useRemoveLessonMedia } from '@spotlit/common/queries/operatorContent';
import { useUploadLessonMedia } from '@spotlit/common/queries/operatorFiles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { FileInput } from '@/components/ui/FileInput';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useLanguage } from '@/i18n/language';

import { LANGUAGES } from '../components/options';

const MAX_MEGABYTES = 500;

interface LessonProps {
  courseId: string;
  lesson: OperatorLesson;
}

function MediaSlot({
  courseId,
  lesson,
  language,
}: LessonProps & { language: Language }): ReactElement {
  const { t } = useTranslation();
  const upload = useUploadLessonMedia();
  const removeMedia = useRemoveLessonMedia();
  const [progress, setProgress] = useState(0);
  const path = { courseId, lessonId: lesson.id, language };
  const label = t(`operator.form.${language}`, { label: t('operator.courses.file') });
  const media = lesson.media.find((file) => file.language === language);
  const Player = lesson.kind === 'audio' ? 'audio' : 'video';

  function uploadFile(file: File): void {
    if (file.size > MAX_MEGABYTES * 2 ** 20) {
      return showToast(t('errors.too_large', { maxMegabytes: MAX_MEGABYTES }), { tone: 'danger' });
    }
    setProgress(0);
    // A toast also reports the result of an upload that outlasts the dialog.
    upload
      .mutateAsync({
        path,
        query: { name: file.name },
        body: file,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      })
      .then(() => showToast(t('operator.courses.uploaded', { name: file.name })), showErrorToast);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('operator.courses.removeFileTitle'),
      message: t('operator.courses.removeFileMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMedia.mutate({ path });
  }

  return (
    <section className="flex min-w-0 flex-col gap-3">
      <div className="flex h-9 items-center justify-between">
        <h3 className="font-semibold text-secondary">{label}</h3>
        {media && (
          <Button
            size="small"
            variant="ghost"
            loading={removeMedia.isPending}
            onClick={confirmRemoval}
          >
            {t('common.remove')}
          </Button>
        )}
      </div>
      <div className="flex aspect-video flex-col justify-center overflow-hidden rounded-card bg-surface-secondary text-center text-muted">
        {upload.isPending && (
          <div className="space-y-3 px-10">
            <p>{t('operator.courses.uploading')}</p>
            <ProgressBar progress={progress} label={t('operator.courses.uploading')} />
          </div>
        )}
        {!upload.isPending && media && (
          <Player
            controls
            preload="metadata"
            aria-label={label}
            src={resolveApiUrl(media.url)}
            className="max-h-full w-full"
          />
        )}
        {!upload.isPending && !media && <p>{t('operator.courses.noFile')}</p>}
      </div>
      <FileInput
        label={t('operator.courses.upload', { label })}
        accept=".mp4,.mov,.m4a,.mp3,.wav"
        hint={t('operator.courses.mediaHint', { maxMegabytes: MAX_MEGABYTES })}
        disabled={upload.isPending}
        onSelect={uploadFile}
      />
    </section>
  );
}

export function MediaDialog({
  onClose,
  ...lessonProps
}: LessonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = lessonProps.lesson.title[useLanguage()];
  return (
    <Dialog size="large" title={title} onClose={onClose}>
      <Notice>{t('operator.courses.mediaNotice')}</Notice>
      <div className="grid grid-cols-2 gap-5">
        {LANGUAGES.map((language) => (
          <MediaSlot key={language} language={language} {...lessonProps} />
        ))}
      </div>
      <DialogActions>
        <Button onClick={onClose}>{t('common.done')}</Button>
      </DialogActions>
    </Dialog>
  );
}
