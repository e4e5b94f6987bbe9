import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { blockCompany, listBlockedCompanies, listDownloaders, unblockCompany } from './blocks.ts';
import { editPoolProfile, getPoolProfile, joinPool, leavePool, pinReport } from './profile.ts';
import { listReportOptions } from './report-options.ts';
import { PoolDownloader, PoolProfile, PoolProfileUpdate, PoolReportOption } from './schemas.ts';

const CompanyParams = z.object({ companyId: z.uuid() });

export const candidateRoutes: Route[] = [
  api.get(
    '/pool/profile',
    {
      operationId: 'getPoolProfile',
      access: 'candidate',
      topics: ['pool', 'account'],
      response: PoolProfile,
    },
    ({ dependencies, user }) => getPoolProfile(dependencies, user),
  ),
  api.put(
    '/pool/profile',
    { operationId: 'updatePoolProfile', access: 'candidate', body: PoolProfileUpdate },
    ({ dependencies, user, body }) => editPoolProfile(dependencies, user.id, body),
  ),
  api.put(
    '/pool/membership',
    {
      operationId: 'joinPool',
      summary: 'Records the consent to the talent pool and publishes the card',
      access: 'candidate',
      body: PoolProfileUpdate,
    },
    ({ dependencies, user, body }) => joinPool(dependencies, user.id, body),
  ),
  api.delete(
    '/pool/membership',
    { operationId: 'leavePool', access: 'candidate' },
    ({ dependencies, user }) => leavePool(dependencies, user.id),
  ),
  api.get(
    '/pool/reports',
    {
      operationId: 'listPoolReportOptions',
      access: 'candidate',
      topics: ['reports'],
      query: PageQuery,
      response: createPageSchema(PoolReportOption),
    },
    ({ dependencies, user, query }) => listReportOptions(dependencies, user.id, query),
  ),
  api.put(
    '/pool/pinned-report',
    { operationId: 'pinPoolReport', access: 'candidate', body: z.object({ reportId: z.uuid() }) },
    ({ dependencies, user, body }) => pinReport(dependencies, user.id, body.reportId),
  ),
  api.get(
    '/pool/downloaders',
    {
      operationId: 'listPoolDownloaders',
      access: 'candidate',
      topics: ['pool'],
      query: PageQuery,
      response: createPageSchema(PoolDownloader),
    },
    ({ dependencies, user, query }) => listDownloaders(dependencies, user.id, query),
  ),
  api.get(
    '/pool/blocks',
    {
      operationId: 'listBlockedCompanies',
      access: 'candidate',
      topics: ['pool'],
      response: z.array(CompanySummary),
    },
    ({ dependencies, user }) => listBlockedCompanies(dependencies, user.id),
  ),
  api.put(
    '/pool/blocks/:companyId',
    { operationId: 'blockCompany', access: 'candidate', params: CompanyParams },
    ({ dependencies, user, params }) => blockCompany(dependencies, user.id, params.companyId),
  ),
  api.delete(
    '/pool/blocks/:companyId',
    { operationId: 'unblockCompany', access: 'candidate', params: CompanyParams },
    ({ dependencies, user, params }) => unblockCompany(dependencies, user.id, params.companyId),
  ),
];
