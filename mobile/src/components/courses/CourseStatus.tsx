import type { CourseSummary } from '@spotlit/common/api';
import { getCourseMinutes, getCourseProgress } from '@spotlit/common/courses/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

/** A course's length and points, or the user's progress once they have started it. */
export function CourseStatus({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation();

  if (course.status === 'completed') {
    return (
      <StatusChip tone="success" icon="checkmark-circle" label={t('courses.status.completed')} />
    );
  }
  if (course.status === 'in_progress') {
    const label = t('courses.progress', {
      completed: course.completedLessonCount,
      total: course.lessonCount,
    });
    return (
      <Column gap="xs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <ProgressBar progress={getCourseProgress(course)} label={label} height={4} />
      </Column>
    );
  }
  return (
    <Row gap="sm" wrap style={styles.facts}>
      <Text variant="caption" color="muted">
        {t('courses.lessonCount', { count: course.lessonCount })}
        {' · '}
        {t('courses.minutes', { minutes: getCourseMinutes(course) })}
      </Text>
      {course.points > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('courses.points', { count: course.points })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: 0 } });
