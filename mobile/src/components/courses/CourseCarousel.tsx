import type { CourseSummary } from '@spotlit/common/api';
import { COVER_ASPECT_RATIO } from '@spotlit/common/courses/cover';
import { useCourses, useMyCourses } from '@spotlit/common/queries/courses';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

import { CourseStatus } from './CourseStatus';
import { CoverImage } from './CoverImage';

const COURSE_COUNT = 8;
const CARD_WIDTH = 228;
const COVER_HEIGHT = CARD_WIDTH / COVER_ASPECT_RATIO;
const TEXT_HEIGHT = 94;
const HORIZONTAL_PAN_THRESHOLD = 10;

function CarouselCard({ course }: { course: CourseSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      variant="secondary"
      style={styles.card}
      onPress={() => router.push(`/courses/${course.id}`)}
    >
      <CoverImage cover={course.cover} style={styles.cover} />
      <Column gap="xs" fill justify="space-between" style={styles.text}>
        <Column gap="xs">
          <Text variant="captionStrong" color="brand" numberOfLines={1}>
            {t(`labels.courseCategory.${course.category}`)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {course.title}
          </Text>
        </Column>
        <CourseStatus course={course} />
      </Column>
    </Card>
  );
}

/** The courses in progress, then unstarted ones from the top of the catalog. */
export function CourseCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const query = useCourses({});
  const startedCourses = useMyCourses({ status: 'in_progress' }).data?.pages[0]?.items ?? [];
  const newCourses =
    query.data?.pages[0]?.items.filter((course) => course.status === 'not_started') ?? [];
  // The two queries refetch separately, so one course can be in both for a moment.
  const coursesById = new Map(
    [...startedCourses, ...newCourses].map((course) => [course.id, course]),
  );
  const courses = [...coursesById.values()].slice(0, COURSE_COUNT);
  const height = COVER_HEIGHT + TEXT_HEIGHT * fontScale + 2 * spacing.md;

  if (query.data && courses.length === 0) return null;
  return (
    <Section
      title={t('courses.carousel')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/courses') }}
    >
      <QueryState query={query} compact skeleton={<Skeleton height={height} />}>
        {() => (
          <View style={styles.viewport}>
            <Carousel
              data={courses}
              loop={false}
              itemSize={CARD_WIDTH + spacing.md}
              style={{ width, height }}
              keyExtractor={(course) => course.id}
              // Without a threshold the carousel also takes the screen's vertical scrolling.
              onConfigurePanGesture={(gesture) => {
                gesture.activeOffsetX([-HORIZONTAL_PAN_THRESHOLD, HORIZONTAL_PAN_THRESHOLD]);
              }}
              renderItem={({ item }) => <CarouselCard course={item} />}
            />
          </View>
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -spacing.screen },
  card: { flex: 1, width: CARD_WIDTH, marginLeft: spacing.screen, padding: 0, gap: 0 },
  cover: { height: COVER_HEIGHT },
  text: { padding: spacing.md },
});
