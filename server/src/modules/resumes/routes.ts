import { api, type Route } from '../../http/route.ts';
import { reviewResume } from './review.ts';
import { Resume, ResumeReview, ResumeSuggestionRequest, ResumeUpdate } from './schemas.ts';
import { getResume, saveResume } from './service.ts';

export const resumeRoutes: Route[] = [
  api.get(
    '/resume',
    { operationId: 'getResume', access: 'candidate', topics: ['resume'], response: Resume },
    ({ dependencies, user }) => getResume(dependencies, user.id),
  ),
  api.put(
    '/resume',
    { operationId: 'saveResume', access: 'candidate', body: ResumeUpdate, response: Resume },
    ({ dependencies, user, body }) => saveResume(dependencies, user.id, body),
  ),
  api.post(
    '/resume/review',
    {
      operationId: 'reviewResume',
      access: 'candidate',
      body: ResumeSuggestionRequest,
      response: ResumeReview,
    },
    ({ dependencies, user, body }) => reviewResume(dependencies, user.id, body),
  ),
];
