import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ListOperatorCoursesData,
  ListOperatorCoursesResponse,
  ListOperatorPositionsData,
  ListOperatorPositionsResponse,
  ListOperatorQuestionsData,
  ListOperatorQuestionsResponse,
  OperatorCourse,
  OperatorPosition,
} from '../api/generated';
import {
  createOperatorPositionMutation,
  createOperatorQuestionMutation,
  deleteOperatorLessonMutation,
  editOperatorPositionMutation,
  editOperatorQuestionMutation,
  getOperatorCourseOptions,
  getOperatorPositionOptions,
  listOperatorCoursesInfiniteOptions,
  listOperatorPositionsInfiniteOptions,
  listOperatorQuestionsInfiniteOptions,
  moveOperatorLessonMutation,
  removeLessonMediaMutation,
  saveOperatorCourseMutation,
  saveOperatorLessonMutation,
  setCoursePublishedMutation,
  setPositionRetiredMutation,
  setQuestionRetiredMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';
import { OPERATOR_ACTION_META, OPERATOR_FORM_META } from './operatorMeta';

export function useOperatorPositions(
  query: ListOperatorPositionsData['query'],
): PagedQuery<ListOperatorPositionsResponse> {
  return useInfiniteQuery({
    ...listOperatorPositionsInfiniteOptions({ query }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });
}

export function useOperatorQuestions(
  query: ListOperatorQuestionsData['query'],
): PagedQuery<ListOperatorQuestionsResponse> {
  return useInfiniteQuery({
    ...listOperatorQuestionsInfiniteOptions({ query }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });
}

export function useOperatorCourses(
  query: ListOperatorCoursesData['query'],
): PagedQuery<ListOperatorCoursesResponse> {
  return useInfiniteQuery({
    ...listOperatorCoursesInfiniteOptions({ query }),
    ...cursorPagination,
    placeholderData: keepPreviousData,
  });
}

export function useOperatorPosition(positionId: string): UseQueryResult<OperatorPosition> {
  return useQuery(getOperatorPositionOptions({ path: { positionId } }));
}

export function useOperatorCourse(courseId: string): UseQueryResult<OperatorCourse> {
  return useQuery(getOperatorCourseOptions({ path: { courseId } }));
}

export function useCreateOperatorPosition(): ApiMutation<typeof createOperatorPositionMutation> {
  return useMutation({ ...createOperatorPositionMutation(), meta: OPERATOR_FORM_META });
}

export function useEditOperatorPosition(): ApiMutation<typeof editOperatorPositionMutation> {
  return useMutation({ ...editOperatorPositionMutation(), meta: OPERATOR_FORM_META });
}

export function useCreateOperatorQuestion(): ApiMutation<typeof createOperatorQuestionMutation> {
  return useMutation({ ...createOperatorQuestionMutation(), meta: OPERATOR_FORM_META });
}

export function useEditOperatorQuestion(): ApiMutation<typeof editOperatorQuestionMutation> {
  return useMutation({ ...editOperatorQuestionMutation(), meta: OPERATOR_FORM_META });
}

export function useSaveOperatorCourse(): ApiMutation<typeof saveOperatorCourseMutation> {
  return useMutation({ ...saveOperatorCourseMutation(), meta: OPERATOR_FORM_META });
}

export function useSaveOperatorLesson(): ApiMutation<typeof saveOperatorLessonMutation> {
  return useMutation({ ...saveOperatorLessonMutation(), meta: OPERATOR_FORM_META });
}

export function useSetPositionRetired(): ApiMutation<typeof setPositionRetiredMutation> {
  return useMutation({ ...setPositionRetiredMutation(), meta: OPERATOR_ACTION_META });
}

export function useSetQuestionRetired(): ApiMutation<typeof setQuestionRetiredMutation> {
  return useMutation({ ...setQuestionRetiredMutation(), meta: OPERATOR_ACTION_META });
}

export function useSetCoursePublished(): ApiMutation<typeof setCoursePublishedMutation> {
  return useMutation({ ...setCoursePublishedMutation(), meta: OPERATOR_ACTION_META });
}

export function useMoveOperatorLesson(): ApiMutation<typeof moveOperatorLessonMutation> {
  return useMutation({ ...moveOperatorLessonMutation(), meta: OPERATOR_ACTION_META });
}

export function useDeleteOperatorLesson(): ApiMutation<typeof deleteOperatorLessonMutation> {
  return useMutation({ ...deleteOperatorLessonMutation(), meta: OPERATOR_ACTION_META });
}

export function useRemoveLessonMedia(): ApiMutation<typeof removeLessonMediaMutation> {
  return useMutation({ ...removeLessonMediaMutation(), meta: OPERATOR_ACTION_META });
}
