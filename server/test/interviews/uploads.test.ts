import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { startDevServer } from '../../dev/dev-server.ts';
import { readSampleMedia } from '../../dev/factories/interviews.ts';
import { answers } from '../../src/modules/interviews/tables.ts';
import { createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  answerAndFinish,
  getSettledInterview,
  postAction,
  SAMPLE_VIDEO,
  sendChunk,
  sendTranscript,
  startPractice,
  submitTake,
  uploadAnswer,
} from '../support/interviews.ts';
import { server, TEST_SETTINGS, useTestServer } from '../support/server.ts';

useTestServer();

const SPLIT_OFFSET = 6000;
const FIRST_CHUNK = { offset: 0, bytes: SAMPLE_VIDEO.subarray(0, SPLIT_OFFSET) };
const LAST_CHUNK = { offset: SPLIT_OFFSET, bytes: SAMPLE_VIDEO.subarray(SPLIT_OFFSET) };

async function startUpload(video = SAMPLE_VIDEO) {
  const candidate = await createCandidate();
  const interview = await startPractice(candidate);
  const [answer] = interview.answers;
  const takeId = await submitTake(candidate, answer, video);
  const sendAnswerChunk = (chunk) => sendChunk(candidate, answer, { takeId, ...chunk });
  return { candidate, interview, answer, takeId, sendAnswerChunk };
}

async function readStoredVideo(answer) {
  const [row] = await server.dependencies.db
    .select()
    .from(answers)
    .where(eq(answers.id, answer.id));
  return readFileSync(server.dependencies.videoStore.getPath(row.videoAssetId));
}

const countStoredFiles = () =>
  readdirSync(server.storageDirectory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  ).length;

async function cutConnectionInChunk({ candidate, answer, takeId }, { offset, bytes }) {
  const query = new URLSearchParams({ takeId, offset, sha256: hash('sha256', bytes) });
  const pending = createHttpRequest(`${server.url}/answers/${answer.id}/video?${query}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${candidate.token}`, 'content-length': bytes.length },
  });
  pending.write(bytes.subarray(0, 1000), () => setTimeout(() => pending.destroy(), 50));
  await once(pending, 'error');
}

test('a connection cut in mid-chunk still gives a byte-identical video', async () => {
  const upload = await startUpload();
  await upload.sendAnswerChunk(FIRST_CHUNK);
  await cutConnectionInChunk(upload, LAST_CHUNK);

  await getBody(upload.sendAnswerChunk(LAST_CHUNK));

  expect(await readStoredVideo(upload.answer)).toEqual(SAMPLE_VIDEO);
});

test('a repeated chunk still gives a byte-identical video', async () => {
  const { answer, sendAnswerChunk } = await startUpload();
  await Promise.all([sendAnswerChunk(FIRST_CHUNK), sendAnswerChunk(FIRST_CHUNK)]);

  await Promise.all([sendAnswerChunk(LAST_CHUNK), sendAnswerChunk(LAST_CHUNK)]);

  expect(await readStoredVideo(answer)).toEqual(SAMPLE_VIDEO);
});

test('a server restart still gives a byte-identical video', async () => {
  const { answer, sendAnswerChunk } = await startUpload();
  const { databaseUrl, storageDirectory } = server;
  for (const chunk of [FIRST_CHUNK, LAST_CHUNK]) {
    const process = await startDevServer({
      databaseUrl,
      storageDirectory,
      settings: TEST_SETTINGS,
    });
    await getBody(sendAnswerChunk({ ...chunk, url: process.url }));
    await process.stop();
  }

  expect(await readStoredVideo(answer)).toEqual(SAMPLE_VIDEO);
});

test('a wrong offset gets a 409 with the stored offset', async () => {
  const { sendAnswerChunk } = await startUpload();
  await sendAnswerChunk(FIRST_CHUNK);

  const { status, body } = await sendAnswerChunk(FIRST_CHUNK);

  expect([status, body.details]).toEqual([409, { receivedBytes: 6000 }]);
});

test('refuses a chunk that does not match its checksum', async () => {
  const { candidate, answer, takeId } = await startUpload();

  const { body } = await request(candidate)
    .post(`/answers/${answer.id}/video`)
    .query({ takeId, offset: 0, sha256: '0'.repeat(64) })
    .type('application/octet-stream')
    .send(FIRST_CHUNK.bytes);

  expect(body.code).toBe('upload_checksum_mismatch');
});

test('a chunk that the store fails to write is not acknowledged', async () => {
  const { candidate, interview, sendAnswerChunk } = await startUpload();
  vi.spyOn(server.dependencies.videoStore, 'writeChunk').mockRejectedValueOnce(
    new Error('disk full'),
  );

  await sendAnswerChunk(FIRST_CHUNK);

  expect((await getSettledInterview(candidate, interview)).answers[0].receivedBytes).toBe(0);
});

test.each([
  ['a text file', Buffer.from('this is not a video'), 'invalid_video'],
  ['an image', readSampleMedia('thumbnail.jpg'), 'invalid_video'],
  ['a truncated video', SAMPLE_VIDEO.subarray(0, 5000), 'invalid_video'],
  ['a 200 s video', readSampleMedia('answer-200s.mp4'), 'video_too_long'],
])('refuses %s', async (_name, bytes, code) => {
  const { sendAnswerChunk } = await startUpload(bytes);

  const { status, body } = await sendAnswerChunk({ bytes });

  expect([status, body.code]).toEqual([422, code]);
});

test('refuses a video over 100 MB before any chunk, and names the limit', async () => {
  const { candidate, answer } = await startUpload();
  const take = {
    takeId: randomUUID(),
    videoBytes: 2 ** 27,
    retakeUsed: false,
    interruptionCount: 0,
  };

  const { status, body } = await request(candidate).put(`/answers/${answer.id}/take`).send(take);

  expect([status, body.details.maxMegabytes]).toEqual([413, 100]);
});

test('after a refused video, Retry asks for that recording only', async () => {
  const bytes = Buffer.from('this is not a video');
  const { candidate, interview, sendAnswerChunk } = await startUpload(bytes);
  for (const answer of interview.answers.slice(1)) await uploadAnswer(candidate, answer);
  await postAction(candidate, interview, 'finish');
  await sendAnswerChunk({ bytes });

  const retried = await getBody(postAction(candidate, interview, 'retry'));

  expect(retried).toMatchObject({
    status: 'in_progress',
    answers: [{ takeId: null }, { hasVideo: true }, { hasVideo: true }],
  });
});

test('a complete video cannot be replaced', async () => {
  const { candidate, answer, sendAnswerChunk } = await startUpload();
  await sendAnswerChunk({ bytes: SAMPLE_VIDEO });

  await expect(submitTake(candidate, answer)).rejects.toThrow('answer_already_recorded');
});

test('a transcript that arrives before its video is scored with it', async () => {
  const { candidate, interview, answer, takeId, sendAnswerChunk } = await startUpload();
  await sendTranscript(candidate, answer, { takeId, source: 'device', text: 'I fixed it.' });

  await sendAnswerChunk({ bytes: SAMPLE_VIDEO });

  expect((await getSettledInterview(candidate, interview)).answers[0].isAssessed).toBe(true);
});

test('an upload to a deleted interview gets a 410', async () => {
  const { candidate, interview, sendAnswerChunk } = await startUpload();
  await request(candidate).delete(`/interviews/${interview.id}`);

  expect((await sendAnswerChunk(FIRST_CHUNK)).status).toBe(410);
});

test('deleting an interview removes its videos from the store', async () => {
  const candidate = await createCandidate();
  const interview = await answerAndFinish(candidate, await startPractice(candidate));
  const fileCount = countStoredFiles();

  await request(candidate).delete(`/interviews/${interview.id}`);

  await expect.poll(countStoredFiles).toBe(fileCount - 3);
});
