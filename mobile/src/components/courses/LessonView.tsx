import type { Course, Lesson } from '@spotlit/common/api';
import {
  findNextLesson,
  getCourseProgress,
  getStartPosition,
} from '@spotlit/common/courses/progress';
import { useCompleteLesson } from '@spotlit/common/queries/courses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollFade } from '@/components/ui/ScrollFade';
import { Text } from '@/components/ui/Text';

import { LessonPlayer } from './LessonPlayer';
import { LessonText } from './LessonText';
import { ResumingScrollView } from './ResumingScrollView';
import { usePositionSaver } from './usePositionSaver';

interface LessonViewProps {
  course: Course;
  lesson: Lesson;
  onCourseComplete: (awardedPoints: number) => void;
}

export function LessonView({ course, lesson, onCourseComplete }: LessonViewProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useCompleteLesson();
  const recordPosition = usePositionSaver(course.id, lesson);
  const index = course.lessons.indexOf(lesson);
  const nextLesson = findNextLesson(course.lessons, index);
  const isArticle = lesson.kind === 'article';
  // If an operator removes the last unfinished lesson, completing any other completes the course.
  const needsCompletion = !lesson.isCompleted || (!nextLesson && course.status !== 'completed');

  /** Resolves to true if this completed the course. A failure shows a toast and rejects. */
  async function completeLesson(): Promise<boolean> {
    const result = await mutateAsync({
      path: { lessonId: lesson.id },
      body: { position: 1, isCompleted: true },
    });
    recordPosition(1);
    if (result.hasCompletedCourse) onCourseComplete(result.awardedPoints);
    return result.hasCompletedCourse;
  }

  function completeOnPlaybackEnd(): void {
    // After a failure, the button still completes the lesson.
    completeLesson().catch(() => undefined);
  }

  async function continueCourse(): Promise<void> {
    if (needsCompletion && (await completeLesson())) return;
    if (nextLesson) router.replace(`/courses/${course.id}/lessons/${nextLesson.id}`);
    else router.dismissTo(`/courses/${course.id}`);
  }

  function getButtonTitle(): string {
    if (needsCompletion) return t(nextLesson ? 'courses.lesson.complete' : 'courses.lesson.finish');
    return t(nextLesson ? 'courses.lesson.next' : 'courses.lesson.backToCourse');
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('courses.lesson.number', { number: index + 1, total: course.lessons.length })}
          subtitle={course.title}
        />
      }
      toolbar={
        <ProgressBar
          height={4}
          progress={getCourseProgress(course)}
          label={t('courses.progress', {
            completed: course.completedLessonCount,
            total: course.lessonCount,
          })}
        />
      }
      footer={<Button title={getButtonTitle()} onPress={continueCourse} />}
    >
      <ResumingScrollView
        startPosition={isArticle ? getStartPosition(lesson) : 0}
        onPositionChange={isArticle ? recordPosition : undefined}
      >
        {lesson.mediaUrl && (
          <LessonPlayer
            course={course}
            lesson={lesson}
            mediaUrl={lesson.mediaUrl}
            onPositionChange={recordPosition}
            onEnd={completeOnPlaybackEnd}
          />
        )}
        <Text variant="title" role="heading">
          {lesson.title}
        </Text>
        <LessonText blocks={lesson.blocks} />
      </ResumingScrollView>
      <ScrollFade />
    </Screen>
  );
}
