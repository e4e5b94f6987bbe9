import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { decideApplications } from '../applications/decisions.ts';
import { PositionSummary } from '../catalog/schemas.ts';
import { listPositions } from '../catalog/service.ts';
import { InvitationRequest, InvitationResult } from '../invitations/schemas.ts';
import { inviteCandidates } from '../invitations/service.ts';
import {
  Opening,
  OpeningParams,
  OpeningQuery,
  OpeningRequest,
  OpeningSummary,
} from '../openings/schemas.ts';
import { createOpening, listOpenings } from '../openings/service.ts';
import { Report } from '../reports/view-schemas.ts';
import { ApplicationChanges, PartnerApplication, PartnerDecision } from './schemas.ts';
import { getPartnerApplication, getPartnerReport, listApplicationChanges } from './service.ts';

export const partnerRoutes: Route[] = [
  api.get(
    '/partner/v1/positions',
    { operationId: 'listPartnerPositions', access: 'partner', response: z.array(PositionSummary) },
    ({ dependencies }) => listPositions(dependencies),
  ),
  api.get(
    '/partner/v1/openings',
    {
      operationId: 'listPartnerOpenings',
      access: 'partner',
      query: OpeningQuery,
      response: createPageSchema(OpeningSummary),
    },
    ({ dependencies, user, query }) => listOpenings(dependencies, user.companyId, query),
  ),
  api.post(
    '/partner/v1/openings',
    {
      operationId: 'createPartnerOpening',
      access: 'partner',
      body: OpeningRequest,
      response: Opening,
    },
    ({ dependencies, user, body }) => createOpening(dependencies, user.companyId, body),
  ),
  api.post(
    '/partner/v1/openings/:openingId/invitations',
    {
      operationId: 'invitePartnerCandidates',
      access: 'partner',
      params: OpeningParams,
      body: InvitationRequest,
      response: InvitationResult,
    },
    ({ dependencies, user, params, body }) =>
      inviteCandidates(dependencies, user.companyId, params.openingId, body.invitees),
  ),
  api.get(
    '/partner/v1/applications',
    {
      operationId: 'listPartnerApplications',
      summary: 'Lists the applications that changed since the cursor, oldest change first',
      access: 'partner',
      query: PageQuery,
      response: ApplicationChanges,
    },
    ({ dependencies, user, query }) => listApplicationChanges(dependencies, user.companyId, query),
  ),
  api.put(
    '/partner/v1/applications/:applicationId/decision',
    {
      operationId: 'recordPartnerDecision',
      access: 'partner',
      params: z.object({ applicationId: z.uuid() }),
      body: PartnerDecision,
      response: PartnerApplication,
    },
    async ({ dependencies, user: { companyId }, params, body }) => {
      await decideApplications(dependencies, { companyId, userId: null }, [{ ...params, ...body }]);
      return getPartnerApplication(dependencies, companyId, params.applicationId);
    },
  ),
  api.get(
    '/partner/v1/reports/:reportId',
    {
      operationId: 'getPartnerReport',
      access: 'partner',
      params: z.object({ reportId: z.uuid() }),
      response: Report,
    },
    ({ dependencies, user, params }) =>
      getPartnerReport(dependencies, user.companyId, params.reportId),
  ),
];
