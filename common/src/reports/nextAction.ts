import type { CoachingFocus, InterviewSummary, UpcomingInvite } from '../api/generated';

export type NextAction =
  | { kind: 'resume' | 'retry' | 'processing'; interview: InterviewSummary }
  | { kind: 'invite'; invite: UpcomingInvite }
  | { kind: 'focus'; focus: CoachingFocus }
  | { kind: 'first' | 'practise' };

interface CandidateState {
  /** Newest first. */
  unfinishedInterviews: InterviewSummary[];
  invites: UpcomingInvite[];
  focus: CoachingFocus | null;
  hasReport: boolean;
}

/** A practice interview that expired was abandoned, and should not occupy Home for good. */
function isAbandoned({ failureReason, opening }: InterviewSummary): boolean {
  return failureReason === 'expired' && opening === null;
}

/** Work that can expire comes first, then an employer's invite, then practice. */
export function chooseNextAction(state: CandidateState): NextAction {
  const interview = state.unfinishedInterviews.find((candidate) => !isAbandoned(candidate));
  if (interview?.status === 'failed') return { kind: 'retry', interview };
  if (interview?.status === 'created' || interview?.status === 'in_progress') {
    return { kind: 'resume', interview };
  }
  if (interview) return { kind: 'processing', interview };

  const [invite] = state.invites;
  if (invite) return { kind: 'invite', invite };
  if (state.focus) return { kind: 'focus', focus: state.focus };
  return { kind: state.hasReport ? 'practise' : 'first' };
}
