import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { decideApplications } from './decisions.ts';
import { getApplicationDetail } from './detail.ts';
import { rateApplication } from './human-review.ts';
import { findNextApplicationId } from './listing.ts';
import { addNote, deleteNote, listNotes } from './notes.ts';
import {
  ApplicationDetail,
  ApplicationFilter,
  DecisionChange,
  DecisionChanges,
  Note,
  NoteRequest,
  RatingRequest,
} from './schemas.ts';

const ApplicationParams = z.object({ applicationId: z.uuid() });
const MEMBER_ROUTE = { access: 'companyMember', params: ApplicationParams } as const;

export const reviewRoutes: Route[] = [
  api.post(
    '/decisions',
    {
      operationId: 'decideApplications',
      summary: 'Applies all changes or none. A stale decisionVersion gives a 409',
      access: 'companyMember',
      body: DecisionChanges,
      response: z.array(DecisionChange),
    },
    ({ dependencies, user, body }) =>
      decideApplications(
        dependencies,
        { companyId: user.companyId, userId: user.id },
        body.changes,
      ),
  ),
  api.get(
    '/applications/:applicationId',
    {
      ...MEMBER_ROUTE,
      operationId: 'getApplication',
      topics: ['applications'],
      response: ApplicationDetail,
    },
    ({ dependencies, user, params }) =>
      getApplicationDetail(dependencies, user, params.applicationId),
  ),
  api.get(
    '/applications/:applicationId/next',
    {
      ...MEMBER_ROUTE,
      operationId: 'getNextApplication',
      summary: 'The next application with a report, in the order of the filtered table',
      topics: ['applications'],
      query: ApplicationFilter,
      response: z.object({ applicationId: z.uuid().nullable() }),
    },
    async ({ dependencies, user, params, query }) => ({
      applicationId: await findNextApplicationId(
        dependencies,
        user.companyId,
        params.applicationId,
        query,
      ),
    }),
  ),
  api.put(
    '/applications/:applicationId/rating',
    { ...MEMBER_ROUTE, operationId: 'rateApplication', body: RatingRequest },
    ({ dependencies, user, params, body }) =>
      rateApplication(dependencies, user, params.applicationId, body.rating),
  ),
  api.get(
    '/applications/:applicationId/notes',
    {
      ...MEMBER_ROUTE,
      operationId: 'listApplicationNotes',
      topics: ['applications'],
      query: PageQuery,
      response: createPageSchema(Note),
    },
    ({ dependencies, user, params, query }) =>
      listNotes(dependencies, user, params.applicationId, query),
  ),
  api.post(
    '/applications/:applicationId/notes',
    { ...MEMBER_ROUTE, operationId: 'addApplicationNote', body: NoteRequest },
    ({ dependencies, user, params, body }) =>
      addNote(dependencies, user, params.applicationId, body),
  ),
  api.delete(
    '/applications/:applicationId/notes/:noteId',
    {
      operationId: 'deleteApplicationNote',
      access: 'companyMember',
      params: ApplicationParams.extend({ noteId: z.uuid() }),
    },
    ({ dependencies, user, params }) => deleteNote(dependencies, user, params),
  ),
];
