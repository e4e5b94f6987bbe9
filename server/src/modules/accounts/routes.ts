import { api, type Route } from '../../http/route.ts';
import { createCompany, getCompany, updateCompany } from './companies.ts';
import {
  CodeRequest,
  Company,
  CompanySetup,
  CompanyUpdate,
  SentCode,
  Session,
  User,
  UserUpdate,
  VerifyRequest,
} from './schemas.ts';
import { signIn, updateUser } from './service.ts';
import { revokeSession } from './sessions.ts';
import { requestCode } from './sign-in-codes.ts';

export const accountRoutes: Route[] = [
  api.post(
    '/auth/request-code',
    { operationId: 'requestCode', access: 'public', body: CodeRequest, response: SentCode },
    ({ dependencies, body, request }) => requestCode(dependencies, body, request.ip ?? ''),
  ),
  api.post(
    '/auth/verify',
    { operationId: 'verifyCode', access: 'public', body: VerifyRequest, response: Session },
    ({ dependencies, body }) => signIn(dependencies, body),
  ),
  api.post(
    '/auth/sign-out',
    { operationId: 'signOut', access: 'authenticated' },
    ({ dependencies, user }) => revokeSession(dependencies, user.sessionId),
  ),
  api.get(
    '/me',
    { operationId: 'getMe', access: 'authenticated', topics: ['account'], response: User },
    ({ user }) => user,
  ),
  api.patch(
    '/me',
    { operationId: 'updateMe', access: 'authenticated', body: UserUpdate, response: User },
    ({ dependencies, user, body }) => updateUser(dependencies, user, body),
  ),
  api.post(
    '/company',
    { operationId: 'createCompany', access: 'employer', body: CompanySetup, response: Company },
    ({ dependencies, user, body }) => createCompany(dependencies, user.id, body),
  ),
  api.get(
    '/company',
    { operationId: 'getMyCompany', access: 'employer', topics: ['company'], response: Company },
    ({ dependencies, user }) => getCompany(dependencies, user.companyId),
  ),
  api.put(
    '/company',
    {
      operationId: 'updateCompany',
      summary:
        'A new name removes the verified badge until an operator verifies the company again.',
      access: 'companyAdmin',
      body: CompanyUpdate,
      response: Company,
    },
    ({ dependencies, user, body }) => updateCompany(dependencies, user.companyId, body),
  ),
];
