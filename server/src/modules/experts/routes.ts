import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { ThreadParams, ThreadQuery } from '../chat/schemas.ts';
import { claimThread, closeThread, handOverThread } from './assignment.ts';
import { countQueue, listColleagues, listQueue } from './queue.ts';
import { Colleague, Handover, QueueItem } from './schemas.ts';

export const expertRoutes: Route[] = [
  api.get(
    '/expert/queue',
    {
      operationId: 'listExpertQueue',
      access: 'expert',
      topics: ['queue'],
      query: ThreadQuery,
      response: createPageSchema(QueueItem),
    },
    ({ dependencies, query }) => listQueue(dependencies, query),
  ),
  api.get(
    '/expert/queue/count',
    {
      operationId: 'countExpertQueue',
      access: 'expert',
      topics: ['queue'],
      response: z.object({ queuedCount: z.int() }),
    },
    ({ dependencies }) => countQueue(dependencies),
  ),
  api.get(
    '/expert/colleagues',
    {
      operationId: 'listExpertColleagues',
      access: 'expert',
      topics: ['queue'],
      response: z.array(Colleague),
    },
    ({ dependencies, user }) => listColleagues(dependencies, user.id),
  ),
  api.post(
    '/threads/:threadId/claim',
    { operationId: 'claimThread', access: 'expert', params: ThreadParams },
    ({ dependencies, user, params }) => claimThread(dependencies, user, params.threadId),
  ),
  api.post(
    '/threads/:threadId/handover',
    { operationId: 'handOverThread', access: 'expert', params: ThreadParams, body: Handover },
    ({ dependencies, user, params, body }) =>
      handOverThread(dependencies, user.id, params.threadId, body.expertId),
  ),
  api.post(
    '/threads/:threadId/close',
    { operationId: 'closeThread', access: 'expert', params: ThreadParams },
    ({ dependencies, user, params }) => closeThread(dependencies, user.id, params.threadId),
  ),
];
