import { z } from 'zod';
import { createPageSchema } from '../../../http/pagination.ts';
import { api, type Route } from '../../../http/route.ts';
import { restoreCompany, searchCompanies, suspendCompany, verifyCompany } from './companies.ts';
import { listDisputes, resolveDispute } from './disputes.ts';
import {
  CompanyQuery,
  DisputeOutcome,
  DisputeQuery,
  OperatorCompany,
  OperatorDispute,
  Suspension,
  VerificationQuery,
} from './schemas.ts';

const CompanyParams = z.object({ companyId: z.uuid() });

export const companyRoutes: Route[] = [
  api.get(
    '/operator/companies',
    {
      operationId: 'listOperatorCompanies',
      access: 'operator',
      topics: ['operations'],
      query: CompanyQuery,
      response: createPageSchema(OperatorCompany),
    },
    ({ dependencies, query }) => searchCompanies(dependencies, query),
  ),
  api.put(
    '/operator/companies/:companyId/verification',
    {
      operationId: 'verifyCompany',
      access: 'operator',
      params: CompanyParams,
      query: VerificationQuery,
    },
    ({ dependencies, user, params, query }) =>
      verifyCompany(dependencies, user.id, params.companyId, query.reviewedName),
  ),
  api.put(
    '/operator/companies/:companyId/suspension',
    { operationId: 'suspendCompany', access: 'operator', params: CompanyParams, body: Suspension },
    ({ dependencies, user, params, body }) =>
      suspendCompany(dependencies, user.id, params.companyId, body),
  ),
  api.delete(
    '/operator/companies/:companyId/suspension',
    { operationId: 'restoreCompany', access: 'operator', params: CompanyParams },
    ({ dependencies, user, params }) => restoreCompany(dependencies, user.id, params.companyId),
  ),
  api.get(
    '/operator/disputes',
    {
      operationId: 'listDisputes',
      access: 'operator',
      topics: ['operations'],
      query: DisputeQuery,
      response: createPageSchema(OperatorDispute),
    },
    ({ dependencies, query }) => listDisputes(dependencies, query),
  ),
  api.put(
    '/operator/disputes/:disputeId/outcome',
    {
      operationId: 'resolveDispute',
      access: 'operator',
      params: z.object({ disputeId: z.uuid() }),
      body: z.object({ outcome: DisputeOutcome, reason: Suspension.shape.reason }),
    },
    ({ dependencies, user, params, body }) =>
      resolveDispute(dependencies, user.id, params.disputeId, body),
  ),
];
