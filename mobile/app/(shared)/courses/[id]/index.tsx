import { findResumeLesson } from '@spotlit/common/courses/progress';
import { useCourse } from '@spotlit/common/queries/courses';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@spotlit/common/api/errors';

import { CourseOverview } from '@/components/courses/CourseOverview';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';

export default function CourseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const course = isApiError(query.error, 'course_not_found') ? undefined : query.data;
  const resumeLesson = course && findResumeLesson(course);

  return (
    <Screen
      header={
        <Header
          title={course ? t(`labels.courseCategory.${course.category}`) : t('courses.title')}
        />
      }
      onRefresh={query.refetch}
      footer={
        resumeLesson && (
          <Button
            icon="play"
            title={t(`courses.open.${course.status}`)}
            onPress={() => router.push(`/courses/${id}/lessons/${resumeLesson.id}`)}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={196} />
            <SkeletonList count={4} />
          </>
        }
      >
        {(data) => <CourseOverview course={data} />}
      </QueryState>
    </Screen>
  );
}
