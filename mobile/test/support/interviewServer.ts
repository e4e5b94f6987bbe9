import type { Answer, Interview, Take, TranscriptRequest } from '@spotlit/common/api';
import { hash } from 'node:crypto';

import { stubApi, StubError, type RecordedRequest } from './api';

export const INTERVIEW_ID = 'interview-id';

export function buildAnswer(index: number, changes: Partial<Answer> = {}): Answer {
  return {
    id: `answer-${index + 1}`,
    index,
    question: `Text of question ${index + 1}`,
    competency: 'teamwork',
    isCustom: false,
    takeId: null,
    receivedBytes: 0,
    hasVideo: false,
    hasThumbnail: false,
    hasTranscript: false,
    isAssessed: false,
    retakeUsed: false,
    ...changes,
  };
}

export function buildUploadedAnswer(index: number): Answer {
  return buildAnswer(index, { takeId: `take-${index + 1}`, hasVideo: true, hasTranscript: true });
}

export function buildInterview(changes: Partial<Interview> = {}): Interview {
  return {
    id: INTERVIEW_ID,
    status: 'created',
    failureReason: null,
    language: 'en',
    position: { id: 'position-id', title: { en: 'Backend Developer', zh: '后端开发工程师' } },
    opening: null,
    company: null,
    questionCount: 3,
    reportId: null,
    score: null,
    startedAt: '2026-01-05T08:00:00.000Z',
    finishedAt: null,
    expiresAt: '2026-01-06T08:00:00.000Z',
    answers: [0, 1, 2].map((index) => buildAnswer(index)),
    hasServerTranscription: false,
    ...changes,
  };
}

type ChunkHandler = (store: () => Answer, request: RecordedRequest) => Answer | Promise<Answer>;

/** Stubs the interview operations with one interview that follows the server's upload rules. */
export function stubInterviewServer(changes: Partial<Interview> = {}) {
  const interview = buildInterview(changes);
  const videoBytes = new Map<string, number>();
  const server = {
    interview,
    videos: new Map<string, Buffer>(),
    /** Replace it to fail a chunk before or after `store` has saved it. */
    handleChunk: ((store) => store()) as ChunkHandler,
  };

  function advanceInterview(): Interview {
    const { answers, finishedAt, status } = interview;
    if (status !== 'failed' && status !== 'done') {
      const isUploaded = answers.every(({ hasVideo, hasTranscript }) => hasVideo && hasTranscript);
      if (finishedAt) interview.status = isUploaded ? 'scoring' : 'uploading';
      else if (answers.some(({ takeId }) => takeId)) interview.status = 'in_progress';
    }
    return structuredClone(interview);
  }

  function changeAnswer({ path }: RecordedRequest, answerChanges: Partial<Answer> = {}): Answer {
    if (interview.failureReason === 'expired') throw new StubError(409, 'interview_expired');
    const answer = interview.answers.find(({ id }) => id === path.answerId)!;
    Object.assign(answer, answerChanges);
    advanceInterview();
    return { ...answer };
  }

  function storeChunk(request: RecordedRequest): Answer {
    const { id, receivedBytes } = changeAnswer(request);
    const chunk = Buffer.from(request.body as ArrayBuffer);
    if (Number(request.query.offset) !== receivedBytes) {
      throw new StubError(409, 'upload_offset_mismatch', { receivedBytes });
    }
    if (hash('sha256', chunk) !== request.query.sha256) {
      throw new StubError(400, 'upload_checksum_mismatch');
    }
    const video = Buffer.concat([server.videos.get(id)!, chunk]);
    server.videos.set(id, video);
    const hasVideo = video.length === videoBytes.get(id);
    return changeAnswer(request, { receivedBytes: video.length, hasVideo });
  }

  stubApi('getInterview', () => structuredClone(interview));
  stubApi('submitTake', (request) => {
    const take = request.body as Take;
    const answer = changeAnswer(request);
    if (answer.takeId === take.takeId) return answer;
    if (answer.hasVideo) throw new StubError(409, 'answer_already_recorded');
    videoBytes.set(answer.id, take.videoBytes);
    server.videos.set(answer.id, Buffer.alloc(0));
    return changeAnswer(request, { takeId: take.takeId, receivedBytes: 0 });
  });
  stubApi('uploadVideoChunk', (request) => server.handleChunk(() => storeChunk(request), request));
  stubApi('uploadThumbnail', (request) => changeAnswer(request, { hasThumbnail: true }));
  stubApi('submitTranscript', (request) => {
    if ((request.body as TranscriptRequest).takeId !== changeAnswer(request).takeId) {
      throw new StubError(409, 'take_mismatch');
    }
    return changeAnswer(request, { hasTranscript: true });
  });
  stubApi('finishInterview', () => {
    if (interview.answers.some(({ takeId }) => !takeId))
      throw new StubError(409, 'answers_missing');
    interview.finishedAt ??= '2026-01-05T08:20:00.000Z';
    return advanceInterview();
  });
  stubApi('failInterviewUpload', () => {
    Object.assign(interview, { status: 'failed', failureReason: 'upload' });
    return advanceInterview();
  });
  stubApi('retryInterview', () => {
    if (interview.answers.some(({ takeId }) => !takeId)) interview.finishedAt = null;
    Object.assign(interview, { status: 'in_progress', failureReason: null });
    return advanceInterview();
  });
  return server;
}
