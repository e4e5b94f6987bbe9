import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { OpeningParams } from '../openings/schemas.ts';
import { exportApplications } from './export.ts';
import { getApplicationOverview, listApplications, listNewReports } from './listing.ts';
import {
  ApplicationFilter,
  ApplicationOverview,
  ApplicationSummary,
  NewReport,
} from './schemas.ts';

export const tableRoutes: Route[] = [
  api.get(
    '/openings/:openingId/applications',
    {
      operationId: 'listApplications',
      access: 'companyMember',
      topics: ['applications'],
      params: OpeningParams,
      query: ApplicationFilter.extend(PageQuery.shape),
      response: createPageSchema(ApplicationSummary),
    },
    ({ dependencies, user, params, query }) =>
      listApplications(dependencies, user.companyId, params.openingId, query),
  ),
  api.get(
    '/openings/:openingId/applications/overview',
    {
      operationId: 'getApplicationOverview',
      access: 'companyMember',
      topics: ['applications', 'openings'],
      params: OpeningParams,
      response: ApplicationOverview,
    },
    ({ dependencies, user, params }) =>
      getApplicationOverview(dependencies, user.companyId, params.openingId),
  ),
  api.get(
    '/openings/:openingId/applications/export',
    {
      operationId: 'exportApplications',
      summary: "The filtered table as CSV, in the user's language",
      access: 'companyMember',
      params: OpeningParams,
      query: ApplicationFilter,
      responseContentType: 'text/csv',
    },
    async ({ dependencies, user, params, query, response }) => {
      const csv = await exportApplications(dependencies, user, params.openingId, query);
      response.attachment('candidates.csv').send(csv);
    },
  ),
  api.get(
    '/new-reports',
    {
      operationId: 'listNewReports',
      summary: 'The reports that await a decision, newest first',
      access: 'companyMember',
      topics: ['applications'],
      query: PageQuery,
      response: createPageSchema(NewReport),
    },
    ({ dependencies, user, query }) => listNewReports(dependencies, user.companyId, query),
  ),
];
