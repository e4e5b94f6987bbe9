import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { readBody } from '../../http/request-body.ts';
import { api, type Route } from '../../http/route.ts';
import { MAX_IMPORT_BYTES } from '../../imports/read-table.ts';
import { OpeningParams } from '../openings/schemas.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { getInvite, listUpcomingInvites } from './invites.ts';
import { readNameListFile, readPastedNameList } from './name-list.ts';
import { sendInvitePage } from './page/invite-page.ts';
import { countUnfinished, remindCandidates } from './reminders.ts';
import {
  InvitationPreview,
  InvitationRequest,
  InvitationResult,
  InvitationStatus,
  Invite,
  InviteParams,
  UpcomingInvite,
} from './schemas.ts';
import { getDailyAllowance, inviteCandidates, previewInvitations } from './service.ts';

const employerRoutes: Route[] = [
  api.get(
    '/openings/:openingId/invitations/status',
    {
      operationId: 'getInvitationStatus',
      access: 'companyMember',
      topics: ['applications', 'company'],
      params: OpeningParams,
      response: InvitationStatus,
    },
    async ({ dependencies, user, params }) => {
      const opening = await getCompanyOpening(dependencies, user.companyId, params.openingId);
      return {
        ...(await getDailyAllowance(dependencies, user.companyId)),
        ...(await countUnfinished(dependencies, opening.id)),
      };
    },
  ),
  api.post(
    '/openings/:openingId/invitations/text-preview',
    {
      operationId: 'previewPastedInvitations',
      access: 'companyMember',
      params: OpeningParams,
      body: z.object({ text: z.string().max(300_000) }),
      response: InvitationPreview,
    },
    async ({ dependencies, user, params, body }) => {
      const opening = await getCompanyOpening(dependencies, user.companyId, params.openingId);
      return previewInvitations(dependencies, opening.id, await readPastedNameList(body.text));
    },
  ),
  api.post(
    '/openings/:openingId/invitations/file-preview',
    {
      operationId: 'previewInvitationFile',
      summary: 'Reads a CSV or xlsx name list. Stores and sends nothing.',
      access: 'companyMember',
      params: OpeningParams,
      requestContentType: 'application/octet-stream',
      response: InvitationPreview,
    },
    async ({ dependencies, user, params, request }) => {
      const opening = await getCompanyOpening(dependencies, user.companyId, params.openingId);
      const nameList = await readNameListFile(await readBody(request, MAX_IMPORT_BYTES));
      return previewInvitations(dependencies, opening.id, nameList);
    },
  ),
  api.post(
    '/openings/:openingId/invitations',
    {
      operationId: 'inviteCandidates',
      access: 'companyMember',
      params: OpeningParams,
      body: InvitationRequest,
      response: InvitationResult,
    },
    ({ dependencies, user, params, body }) =>
      inviteCandidates(dependencies, user.companyId, params.openingId, body.invitees),
  ),
  api.post(
    '/openings/:openingId/reminders',
    {
      operationId: 'remindCandidates',
      access: 'companyMember',
      params: OpeningParams,
      response: z.object({ sentCount: z.int() }),
    },
    ({ dependencies, user, params }) =>
      remindCandidates(dependencies, user.companyId, params.openingId),
  ),
];

const candidateRoutes: Route[] = [
  api.get(
    '/invites',
    {
      operationId: 'listUpcomingInvites',
      access: 'candidate',
      topics: ['applications'],
      query: PageQuery,
      response: createPageSchema(UpcomingInvite),
    },
    ({ dependencies, user, query }) => listUpcomingInvites(dependencies, user, query),
  ),
  api.get(
    '/invites/:inviteCode',
    {
      operationId: 'getInvite',
      access: 'candidate',
      topics: ['applications'],
      params: InviteParams,
      response: Invite,
    },
    ({ dependencies, user, params }) => getInvite(dependencies, user, params.inviteCode),
  ),
  api.get(
    '/invite/:inviteCode',
    {
      operationId: 'getInvitePage',
      summary: 'The web page behind an invite link.',
      access: 'public',
      params: InviteParams,
      responseContentType: 'text/html',
    },
    ({ dependencies, params, request, response }) =>
      sendInvitePage(dependencies, params.inviteCode, request, response),
  ),
];

export const invitationRoutes: Route[] = [...employerRoutes, ...candidateRoutes];
