import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Course,
  CourseCounts,
  CoursePage,
  ListCoursesData,
  ListMyCoursesData,
} from '../api/generated';
import {
  getCourseCountsOptions,
  getCourseOptions,
  listCoursesInfiniteOptions,
  listMyCoursesInfiniteOptions,
  saveLessonProgressMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function useCourses(query: ListCoursesData['query']): PagedQuery<CoursePage> {
  return useInfiniteQuery({ ...listCoursesInfiniteOptions({ query }), ...cursorPagination });
}

export function useMyCourses(query: ListMyCoursesData['query']): PagedQuery<CoursePage> {
  return useInfiniteQuery({ ...listMyCoursesInfiniteOptions({ query }), ...cursorPagination });
}

export function useCourseCounts(): UseQueryResult<CourseCounts> {
  return useQuery(getCourseCountsOptions());
}

export function useCourse(courseId: string): UseQueryResult<Course> {
  return useQuery(getCourseOptions({ path: { courseId } }));
}

export function useCompleteLesson(): ApiMutation<typeof saveLessonProgressMutation> {
  return useMutation({
    ...saveLessonProgressMutation(),
    meta: { invalidates: ['courses', 'points'] },
  });
}

/** Fails without a toast. The cached course gets the position at once, so resuming works offline. */
export function useSaveLessonPosition(
  courseId: string,
): ApiMutation<typeof saveLessonProgressMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveLessonProgressMutation(),
    meta: { hasInlineError: true },
    onMutate: ({ path: { lessonId }, body: { position } }) => {
      queryClient.setQueryData(
        getCourseOptions({ path: { courseId } }).queryKey,
        (course) =>
          course && {
            ...course,
            lastLessonId: lessonId,
            lessons: course.lessons.map((lesson) =>
              lesson.id === lessonId ? { ...lesson, position } : lesson,
            ),
          },
      );
    },
  });
}
