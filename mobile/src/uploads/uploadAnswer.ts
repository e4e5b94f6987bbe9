import {
  submitTake,
  submitTranscript,
  uploadThumbnail,
  uploadVideoChunk,
  type Answer,
} from '@spotlit/common/api';
import { isApiError } from '@spotlit/common/api/errors';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { deleteTakeFiles } from './answerActions';
import type { QueuedTake } from './interviewProgress';
import { getRequestOptions, getTransferOptions, type QueueContext } from './queueContext';
import {
  getLocalAnswer,
  scheduleWork,
  updateLocalAnswer,
  updateLocalInterview,
  updateTake,
  EMPTY_ANSWER,
} from './queueStore';

const CHUNK_BYTES = 2 ** 20;
const REFUSAL_CODES = ['invalid_video', 'video_too_long', 'too_large'];

function isRefusal(error: unknown, codes: string[]): boolean {
  return isApiError(error) && codes.includes(error.code);
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function releaseTake({ files }: QueueContext, { key, take }: QueuedTake): Promise<void> {
  updateLocalAnswer(key, { stage: 'uploaded', take: null });
  await deleteTakeFiles(files, take);
}

/** Returns the question to the Room with its retake restored and its interruptions kept. */
async function discardTake({ files }: QueueContext, { key, take }: QueuedTake): Promise<void> {
  const { attemptCount, takeCount } = getLocalAnswer(key);
  updateLocalAnswer(key, {
    ...EMPTY_ANSWER,
    attemptCount: attemptCount - takeCount,
    problem: 'refused',
  });
  scheduleWork(key.interviewId, { isFinishRequested: false });
  await deleteTakeFiles(files, take);
}

/** Resolves to the server's answer, or to null if the server has no use for the take. */
export async function announceTake(
  context: QueueContext,
  queued: QueuedTake,
): Promise<Answer | null> {
  const { key, take } = queued;
  const { attemptCount, takeCount } = getLocalAnswer(key);
  try {
    const { data } = await submitTake({
      ...getRequestOptions(context),
      path: { answerId: key.answerId },
      body: {
        takeId: take.takeId,
        videoBytes: take.video.size,
        retakeUsed: takeCount > 1,
        interruptionCount: attemptCount - takeCount,
      },
    });
    return data;
  } catch (error) {
    if (isRefusal(error, ['answer_already_recorded'])) await releaseTake(context, queued);
    else if (isRefusal(error, REFUSAL_CODES)) await discardTake(context, queued);
    else throw error;
    return null;
  }
}

async function sendThumbnail(context: QueueContext, { key, take }: QueuedTake): Promise<void> {
  if (!take.thumbnail || !(await context.recording.answerFiles.hasFile(take.thumbnail))) return;
  try {
    await uploadThumbnail({
      ...getTransferOptions(context),
      body: await context.files.readBlob(take.thumbnail),
      path: { answerId: key.answerId },
      query: { takeId: take.takeId },
    });
  } catch (error) {
    if (!isRefusal(error, ['invalid_thumbnail', 'too_large'])) throw error;
  }
}

/** Resolves to the offset of the next chunk. */
async function sendChunk(
  context: QueueContext,
  { key, take }: QueuedTake,
  offset: number,
): Promise<number> {
  const length = Math.min(CHUNK_BYTES, take.video.size - offset);
  const bytes = await context.recording.answerFiles.readChunk(take.video, offset, length);
  try {
    const { data } = await uploadVideoChunk({
      ...getTransferOptions(context),
      // React Native cannot build a Blob from bytes, and axios accepts either.
      body: bytes as unknown as Blob,
      path: { answerId: key.answerId },
      query: { takeId: take.takeId, offset, sha256: await computeSha256(bytes) },
    });
    return data.receivedBytes;
  } catch (error) {
    // An earlier request for this chunk arrived, although its response did not.
    if (isApiError(error, 'upload_offset_mismatch')) return Number(error.details.receivedBytes);
    throw error;
  }
}

/** Resolves to false if the file is missing or the server refuses it. */
async function sendVideo(
  context: QueueContext,
  queued: QueuedTake,
  startOffset: number,
): Promise<boolean> {
  const { key, take } = queued;
  if (!(await context.recording.answerFiles.hasFile(take.video))) return false;
  try {
    let receivedBytes = startOffset;
    while (receivedBytes < take.video.size) {
      receivedBytes = await sendChunk(context, queued, receivedBytes);
      updateTake(key, take.takeId, { receivedBytes });
      updateLocalInterview(key.interviewId, { failureCount: 0 });
    }
    return true;
  } catch (error) {
    if (isRefusal(error, REFUSAL_CODES)) return false;
    throw error;
  }
}

/** Sends what the server's answer lacks, and deletes the files once it lacks nothing. */
export async function uploadAnswer(
  context: QueueContext,
  queued: QueuedTake,
  answer: Answer,
): Promise<void> {
  const { key, take } = queued;
  // Scoring does not wait for the thumbnail, so it goes first.
  if (!answer.hasThumbnail) await sendThumbnail(context, queued);
  const hasVideo = answer.hasVideo || (await sendVideo(context, queued, answer.receivedBytes));
  if (!hasVideo) return discardTake(context, queued);

  // The recognizer may have finished during the upload. If not, it schedules another run.
  const transcript = getLocalAnswer(key).take?.transcript;
  if (!transcript) return;
  await submitTranscript({
    ...getRequestOptions(context),
    path: { answerId: key.answerId },
    body: { takeId: take.takeId, ...transcript },
  });
  await releaseTake(context, queued);
}
