import { useCourse } from '@spotlit/common/queries/courses';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@spotlit/common/api/errors';

import { CourseCompletion } from '@/components/courses/CourseCompletion';
import { LessonView } from '@/components/courses/LessonView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

export default function LessonScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  const query = useCourse(id);
  const [awardedPoints, setAwardedPoints] = useState<number>();
  const course = isApiError(query.error, 'course_not_found') ? undefined : query.data;
  const lesson = course?.lessons.find((item) => item.id === lessonId);

  if (course && awardedPoints !== undefined)
    return <CourseCompletion course={course} awardedPoints={awardedPoints} />;
  if (course && lesson)
    return (
      <LessonView
        key={lesson.id}
        course={course}
        lesson={lesson}
        onCourseComplete={setAwardedPoints}
      />
    );
  return (
    <Screen header={<Header title={t('courses.title')} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="school"
            title={t('courses.lesson.removed')}
            action={{
              label: t('courses.lesson.backToCourse'),
              onPress: () => router.dismissTo(`/courses/${id}`),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
