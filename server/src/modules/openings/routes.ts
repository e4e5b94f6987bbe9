import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import {
  Opening,
  OpeningListItem,
  OpeningParams,
  OpeningQuery,
  OpeningRequest,
  OpeningStatus,
  OpeningUpdate,
} from './schemas.ts';
import {
  createOpening,
  getOpening,
  listOpenings,
  setOpeningStatus,
  updateOpening,
} from './service.ts';

export const openingRoutes: Route[] = [
  api.get(
    '/openings',
    {
      operationId: 'listOpenings',
      access: 'companyMember',
      topics: ['openings', 'applications'],
      query: OpeningQuery,
      response: createPageSchema(OpeningListItem),
    },
    ({ dependencies, user, query }) => listOpenings(dependencies, user.companyId, query),
  ),
  api.post(
    '/openings',
    {
      operationId: 'createOpening',
      access: 'companyMember',
      body: OpeningRequest,
      response: Opening,
    },
    ({ dependencies, user, body }) => createOpening(dependencies, user.companyId, body),
  ),
  api.get(
    '/openings/:openingId',
    {
      operationId: 'getOpening',
      access: 'companyMember',
      topics: ['openings'],
      params: OpeningParams,
      response: Opening,
    },
    ({ dependencies, user, params }) => getOpening(dependencies, user.companyId, params.openingId),
  ),
  api.put(
    '/openings/:openingId',
    {
      operationId: 'updateOpening',
      access: 'companyMember',
      params: OpeningParams,
      body: OpeningUpdate,
      response: Opening,
    },
    ({ dependencies, user, params, body }) =>
      updateOpening(dependencies, user.companyId, params.openingId, body),
  ),
  api.put(
    '/openings/:openingId/status',
    {
      operationId: 'setOpeningStatus',
      access: 'companyMember',
      params: OpeningParams,
      body: z.object({ status: OpeningStatus }),
      response: Opening,
    },
    ({ dependencies, user, params, body }) =>
      setOpeningStatus(dependencies, user.companyId, params.openingId, body.status),
  ),
];
