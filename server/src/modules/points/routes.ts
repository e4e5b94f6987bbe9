import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { PointsEntry, PointsSummary } from './schemas.ts';
import { checkIn, getPointsSummary, listPointsEntries } from './service.ts';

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
  api.post(
    '/points/check-in',
    { operationId: 'checkIn', access: 'authenticated', response: PointsSummary },
    ({ dependencies, user }) => checkIn(dependencies, user.id),
  ),
  api.get(
    '/points/entries',
    {
      operationId: 'listPointsEntries',
      access: 'authenticated',
      topics: ['points'],
      query: PageQuery,
      response: createPageSchema(PointsEntry),
    },
    ({ dependencies, user, query }) => listPointsEntries(dependencies, user.id, query),
  ),
];
