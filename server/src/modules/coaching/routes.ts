import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { PositionSummary } from '../catalog/schemas.ts';
import { CoachingProgress, ReportCoaching } from './schemas.ts';
import { getProgress, getReportCoaching, listRecentPositions } from './service.ts';

export const coachingRoutes: Route[] = [
  api.get(
    '/coaching/progress',
    {
      operationId: 'getCoachingProgress',
      summary: 'Gives the trend of each competency, and the weakest one',
      access: 'candidate',
      topics: ['interviews', 'reports'],
      response: CoachingProgress,
    },
    ({ dependencies, user }) => getProgress(dependencies, user.id),
  ),
  api.get(
    '/coaching/recent-positions',
    {
      operationId: 'listRecentPositions',
      access: 'candidate',
      topics: ['interviews'],
      response: z.array(PositionSummary),
    },
    ({ dependencies, user }) => listRecentPositions(dependencies, user.id),
  ),
  api.get(
    '/reports/:reportId/coaching',
    {
      operationId: 'getReportCoaching',
      summary: 'Compares a report with the last attempt at its position',
      access: 'candidate',
      topics: ['reports'],
      params: z.object({ reportId: z.uuid() }),
      response: ReportCoaching,
    },
    ({ dependencies, user, params }) => getReportCoaching(dependencies, user.id, params.reportId),
  ),
];
