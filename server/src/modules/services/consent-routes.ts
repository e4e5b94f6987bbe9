import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { listCheckCandidates } from './candidates.ts';
import { answerConsentRequest } from './consent-answers.ts';
import { getConsentRequest, listConsentRequests, requestConsent } from './consent-requests.ts';
import {
  CheckCandidate,
  CheckCandidateQuery,
  ConsentAnswer,
  ConsentRequest,
  ConsentRequestParams,
  NewConsentRequest,
} from './schemas.ts';

export const consentRoutes: Route[] = [
  api.get(
    '/background-checks/candidates',
    {
      operationId: 'listCheckCandidates',
      access: 'companyMember',
      topics: ['applications', 'downloads'],
      query: CheckCandidateQuery,
      response: z.array(CheckCandidate),
    },
    ({ dependencies, user, query }) => listCheckCandidates(dependencies, user.companyId, query),
  ),
  api.post(
    '/background-checks/consent-requests',
    {
      operationId: 'requestConsent',
      access: 'companyMember',
      body: NewConsentRequest,
      response: ConsentRequest,
    },
    ({ dependencies, user, body }) => requestConsent(dependencies, user, body),
  ),
  api.get(
    '/background-checks/consent-requests',
    {
      operationId: 'listSentConsentRequests',
      access: 'companyMember',
      topics: ['consents'],
      query: PageQuery,
      response: createPageSchema(ConsentRequest),
    },
    ({ dependencies, user, query }) => listConsentRequests(dependencies, user, query),
  ),
  api.get(
    '/background-checks/consent-requests/:requestId',
    {
      operationId: 'getSentConsentRequest',
      access: 'companyMember',
      topics: ['consents'],
      params: ConsentRequestParams,
      response: ConsentRequest,
    },
    ({ dependencies, user, params }) => getConsentRequest(dependencies, user, params.requestId),
  ),
  api.get(
    '/consent-requests',
    {
      operationId: 'listConsentRequests',
      access: 'candidate',
      topics: ['consents'],
      query: PageQuery,
      response: createPageSchema(ConsentRequest),
    },
    ({ dependencies, user, query }) => listConsentRequests(dependencies, user, query),
  ),
  api.get(
    '/consent-requests/:requestId',
    {
      operationId: 'getConsentRequest',
      access: 'candidate',
      topics: ['consents'],
      params: ConsentRequestParams,
      response: ConsentRequest,
    },
    ({ dependencies, user, params }) => getConsentRequest(dependencies, user, params.requestId),
  ),
  api.put(
    '/consent-requests/:requestId/answer',
    {
      operationId: 'answerConsentRequest',
      access: 'candidate',
      params: ConsentRequestParams,
      body: z.object({ answer: ConsentAnswer }),
    },
    ({ dependencies, user, params, body }) =>
      answerConsentRequest(dependencies, user.id, params.requestId, body.answer),
  ),
];
