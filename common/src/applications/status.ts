import type { ApplicationDecision, ApplicationOverview, ApplicationStatus } from '../api/generated';
import type { Tone } from '../tokens';

/** The server's limit for one request. */
export const MAX_DECISION_COUNT = 100;

/** In the order of the status filter: what needs attention comes first. */
export const APPLICATION_STATUSES = [
  'completed',
  'shortlisted',
  'rejected',
  'started',
  'invited',
  'withdrawn',
] as const satisfies ApplicationStatus[];

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  invited: 'neutral',
  started: 'info',
  completed: 'brand',
  shortlisted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function getDecision(status: ApplicationStatus): ApplicationDecision | null {
  return status === 'shortlisted' || status === 'rejected' ? status : null;
}

export function getStatusCount(
  { statusCounts }: ApplicationOverview,
  status: ApplicationStatus,
): number {
  return statusCounts.find((entry) => entry.status === status)?.count ?? 0;
}
