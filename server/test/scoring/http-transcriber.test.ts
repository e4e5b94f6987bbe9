import { fileURLToPath } from 'node:url';
import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';
import { expect, test } from 'vitest';
import { createHttpTranscriber } from '../../src/adapters/http-transcriber.ts';
import { respondWithJson, startMockModelServer, TRANSPORT_FAILURES } from './mock-model-server.ts';

const getVideoPath = (name: string) => fileURLToPath(new URL(`videos/${name}`, import.meta.url));
const MP4_PATH = getVideoPath('answer.mp4');

async function captureForm(videoPath: string): Promise<FormData> {
  const { url, requests } = await startMockModelServer(respondWithJson({ text: '你好' }));
  await createHttpTranscriber({ url, model: 'speech-model' }).transcribe(videoPath, 'zh');
  const { body, headers } = requests[0]!;
  return new Response(body, { headers: { 'Content-Type': headers['content-type']! } }).formData();
}

test('returns the text on one line', async () => {
  const { url } = await startMockModelServer(respondWithJson({ text: ' I checked\n the log.\n' }));

  const transcript = await createHttpTranscriber({ url }).transcribe(MP4_PATH, 'en');

  expect(transcript).toBe('I checked the log.');
});

test.each([
  ['', '/v1/audio/transcriptions'],
  ['/v1/', '/v1/audio/transcriptions'],
  ['/inference', '/inference'],
])('resolves the URL path "%s" to %s', async (configuredPath, expectedPath) => {
  const { url, requests } = await startMockModelServer(respondWithJson({ text: '' }));

  await createHttpTranscriber({ url: url + configuredPath }).transcribe(MP4_PATH, 'en');

  expect(requests[0]?.path).toBe(expectedPath);
});

test('sends the model, the language and the response format', async () => {
  const form = await captureForm(MP4_PATH);

  expect(Object.fromEntries(form)).toMatchObject({
    model: 'speech-model',
    language: 'zh',
    response_format: 'json',
  });
});

test.each([
  ['answer.mp4', 'answer.m4a'],
  ['answer.mov', 'answer.m4a'],
  ['answer.webm', 'answer.webm'],
])('uploads only the audio of %s, as %s', async (videoName, expectedName) => {
  const file = (await captureForm(getVideoPath(videoName))).get('file') as File;

  const tracks = await new Input({
    source: new BlobSource(file),
    formats: ALL_FORMATS,
  }).getTracks();
  expect([file.name, ...tracks.map((track) => track.type)]).toEqual([expectedName, 'audio']);
});

test('rejects a video with no audio track', async () => {
  const { url } = await startMockModelServer(respondWithJson({ text: '' }));

  const result = createHttpTranscriber({ url }).transcribe(getVideoPath('no-audio.mp4'), 'en');

  await expect(result).rejects.toThrow('has no audio track');
});

test('rejects when the server does not answer before the timeout', async () => {
  const { url } = await startMockModelServer(() => {});

  const result = createHttpTranscriber({ url, timeoutMs: 50 }).transcribe(MP4_PATH, 'en');

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test.each(TRANSPORT_FAILURES)('rejects on $title', async ({ respond, expected }) => {
  const { url } = await startMockModelServer(respond);

  const result = createHttpTranscriber({ url }).transcribe(MP4_PATH, 'en');

  await expect(result).rejects.toMatchObject(expected);
});
