import type { Course, Lesson, LessonKind } from '@spotlit/common/api';
import { COVER_ASPECT_RATIO } from '@spotlit/common/courses/cover';
import {
  findResumeLesson,
  getCourseMinutes,
  getCourseProgress,
  roundToMinutes,
} from '@spotlit/common/courses/progress';
import { radii } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

import { CourseStatus } from './CourseStatus';
import { CoverImage } from './CoverImage';

const KIND_ICONS: Record<LessonKind, IconName> = {
  video: 'play',
  audio: 'headset',
  article: 'document-text',
};

export function CourseOverview({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const progressLabel = t('courses.progress', {
    completed: course.completedLessonCount,
    total: course.lessonCount,
  });
  const isCompleted = course.status === 'completed';
  const resumeLesson = course.status === 'in_progress' ? findResumeLesson(course) : undefined;

  const describeLesson = (lesson: Lesson) =>
    [
      t(`labels.lessonKind.${lesson.kind}`),
      t('courses.minutes', { minutes: roundToMinutes(lesson.durationSeconds) }),
      lesson.isCompleted && t('courses.lesson.done'),
      lesson === resumeLesson && t('courses.lesson.upNext'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <Column gap="lg">
        <CoverImage cover={course.cover} style={styles.cover} />
        <Column gap="sm">
          <Text variant="title" role="heading">
            {course.title}
          </Text>
          <Text color="secondary">{course.summary}</Text>
        </Column>
        <Row gap="sm" wrap>
          <StatusChip
            icon="time-outline"
            label={t('courses.minutes', { minutes: getCourseMinutes(course) })}
          />
          {course.competency && (
            <StatusChip
              tone="brand"
              icon="barbell"
              label={t(`labels.competency.${course.competency}`)}
            />
          )}
          {isCompleted && <CourseStatus course={course} />}
        </Row>
      </Column>

      <Card variant="secondary">
        <Text variant="label">{progressLabel}</Text>
        <ProgressBar
          progress={getCourseProgress(course)}
          label={progressLabel}
          tone={isCompleted ? 'success' : 'brand'}
        />
        {!isCompleted && course.points > 0 && (
          <Text variant="small" color="warning">
            {t('courses.reward', { count: course.points })}
          </Text>
        )}
      </Card>

      <Section title={t('courses.lessons')}>
        {course.lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            icon={lesson.isCompleted ? 'checkmark' : KIND_ICONS[lesson.kind]}
            tone={lesson.isCompleted ? 'success' : 'brand'}
            title={lesson.title}
            subtitle={describeLesson(lesson)}
            onPress={() => router.push(`/courses/${course.id}/lessons/${lesson.id}`)}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.card },
});
