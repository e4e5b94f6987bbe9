import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { searchShareRecipients } from './recipients.ts';
import { ReportShare, SharedReport, ShareParams, ShareRecipient } from './schemas.ts';
import { listReportShares, listSharedReports, revokeShare, shareReport } from './service.ts';

export const shareRoutes: Route[] = [
  api.get(
    '/share-recipients',
    {
      operationId: 'searchShareRecipients',
      summary: 'Up to 20 companies by name or credit code, verified ones first',
      access: 'candidate',
      query: z.object({ search: z.string().trim().max(100).default('') }),
      response: z.array(ShareRecipient),
    },
    ({ dependencies, user, query }) => searchShareRecipients(dependencies, user.id, query.search),
  ),
  api.get(
    '/reports/:reportId/shares',
    {
      operationId: 'listReportShares',
      access: 'candidate',
      topics: ['shares'],
      params: ShareParams.pick({ reportId: true }),
      response: z.array(ReportShare),
    },
    ({ dependencies, user, params }) => listReportShares(dependencies, user.id, params.reportId),
  ),
  api.put(
    '/reports/:reportId/shares/:companyId',
    { operationId: 'shareReport', access: 'candidate', params: ShareParams },
    ({ dependencies, user, params }) => shareReport(dependencies, user.id, params),
  ),
  api.delete(
    '/reports/:reportId/shares/:companyId',
    { operationId: 'revokeReportShare', access: 'candidate', params: ShareParams },
    ({ dependencies, user, params }) => revokeShare(dependencies, user.id, params),
  ),
  api.get(
    '/shared-reports',
    {
      operationId: 'listSharedReports',
      access: 'companyMember',
      topics: ['shares'],
      query: PageQuery,
      response: createPageSchema(SharedReport),
    },
    ({ dependencies, user, query }) => listSharedReports(dependencies, user.companyId, query),
  ),
];
