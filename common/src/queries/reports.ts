import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CoachingProgress, Report, ReportCoaching } from '../api/generated';
import {
  getCoachingProgressOptions,
  getReportCoachingOptions,
  getReportOptions,
} from '../api/generated/@tanstack/react-query.gen';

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
