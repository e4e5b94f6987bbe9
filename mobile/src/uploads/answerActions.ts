import type { Interview } from '@spotlit/common/api';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '@/devices/DeviceAdapters';
import type { Files, LocalFile } from '@/devices/interfaces/files';

import { listUnanswered } from './interviewProgress';
import {
  getLocalAnswer,
  getLocalInterview,
  removeLocalInterview,
  scheduleWork,
  trackInterview,
  updateLocalAnswer,
  updateTake,
  type AnswerKey,
  type LocalTake,
} from './queueStore';

interface NewTake {
  userId: string;
  /** The camera's temporary file. */
  video: LocalFile;
  durationSeconds: number;
}

export async function deleteTakeFiles(files: Files, take: LocalTake | null): Promise<void> {
  const takeFiles = [take?.video, take?.thumbnail].filter((file) => !!file);
  // A file that cannot be deleted must not block the queue.
  await Promise.allSettled(takeFiles.map((file) => files.deleteFile(file)));
}

async function moveToUserFiles(files: Files, file: LocalFile, userId: string): Promise<LocalFile> {
  try {
    return await files.persistFile(file, userId);
  } finally {
    await files.deleteFile(file);
  }
}

/** The attempt is stored as interrupted until saveTake, so that a crash is counted too. */
export function beginAttempt(key: AnswerKey): void {
  const attemptCount = getLocalAnswer(key).attemptCount + 1;
  updateLocalAnswer(key, { attemptCount, problem: 'interrupted' });
}

/** Stores a completed recording for review, in place of the answer's earlier take. */
export async function saveTake(
  { files, recording }: DeviceAdapters,
  key: AnswerKey,
  { userId, video, durationSeconds }: NewTake,
): Promise<void> {
  const take: LocalTake = {
    takeId: randomUUID(),
    video: await moveToUserFiles(files, video, userId),
    thumbnail: null,
    durationSeconds,
    typedText: '',
    transcript: null,
    recognitionAttemptCount: 0,
    receivedBytes: 0,
  };
  if (!getLocalInterview(key.interviewId)) return deleteTakeFiles(files, take);
  const previous = getLocalAnswer(key);
  updateLocalAnswer(key, { take, takeCount: previous.takeCount + 1, problem: null });
  await deleteTakeFiles(files, previous.take);

  // An answer is complete without a thumbnail.
  const thumbnail = await recording.answerFiles
    .createThumbnail(take.video)
    .then((file) => moveToUserFiles(files, file, userId))
    .catch(() => null);
  updateTake(key, take.takeId, { thumbnail });
}

export function submitAnswer(key: AnswerKey): void {
  const { stage, take } = getLocalAnswer(key);
  if (stage !== 'draft' || !take) return;
  const text = take.typedText.trim();
  updateLocalAnswer(key, {
    stage: 'queued',
    problem: null,
    take: { ...take, typedText: '', transcript: text ? { source: 'typed', text } : null },
  });
  scheduleWork(key.interviewId, { failureCount: 0 });
}

export function requestFinish(interviewId: string): void {
  scheduleWork(interviewId, { isFinishRequested: true, failureCount: 0 });
}

export function requestRetry(interview: Interview): void {
  trackInterview(interview);
  const local = getLocalInterview(interview.id);
  const wasFinished = interview.finishedAt !== null || !!local?.isFinishRequested;
  scheduleWork(interview.id, {
    isRetryRequested: true,
    isFinishRequested: wasFinished && listUnanswered(interview, local).length === 0,
    failureCount: 0,
  });
}

/** Removes the interview from the queue, and its recordings from the phone. */
export async function discardLocalInterview(files: Files, interviewId: string): Promise<void> {
  const local = getLocalInterview(interviewId);
  if (!local) return;
  removeLocalInterview(interviewId);
  await Promise.all(Object.values(local.answers).map(({ take }) => deleteTakeFiles(files, take)));
}
