import type { CourseSummary } from '@spotlit/common/api';
import { radii, spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

import { CourseStatus } from './CourseStatus';
import { CoverImage } from './CoverImage';

export function CourseRow({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      variant="secondary"
      style={styles.card}
      onPress={() => router.push(`/courses/${course.id}`)}
    >
      <CoverImage cover={course.cover} style={styles.cover} />
      <Column gap="xs" fill>
        <Text variant="captionStrong" color="brand">
          {t(`labels.courseCategory.${course.category}`)}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {course.title}
        </Text>
        <CourseStatus course={course} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  cover: { width: '27%', maxWidth: 96, aspectRatio: 1, borderRadius: radii.input },
});
