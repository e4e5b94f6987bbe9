import { z } from 'zod';
import { Language } from '../../domain/language.ts';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { deleteInterview } from '../../workflows/delete-interview.ts';
import {
  failInterviewUpload,
  finishInterview,
  retryInterview,
} from '../../workflows/interview-progress.ts';
import { startOpeningInterview } from '../../workflows/start-opening-interview.ts';
import { startPracticeInterview } from './creation.ts';
import { Interview, InterviewSummary, PracticeRequest } from './schemas.ts';
import { getInterview, listInterviews } from './service.ts';

const InterviewParams = z.object({ interviewId: z.uuid() });

const TRANSITION = { access: 'candidate', params: InterviewParams, response: Interview } as const;

export const interviewRoutes: Route[] = [
  api.post(
    '/interviews',
    {
      operationId: 'startPracticeInterview',
      summary: 'Starts a practice interview, or resumes an unfinished one with the same options',
      access: 'candidate',
      body: PracticeRequest,
      response: Interview,
    },
    async ({ dependencies, user, body }) =>
      getInterview(
        dependencies,
        user.id,
        await startPracticeInterview(dependencies, user.id, body),
      ),
  ),
  api.post(
    '/invites/:inviteCode/interview',
    {
      operationId: 'startOpeningInterview',
      summary: "Starts the candidate's one attempt at an opening, or resumes it",
      access: 'candidate',
      params: z.object({ inviteCode: z.string().max(32) }),
      body: z.object({ language: Language.optional() }),
      response: Interview,
    },
    async ({ dependencies, user, params, body }) => {
      const id = await startOpeningInterview(dependencies, user, params.inviteCode, body.language);
      return getInterview(dependencies, user.id, id);
    },
  ),
  api.get(
    '/interviews',
    {
      operationId: 'listInterviews',
      access: 'candidate',
      topics: ['interviews'],
      query: PageQuery.extend({ filter: z.enum(['done', 'not_done']).optional() }),
      response: createPageSchema(InterviewSummary),
    },
    ({ dependencies, user, query }) => listInterviews(dependencies, user.id, query),
  ),
  api.get(
    '/interviews/:interviewId',
    {
      operationId: 'getInterview',
      access: 'candidate',
      topics: ['interviews'],
      params: InterviewParams,
      response: Interview,
    },
    ({ dependencies, user, params }) => getInterview(dependencies, user.id, params.interviewId),
  ),
  api.post(
    '/interviews/:interviewId/finish',
    { ...TRANSITION, operationId: 'finishInterview', summary: 'Needs a take for every answer' },
    async ({ dependencies, user, params }) => {
      await finishInterview(dependencies, user.id, params.interviewId);
      return getInterview(dependencies, user.id, params.interviewId);
    },
  ),
  api.post(
    '/interviews/:interviewId/upload-failure',
    {
      ...TRANSITION,
      operationId: 'failInterviewUpload',
      summary: 'Records that the phone has spent its retries on a finished interview',
    },
    async ({ dependencies, user, params }) => {
      await failInterviewUpload(dependencies, user.id, params.interviewId);
      return getInterview(dependencies, user.id, params.interviewId);
    },
  ),
  api.post(
    '/interviews/:interviewId/retry',
    {
      ...TRANSITION,
      operationId: 'retryInterview',
      summary: 'Resumes a failed interview from what the server holds',
    },
    async ({ dependencies, user, params }) => {
      await retryInterview(dependencies, user.id, params.interviewId);
      return getInterview(dependencies, user.id, params.interviewId);
    },
  ),
  api.delete(
    '/interviews/:interviewId',
    { operationId: 'deleteInterview', access: 'candidate', params: InterviewParams },
    ({ dependencies, user, params }) => deleteInterview(dependencies, user.id, params.interviewId),
  ),
];
