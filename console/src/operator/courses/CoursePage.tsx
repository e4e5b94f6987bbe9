import type { OperatorCourse } from '@spotlit/common/api';
import { useOperatorCourse, useSetCoursePublished } from '@spotlit/common/queries/operatorContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoBookOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirm';
import { Page } from '@/components/ui/Page';
import { EmptyState, QueryState } from '@/components/ui/states';
import { StatusChip } from '@/components/ui/StatusChip';
import { useLanguage } from '@/i18n/language';

import { CourseDialog } from './CourseDialog';
import { CoverImage } from './CoverImage';
import { LessonDialog } from './LessonDialog';
import { LessonTable } from './LessonTable';
import { PublicationChip } from './PublicationChip';

function CourseDetail({ course }: { course: OperatorCourse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const setPublished = useSetCoursePublished();
  const [dialog, setDialog] = useState<'course' | 'lesson'>();
  const { id: courseId, isPublished } = course;

  async function togglePublication(): Promise<void> {
    const isConfirmed =
      !isPublished ||
      (await requestConfirmation({
        title: t('operator.courses.unpublishTitle'),
        message: t('operator.courses.unpublishMessage'),
        confirmLabel: t('operator.courses.unpublish'),
        destructive: true,
      }));
    if (isConfirmed)
      setPublished.mutate({ path: { courseId }, body: { isPublished: !isPublished } });
  }

  return (
    <Page
      title={course.title[language]}
      backTo="/operator/courses"
      actions={
        <>
          <Button onClick={() => setDialog('course')}>{t('operator.courses.editCourse')}</Button>
          <Button
            variant={isPublished ? 'secondary' : 'primary'}
            disabled={course.lessonCount === 0}
            loading={setPublished.isPending}
            onClick={togglePublication}
          >
            {t(isPublished ? 'operator.courses.unpublish' : 'operator.courses.publish')}
          </Button>
        </>
      }
    >
      <div className="flex items-center gap-6">
        <CoverImage cover={course.cover} className="w-64 rounded-card" />
        <div className="max-w-2xl space-y-3">
          <div className="flex flex-wrap gap-2">
            <PublicationChip isPublished={isPublished} />
            <StatusChip label={t(`labels.courseCategory.${course.category}`)} />
            {course.competency && (
              <StatusChip tone="brand" label={t(`labels.competency.${course.competency}`)} />
            )}
            <StatusChip
              tone="warning"
              label={t('operator.courses.pointTotal', { count: course.points })}
            />
          </div>
          <p className="text-body wrap-anywhere text-secondary">{course.summary[language]}</p>
        </div>
      </div>
      <div className="mt-2 flex items-center justify-between">
        <h2 className="text-heading">{t('operator.courses.lessons')}</h2>
        <Button icon={IoAdd} onClick={() => setDialog('lesson')}>
          {t('operator.courses.addLesson')}
        </Button>
      </div>
      {course.lessonCount > 0 ? (
        <LessonTable course={course} />
      ) : (
        <EmptyState
          icon={IoBookOutline}
          title={t('operator.courses.noLessons')}
          message={t('operator.courses.noLessonsMessage')}
        />
      )}
      {dialog === 'course' && <CourseDialog course={course} onClose={() => setDialog(undefined)} />}
      {dialog === 'lesson' && (
        <LessonDialog courseId={courseId} onClose={() => setDialog(undefined)} />
      )}
    </Page>
  );
}

export function CoursePage(): ReactElement {
  const { courseId = '' } = useParams();
  const query = useOperatorCourse(courseId);
  return <QueryState query={query}>{(course) => <CourseDetail course={course} />}</QueryState>;
}
