import type { InterviewStatus, InterviewSummary } from '@spotlit/common/api';

import { countLocalTakes, getCombinedStatus } from './interviewProgress';
import { useQueueStore, type LocalInterview } from './queueStore';

export function useLocalInterview(interviewId: string): LocalInterview | undefined {
  return useQueueStore(({ interviews }) => interviews[interviewId]);
}

/** The status to show in a list. For example, it is `uploading` after Finish while offline. */
export function useLocalInterviewStatus(interview: InterviewSummary): InterviewStatus {
  return useQueueStore(({ interviews }) => getCombinedStatus(interview, interviews[interview.id]));
}

/** The number of recorded answers that the server does not hold in full. */
export function useUnsentAnswerCount(): number {
  return useQueueStore(({ interviews }) =>
    Object.values(interviews).reduce((sum, local) => sum + countLocalTakes(local), 0),
  );
}
