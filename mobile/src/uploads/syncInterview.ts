import {
  failInterviewUpload,
  finishInterview,
  getInterview,
  retryInterview,
  submitTranscript,
  type Answer,
  type Interview,
} from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';

import { discardLocalInterview } from './answerActions';
import {
  countLocalTakes,
  hasSpentRetries,
  isRetryPending,
  listQueuedTakes,
  type QueuedTake,
} from './interviewProgress';
import { getRequestOptions, type QueueContext } from './queueContext';
import { getLocalInterview, updateLocalInterview, type LocalInterview } from './queueStore';
import { announceTake, uploadAnswer } from './uploadAnswer';

const FREE_STATUSES = [401, 429, 503];

type InterviewOperation =
  typeof getInterview | typeof finishInterview | typeof retryInterview | typeof failInterviewUpload;

async function requestInterview(
  context: QueueContext,
  operation: InterviewOperation,
  interviewId: string,
): Promise<Interview> {
  const { data } = await operation({ ...getRequestOptions(context), path: { interviewId } });
  // Once the entry is gone, a late response could only overwrite a newer state.
  if (getLocalInterview(interviewId)) {
    context.onInterviewChange(data);
    updateLocalInterview(interviewId, { interview: data });
  }
  return data;
}

/** A video whose phone lost the transcript, to a reinstall for example, would block scoring. */
async function sendAbsentTranscripts(
  context: QueueContext,
  interview: Interview,
  local: LocalInterview,
): Promise<void> {
  for (const { id: answerId, takeId, hasVideo, hasTranscript } of interview.answers) {
    const isQueued = local.answers[answerId]?.stage === 'queued';
    if (!takeId || !hasVideo || hasTranscript || isQueued) continue;
    await submitTranscript({
      ...getRequestOptions(context),
      path: { answerId },
      body: { takeId, source: 'none', text: '' },
    });
  }
}

/** Finish needs every take announced, and precedes the videos so that the status is `uploading`. */
async function sendAnswers(
  context: QueueContext,
  interview: Interview,
  local: LocalInterview,
): Promise<void> {
  const uploads: [QueuedTake, Answer][] = [];
  for (const queued of listQueuedTakes(local)) {
    const answer =
      interview.answers.find(({ takeId }) => takeId === queued.take.takeId) ??
      (await announceTake(context, queued));
    if (answer) uploads.push([queued, answer]);
  }

  // A refused take withdraws the request.
  if (local.isFinishRequested && getLocalInterview(interview.id)?.isFinishRequested) {
    if (!interview.finishedAt) await requestInterview(context, finishInterview, interview.id);
    await sendAbsentTranscripts(context, interview, local);
  }
  for (const [queued, answer] of uploads) await uploadAnswer(context, queued, answer);
}

async function sendPendingWork(
  context: QueueContext,
  fetched: Interview,
  local: LocalInterview,
): Promise<boolean> {
  const interviewId = fetched.id;
  if (fetched.status === 'done') {
    if (getLocalInterview(interviewId)) context.onReportReady(fetched);
    await discardLocalInterview(context.files, interviewId);
    return false;
  }
  if (hasSpentRetries(local)) {
    if (fetched.status === 'uploading') {
      await requestInterview(context, failInterviewUpload, interviewId);
    }
    return false;
  }

  const interview = isRetryPending(fetched, local)
    ? await requestInterview(context, retryInterview, interviewId)
    : fetched;
  if (local.isRetryRequested) updateLocalInterview(interviewId, { isRetryRequested: false });
  if (interview.failureReason === 'expired') {
    const isUnchanged = getLocalInterview(interviewId)?.revision === local.revision;
    if (isUnchanged && countLocalTakes(local) === 0) {
      await discardLocalInterview(context.files, interviewId);
    }
    return false;
  }

  await sendAnswers(context, interview, local);
  updateLocalInterview(interviewId, { failureCount: 0 });
  // Polling finds the report even in the background, where the socket is closed.
  return local.isFinishRequested && interview.status !== 'failed';
}

function spendsRetry(context: QueueContext, error: unknown): boolean {
  if (context.signal.aborted || !context.isConnected()) return false;
  return !(isApiError(error) && FREE_STATUSES.includes(error.status ?? 0));
}

/** Sends the interview's pending work. Resolves to whether it must run again after a delay. */
export async function syncInterview(context: QueueContext, interviewId: string): Promise<boolean> {
  const local = getLocalInterview(interviewId);
  if (!local) return false;
  // A server that cannot even return the interview is unreachable, which counts as time offline.
  let isServerReachable = false;
  try {
    const interview = await requestInterview(context, getInterview, interviewId);
    isServerReachable = true;
    return await sendPendingWork(context, interview, local);
  } catch (error) {
    if (isApiError(error, 'interview_deleted')) {
      await discardLocalInterview(context.files, interviewId);
      return false;
    }
    if (isServerReachable && spendsRetry(context, error)) {
      const failureCount = (getLocalInterview(interviewId)?.failureCount ?? 0) + 1;
      updateLocalInterview(interviewId, { failureCount });
    }
    return true;
  }
}
