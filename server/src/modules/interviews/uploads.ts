import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError, HttpError, TooLargeError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { scheduleAssetRemoval } from '../files/service.ts';
import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
  type ChunkQuery,
  type Take,
  type TranscriptRequest,
} from './schemas.ts';
import { ASSESS_ANSWER, isReadyToAssess } from './state.ts';
import { answers, EMPTY_TAKE, type AnswerRow } from './tables.ts';
import { inspectVideo } from './video-inspection.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export interface AnswerUpdate {
  answer: AnswerRow;
  /** Thrown after the commit, because the refused take has to be cleared. */
  refusal?: HttpError;
}

export async function updateAnswer(
  { db }: Dependencies,
  answer: AnswerRow,
  changes: Partial<AnswerRow>,
): Promise<AnswerRow> {
  await db.update(answers).set(changes).where(eq(answers.id, answer.id));
  return { ...answer, ...changes };
}

async function saveAndAssessWhenReady(
  transaction: Dependencies,
  answer: AnswerRow,
  changes: Partial<AnswerRow>,
): Promise<AnswerUpdate> {
  const updatedAnswer = await updateAnswer(transaction, answer, changes);
  if (isReadyToAssess(updatedAnswer)) {
    await enqueueJob(transaction, ASSESS_ANSWER, { answerId: answer.id });
  }
  return { answer: updatedAnswer };
}

async function replaceTake(
  transaction: Dependencies,
  answer: AnswerRow,
  changes: Partial<AnswerRow> = {},
): Promise<AnswerRow> {
  await scheduleAssetRemoval(transaction, [answer.videoAssetId, answer.thumbnailAssetId]);
  return updateAnswer(transaction, answer, { ...EMPTY_TAKE, ...changes });
}

function assertCurrentTake(
  answer: AnswerRow,
  takeId: string,
): asserts answer is AnswerRow & { videoAssetId: string } {
  if (answer.takeId === takeId && answer.videoAssetId !== null) return;
  throw new ConflictError('take_mismatch', `takeId ${takeId} is not the answer's current take`);
}

/** Another take can replace this one only until its video is complete. */
export async function saveTake(
  transaction: Dependencies,
  answer: AnswerRow,
  take: Take,
): Promise<AnswerUpdate> {
  if (take.videoBytes > MAX_VIDEO_BYTES) throw new TooLargeError(MAX_VIDEO_BYTES);
  if (answer.takeId === take.takeId) return { answer };
  if (answer.durationSec !== null) {
    throw new ConflictError('answer_already_recorded', `answer ${answer.id} has a video`);
  }
  return {
    answer: await replaceTake(transaction, answer, { ...take, videoAssetId: randomUUID() }),
  };
}

async function acceptOrRefuseVideo(
  transaction: Dependencies,
  answer: AnswerRow,
  videoPath: string,
): Promise<AnswerUpdate> {
  const video = await inspectVideo(videoPath);
  if (video && video.durationSec <= MAX_VIDEO_SECONDS) {
    return saveAndAssessWhenReady(transaction, answer, {
      receivedBytes: answer.videoBytes,
      videoContentType: video.contentType,
      durationSec: video.durationSec,
    });
  }
  const refusal = video
    ? new HttpError(422, 'video_too_long', `duration exceeds ${MAX_VIDEO_SECONDS} s`, {
        maxSeconds: MAX_VIDEO_SECONDS,
      })
    : new HttpError(422, 'invalid_video', 'the file is not an MP4, QuickTime or WebM video');
  return { answer: await replaceTake(transaction, answer), refusal };
}

const getProgressUpdate = prepareOnce((db) =>
  db
    .update(answers)
    .set({ receivedBytes: sql`${sql.placeholder('receivedBytes')}` })
    .where(eq(answers.id, sql.placeholder('answerId')))
    .prepare('update_received_bytes'),
);

export async function saveChunk(
  transaction: Dependencies,
  answer: AnswerRow,
  { takeId, offset }: Omit<ChunkQuery, 'sha256'>,
  parts: Buffer[],
): Promise<AnswerUpdate> {
  assertCurrentTake(answer, takeId);
  const { db, videoStore } = transaction;
  const { receivedBytes, videoBytes, videoAssetId } = answer;
  if (offset !== receivedBytes) {
    const message = `offset ${offset} != receivedBytes ${receivedBytes}`;
    throw new ConflictError('upload_offset_mismatch', message, { receivedBytes });
  }
  const endOffset = parts.reduce((sum, part) => sum + part.length, offset);
  if (endOffset === offset || endOffset > videoBytes) {
    const message = `chunk from ${offset} to ${endOffset} does not fit videoBytes ${videoBytes}`;
    throw new BadRequestError('upload_size_mismatch', message);
  }

  await videoStore.writeChunk(videoAssetId, offset, parts);
  if (endOffset === videoBytes) {
    return acceptOrRefuseVideo(transaction, answer, videoStore.getPath(videoAssetId));
  }
  await getProgressUpdate(db).execute({ answerId: answer.id, receivedBytes: endOffset });
  return { answer: { ...answer, receivedBytes: endOffset } };
}

export async function saveThumbnail(
  transaction: Dependencies,
  answer: AnswerRow,
  takeId: string,
  bytes: Buffer,
): Promise<AnswerUpdate> {
  assertCurrentTake(answer, takeId);
  if (answer.thumbnailAssetId !== null) return { answer };
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(422, 'invalid_thumbnail', 'the file is not a JPEG image');
  }
  const thumbnailAssetId = randomUUID();
  await transaction.videoStore.write(thumbnailAssetId, bytes);
  return { answer: await updateAnswer(transaction, answer, { thumbnailAssetId }) };
}

/** The first transcript of a take stands, so a repeated request changes nothing. */
export async function saveTranscript(
  transaction: Dependencies,
  answer: AnswerRow,
  { takeId, source, text }: TranscriptRequest,
): Promise<AnswerUpdate> {
  assertCurrentTake(answer, takeId);
  if (answer.transcriptSource !== null) return { answer };
  // Empty text does not prove silence: the recognizer may have failed to read the file.
  const isAbsent = source === 'none' || text === '';
  return saveAndAssessWhenReady(transaction, answer, {
    transcript: isAbsent ? '' : text,
    transcriptSource: isAbsent ? 'none' : source,
  });
}
