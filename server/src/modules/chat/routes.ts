import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { markThreadRead } from './history.ts';
import { messageRoutes } from './message-routes.ts';
import { askExpert, requestResumeCoaching } from './requests.ts';
import {
  ExpertQuestion,
  ReadMarker,
  ResumeCoachingRequest,
  Thread,
  ThreadParams,
  ThreadQuery,
} from './schemas.ts';
import { countUnreadMessages, getThread, getThreadPresence, listThreads } from './thread-list.ts';

export const chatRoutes: Route[] = [
  api.get(
    '/threads',
    {
      operationId: 'listThreads',
      access: 'authenticated',
      topics: ['threads', 'messages'],
      query: ThreadQuery,
      response: createPageSchema(Thread),
    },
    ({ dependencies, user, query }) => listThreads(dependencies, user, query),
  ),
  api.post(
    '/threads',
    { operationId: 'askExpert', access: 'authenticated', body: ExpertQuestion, response: Thread },
    ({ dependencies, user, body }) => askExpert(dependencies, user, body),
  ),
  api.post(
    '/resume/coaching-requests',
    {
      operationId: 'requestResumeCoaching',
      access: 'candidate',
      body: ResumeCoachingRequest,
      response: Thread,
    },
    ({ dependencies, user, body }) => requestResumeCoaching(dependencies, user, body),
  ),
  api.get(
    '/threads/unread-count',
    {
      operationId: 'countUnreadMessages',
      access: 'authenticated',
      topics: ['threads', 'messages'],
      response: z.object({ unreadCount: z.int() }),
    },
    ({ dependencies, user }) => countUnreadMessages(dependencies, user),
  ),
  api.get(
    '/threads/:threadId',
    {
      operationId: 'getThread',
      access: 'authenticated',
      topics: ['threads'],
      params: ThreadParams,
      response: Thread,
    },
    ({ dependencies, user, params }) => getThread(dependencies, user, params.threadId),
  ),
  api.get(
    '/threads/:threadId/presence',
    {
      operationId: 'getThreadPresence',
      access: 'authenticated',
      topics: ['threads'],
      params: ThreadParams,
      response: z.object({ isExpertOnline: z.boolean() }),
    },
    ({ dependencies, user, params }) => getThreadPresence(dependencies, user, params.threadId),
  ),
  api.put(
    '/threads/:threadId/read',
    {
      operationId: 'markThreadRead',
      access: 'authenticated',
      params: ThreadParams,
      body: ReadMarker,
    },
    ({ dependencies, user, params, body }) =>
      markThreadRead(dependencies, user, params.threadId, body.sequence),
  ),
  ...messageRoutes,
];
