import { useLatestInterviews } from '@spotlit/common/queries/interviews';
import { useUpcomingInvites } from '@spotlit/common/queries/invitations';
import { useCoachingProgress } from '@spotlit/common/queries/reports';
import { chooseNextAction, type NextAction } from '@spotlit/common/reports/nextAction';

import { getCombinedStatus, getFailureReason } from '@/uploads/interviewProgress';
import { useQueueStore } from '@/uploads/queueStore';

export const HOME_INTERVIEW_COUNT = 3;

/** Returns null during the first load. A query that fails or is offline counts as empty. */
export function useNextAction(): NextAction | null {
  const unfinished = useLatestInterviews('not_done', HOME_INTERVIEW_COUNT);
  const finished = useLatestInterviews('done', HOME_INTERVIEW_COUNT);
  const invites = useUpcomingInvites();
  const progress = useCoachingProgress();
  const localInterviews = useQueueStore(({ interviews }) => interviews);
  if ([unfinished, finished, invites, progress].some(({ isLoading }) => isLoading)) return null;

  return chooseNextAction({
    unfinishedInterviews: (unfinished.data?.items ?? []).map((interview) => ({
      ...interview,
      status: getCombinedStatus(interview, localInterviews[interview.id]),
      failureReason: getFailureReason(interview, localInterviews[interview.id]),
    })),
    invites: invites.data?.pages[0]?.items ?? [],
    focus: progress.data?.focus ?? null,
    // Unknown counts as true, so that a returning candidate is never called new.
    hasReport: finished.data?.items.length !== 0,
  });
}
