import { hash, randomUUID } from 'node:crypto';
import { getPositionId, readSampleMedia } from '../../dev/factories/interviews.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export const SAMPLE_VIDEO = readSampleMedia('answer-45s.mp4');

export function startPractice(candidate, options = {}) {
  const body = { positionId: getPositionId(), language: 'en', questionCount: 3, ...options };
  return getBody(request(candidate).post('/interviews').send(body));
}

export async function submitTake(candidate, answer, video = SAMPLE_VIDEO) {
  const takeId = randomUUID();
  const take = { takeId, videoBytes: video.length, retakeUsed: false, interruptionCount: 0 };
  await getBody(request(candidate).put(`/answers/${answer.id}/take`).send(take));
  return takeId;
}

export function sendChunk(candidate, answer, { takeId, offset = 0, bytes, url = server.url }) {
  return request(candidate, url)
    .post(`/answers/${answer.id}/video`)
    .query({ takeId, offset, sha256: hash('sha256', bytes) })
    .type('application/octet-stream')
    .send(bytes);
}

export function sendTranscript(candidate, answer, transcript) {
  return request(candidate).put(`/answers/${answer.id}/transcript`).send(transcript);
}

export async function uploadAnswer(candidate, answer, options = {}) {
  const { video = SAMPLE_VIDEO, source = 'device', text = 'I fixed the query.' } = options;
  const takeId = await submitTake(candidate, answer, video);
  await getBody(sendChunk(candidate, answer, { takeId, bytes: video }));
  await getBody(sendTranscript(candidate, answer, { takeId, source, text }));
}

export function postAction(candidate, interview, action) {
  return request(candidate).post(`/interviews/${interview.id}/${action}`);
}

/** Reads the interview once every job has run. */
export async function getSettledInterview(candidate, interview) {
  await waitForJobs(server.dependencies);
  return getBody(request(candidate).get(`/interviews/${interview.id}`));
}

/** Uploads every answer with the options at its index, finishes, and returns the interview. */
export async function answerAndFinish(candidate, interview, optionsByIndex = []) {
  for (const answer of interview.answers) {
    await uploadAnswer(candidate, answer, optionsByIndex[answer.index]);
  }
  await getBody(postAction(candidate, interview, 'finish'));
  return getSettledInterview(candidate, interview);
}

export async function createPracticeReport(candidate, optionsByIndex = []) {
  const questionCount = Math.max(3, optionsByIndex.length);
  const interview = await startPractice(candidate, { questionCount });
  const { reportId } = await answerAndFinish(candidate, interview, optionsByIndex);
  return getBody(request(candidate).get(`/reports/${reportId}`));
}
