import { z } from 'zod';
import { readBody, readBodyParts } from '../../http/request-body.ts';
import { api, type Route } from '../../http/route.ts';
import { changeAnswer } from '../../workflows/interview-progress.ts';
import { assertChecksum } from './chunk-checksum.ts';
import {
  Answer,
  ChunkQuery,
  MAX_CHUNK_BYTES,
  MAX_THUMBNAIL_BYTES,
  Take,
  TranscriptRequest,
} from './schemas.ts';
import { saveChunk, saveTake, saveThumbnail, saveTranscript } from './uploads.ts';

const ANSWER_CHANGE = {
  access: 'candidate',
  params: z.object({ answerId: z.uuid() }),
  response: Answer,
} as const;

export const answerRoutes: Route[] = [
  api.put(
    '/answers/:answerId/take',
    {
      ...ANSWER_CHANGE,
      operationId: 'submitTake',
      summary: 'Announces a recording. A repeated request returns how much of it has arrived',
      body: Take,
    },
    ({ dependencies, user, params, body }) =>
      changeAnswer(dependencies, user.id, params.answerId, (transaction, answer) =>
        saveTake(transaction, answer, body),
      ),
  ),
  api.post(
    '/answers/:answerId/video',
    {
      ...ANSWER_CHANGE,
      operationId: 'uploadVideoChunk',
      summary: 'Appends up to 1 MiB. A wrong offset gives a 409 with details.receivedBytes',
      query: ChunkQuery,
      requestContentType: 'application/octet-stream',
    },
    async ({ dependencies, user, params, query, request }) => {
      const parts = await readBodyParts(request, MAX_CHUNK_BYTES);
      await assertChecksum(parts, query.sha256);
      return changeAnswer(dependencies, user.id, params.answerId, (transaction, answer) =>
        saveChunk(transaction, answer, query, parts),
      );
    },
  ),
  api.put(
    '/answers/:answerId/thumbnail',
    {
      ...ANSWER_CHANGE,
      operationId: 'uploadThumbnail',
      summary: 'Stores a JPEG of up to 512 KiB',
      query: z.object({ takeId: z.uuid() }),
      requestContentType: 'application/octet-stream',
    },
    async ({ dependencies, user, params, query, request }) => {
      const bytes = await readBody(request, MAX_THUMBNAIL_BYTES);
      return changeAnswer(dependencies, user.id, params.answerId, (transaction, answer) =>
        saveThumbnail(transaction, answer, query.takeId, bytes),
      );
    },
  ),
  api.put(
    '/answers/:answerId/transcript',
    { ...ANSWER_CHANGE, operationId: 'submitTranscript', body: TranscriptRequest },
    ({ dependencies, user, params, body }) =>
      changeAnswer(dependencies, user.id, params.answerId, (transaction, answer) =>
        saveTranscript(transaction, answer, body),
      ),
  ),
];
