import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { requestHumanReview } from './human-review.ts';
import { getOwnApplication, listOwnApplications } from './own-applications.ts';
import { HumanReviewRequest, OwnApplication } from './schemas.ts';

export const candidateRoutes: Route[] = [
  api.get(
    '/me/applications',
    {
      operationId: 'listOwnApplications',
      access: 'candidate',
      topics: ['applications'],
      query: PageQuery,
      response: createPageSchema(OwnApplication),
    },
    ({ dependencies, user, query }) => listOwnApplications(dependencies, user.id, query),
  ),
  api.get(
    '/reports/:reportId/application',
    {
      operationId: 'getOwnApplication',
      access: 'candidate',
      topics: ['applications'],
      params: z.object({ reportId: z.uuid() }),
      response: OwnApplication,
    },
    ({ dependencies, user, params }) => getOwnApplication(dependencies, user.id, params.reportId),
  ),
  api.post(
    '/applications/:applicationId/review-request',
    {
      operationId: 'requestHumanReview',
      access: 'candidate',
      params: z.object({ applicationId: z.uuid() }),
      body: HumanReviewRequest,
    },
    ({ dependencies, user, params, body }) =>
      requestHumanReview(dependencies, user.id, params.applicationId, body.reason),
  ),
];
