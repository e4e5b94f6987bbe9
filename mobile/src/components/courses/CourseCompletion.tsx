import type { Course } from '@spotlit/common/api';
import { colors, durations, radii, spacing, tones } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';

import { CoverImage } from './CoverImage';

interface CourseCompletionProps {
  course: Course;
  awardedPoints: number;
}

export function CourseCompletion({ course, awardedPoints }: CourseCompletionProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceAdapters();
  useEffect(() => void haptics.play('success'), [haptics]);

  return (
    <Screen
      glow
      contentStyle={styles.content}
      footer={
        <>
          <Button
            title={t('common.done')}
            onPress={() => router.dismissTo(`/courses/${course.id}`)}
          />
          {awardedPoints > 0 && (
            <Button
              variant="ghost"
              title={t('courses.completion.usePoints')}
              onPress={() => router.replace('/rewards')}
            />
          )}
        </>
      }
    >
      <Animated.View entering={ZoomIn.duration(durations.normal)}>
        <CoverImage cover={course.cover} style={styles.medal} />
        <View style={styles.check}>
          <Icon name="checkmark" size={28} />
        </View>
      </Animated.View>
      <Column gap="sm">
        <Text variant="display" role="heading" align="center">
          {t('courses.completion.title')}
        </Text>
        <Text color="secondary" align="center">
          {course.title}
        </Text>
      </Column>
      {awardedPoints > 0 && (
        <Animated.View
          entering={FadeInDown.delay(durations.fast).duration(durations.normal)}
          style={styles.points}
        >
          <Text variant="title" color="warning" role="alert">
            {t('courses.points', { count: awardedPoints })}
          </Text>
        </Animated.View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  medal: {
    width: 176,
    height: 176,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: tones.warning.text,
  },
  check: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  points: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.tint,
  },
});
