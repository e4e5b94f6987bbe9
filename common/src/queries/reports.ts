import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  CoachingProgress,
  ListInterviewsResponse,
  Report,
  ReportCoaching,
} from '../api/generated';
import {
  getCoachingProgressOptions,
  getReportCoachingOptions,
  getReportOptions,
  listInterviewsInfiniteOptions,
  listInterviewsOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type PagedQuery } from '../api/queryClient';

export function useReport(reportId: string): UseQueryResult<Report> {
  return useQuery(getReportOptions({ path: { reportId } }));
}

/** Only for the report's candidate. */
export function useReportCoaching(reportId: string): UseQueryResult<ReportCoaching> {
  return useQuery(getReportCoachingOptions({ path: { reportId } }));
}

export function useCoachingProgress(): UseQueryResult<CoachingProgress> {
  return useQuery(getCoachingProgressOptions());
}

/** The candidate's interviews in every state, newest first. */
export function useInterviewHistory(): PagedQuery<ListInterviewsResponse> {
  return useInfiniteQuery({
    ...listInterviewsInfiniteOptions(),
    ...cursorPagination,
  });
}

export function useLatestInterviews(
  filter: 'done' | 'not_done',
  limit: number,
): UseQueryResult<ListInterviewsResponse> {
  return useQuery(listInterviewsOptions({ query: { filter, limit } }));
}
