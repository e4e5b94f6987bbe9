import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { Analytics, AnalyticsScope } from './schemas.ts';
import { getAnalytics } from './service.ts';

export const analyticsRoutes: Route[] = [
  api.get(
    '/openings/:openingId/analytics',
    {
      operationId: 'getAnalytics',
      access: 'companyMember',
      topics: ['applications', 'openings'],
      params: z.object({ openingId: z.uuid() }),
      query: z.object({ scope: AnalyticsScope.default('opening') }),
      response: Analytics,
    },
    ({ dependencies, user, params, query }) =>
      getAnalytics(dependencies, user.companyId, params.openingId, query.scope),
  ),
];
