import type { Lesson } from '@spotlit/common/api';
import { invalidateTopics } from '@spotlit/common/api/queryClient';
import { getStartPosition } from '@spotlit/common/courses/progress';
import { useSaveLessonPosition } from '@spotlit/common/queries/courses';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';

const SAVE_INTERVAL_MS = 5000;

/**
 * Returns a function that records the position in a lesson. The position is sent on opening, every
 * few seconds while it changes, when the app is backgrounded and on leaving.
 */
export function usePositionSaver(courseId: string, lesson: Lesson): (position: number) => void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { mutateAsync } = useSaveLessonPosition(courseId);
  const position = useRef(getStartPosition(lesson));
  const savedPosition = useRef<number>(null);

  const savePosition = useEffectEvent(async (shouldRefetch: boolean) => {
    const body = { position: position.current };
    if (body.position !== savedPosition.current) {
      try {
        await mutateAsync({ path: { lessonId: lesson.id }, body });
        savedPosition.current = body.position;
      } catch {
        // savedPosition is unchanged, so the next interval sends it again.
        return;
      }
    }
    if (shouldRefetch) await invalidateTopics(queryClient, ['courses']);
  });

  useEffect(() => {
    if (!isForeground) return;
    void savePosition(false);
    const timer = setInterval(() => void savePosition(false), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void savePosition(true);
    };
  }, [isForeground]);

  return (newPosition) => {
    position.current = Math.min(Math.max(newPosition, 0), 1);
  };
}
