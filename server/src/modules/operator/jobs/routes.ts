import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../../http/pagination.ts';
import { api, type Route } from '../../../http/route.ts';
import { discardFailedJob, listFailedJobs, retryFailedJob } from './service.ts';

const FailedJob = z
  .object({
    id: z.uuid(),
    name: z.string(),
    payload: z.unknown(),
    error: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'FailedJob' });

const JobParams = z.object({ jobId: z.uuid() });

export const failedJobRoutes: Route[] = [
  api.get(
    '/operator/failed-jobs',
    {
      operationId: 'listFailedJobs',
      access: 'operator',
      topics: ['operations'],
      query: PageQuery,
      response: createPageSchema(FailedJob),
    },
    ({ dependencies, query }) => listFailedJobs(dependencies, query),
  ),
  api.post(
    '/operator/failed-jobs/:jobId/retry',
    { operationId: 'retryFailedJob', access: 'operator', params: JobParams },
    ({ dependencies, user, params }) => retryFailedJob(dependencies, user.id, params.jobId),
  ),
  api.delete(
    '/operator/failed-jobs/:jobId',
    { operationId: 'discardFailedJob', access: 'operator', params: JobParams },
    ({ dependencies, user, params }) => discardFailedJob(dependencies, user.id, params.jobId),
  ),
];
