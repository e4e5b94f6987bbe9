import { streamBody } from '../../http/request-body.ts';
import { api, type Route } from '../../http/route.ts';
import { UploadQuery } from '../files/schemas.ts';
import { MAX_ATTACHMENT_BYTES, sendStoredFile } from '../files/service.ts';
import { ResumeSections } from '../resumes/schemas.ts';
import { getAttachedFile, getAttachedResume, listMessages } from './history.ts';
import {
  MessageContent,
  MessagePage,
  MessageParams,
  MessageQuery,
  MessageReceipt,
  ThreadParams,
} from './schemas.ts';
import { sendFileMessage, sendMessage } from './sending.ts';

export const messageRoutes: Route[] = [
  api.get(
    '/threads/:threadId/messages',
    {
      operationId: 'listMessages',
      access: 'authenticated',
      topics: ['messages'],
      params: ThreadParams,
      query: MessageQuery,
      response: MessagePage,
    },
    ({ dependencies, user, params, query }) =>
      listMessages(dependencies, user, params.threadId, query),
  ),
  api.put(
    '/threads/:threadId/messages/:messageId',
    {
      operationId: 'sendMessage',
      access: 'authenticated',
      params: MessageParams,
      body: MessageContent,
      response: MessageReceipt,
    },
    ({ dependencies, user, params, body }) => sendMessage(dependencies, user, params, body),
  ),
  api.put(
    '/threads/:threadId/messages/:messageId/file',
    {
      operationId: 'sendFileMessage',
      access: 'authenticated',
      params: MessageParams,
      query: UploadQuery,
      requestContentType: 'application/octet-stream',
      response: MessageReceipt,
    },
    ({ dependencies, user, params, query, request }) =>
      sendFileMessage(dependencies, user, params, query, streamBody(request, MAX_ATTACHMENT_BYTES)),
  ),
  api.get(
    '/threads/:threadId/messages/:messageId/file',
    {
      operationId: 'getAttachedFile',
      access: 'signed',
      params: MessageParams,
      responseContentType: 'application/octet-stream',
    },
    async ({ dependencies, user, params, response }) =>
      sendStoredFile(dependencies, response, await getAttachedFile(dependencies, user, params)),
  ),
  api.get(
    '/threads/:threadId/messages/:messageId/resume',
    {
      operationId: 'getAttachedResume',
      access: 'authenticated',
      params: MessageParams,
      response: ResumeSections,
    },
    ({ dependencies, user, params }) => getAttachedResume(dependencies, user, params),
  ),
];
