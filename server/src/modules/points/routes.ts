import { api, type Route } from '../../http/route.ts';
import { PointsSummary } from './schemas.ts';
import { getPointsSummary } from './service.ts';

export const pointsRoutes: Route[] = [
  api.get(
    '/points',
    {
      operationId: 'getPoints',
      access: 'authenticated',
      topics: ['points'],
      response: PointsSummary,
    },
    ({ dependencies, user }) => getPointsSummary(dependencies, user.id),
  ),
];
