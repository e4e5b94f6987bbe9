import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { User } from '../accounts/schemas.ts';
import {
  approveJoinRequest,
  cancelJoinRequest,
  declineJoinRequest,
  fileDispute,
  getJoinOptions,
  requestToJoin,
} from './joining.ts';
import { getTeam, removeMember, setMemberRole } from './members.ts';
import {
  DisputeInput,
  JoinOptions,
  JoinRequestInput,
  SeatRequest,
  Team,
  TeamRole,
} from './schemas.ts';
import { acceptSeat, addSeat, cancelSeat, declineSeat } from './seats.ts';

const MemberParams = z.object({ userId: z.uuid() });
const SeatParams = z.object({ seatId: z.uuid() });
const JoinRequestParams = z.object({ joinRequestId: z.uuid() });

const memberRoutes: Route[] = [
  api.get(
    '/team',
    {
      operationId: 'getTeam',
      access: 'companyMember',
      topics: ['company', 'account'],
      response: Team,
    },
    ({ dependencies, user }) => getTeam(dependencies, user),
  ),
  api.post(
    '/team/seats',
    { operationId: 'addSeat', access: 'companyAdmin', body: SeatRequest },
    ({ dependencies, user, body }) => addSeat(dependencies, user, body),
  ),
  api.delete(
    '/team/seats/:seatId',
    { operationId: 'cancelSeat', access: 'companyAdmin', params: SeatParams },
    ({ dependencies, user, params }) => cancelSeat(dependencies, user.companyId, params.seatId),
  ),
  api.put(
    '/team/members/:userId/role',
    {
      operationId: 'setMemberRole',
      access: 'companyAdmin',
      params: MemberParams,
      body: z.object({ role: TeamRole }),
    },
    ({ dependencies, user, params, body }) =>
      setMemberRole(dependencies, user.companyId, params.userId, body.role),
  ),
  api.delete(
    '/team/members/:userId',
    { operationId: 'removeMember', access: 'companyAdmin', params: MemberParams },
    ({ dependencies, user, params }) => removeMember(dependencies, user.companyId, params.userId),
  ),
  api.post(
    '/team/leave',
    {
      operationId: 'leaveCompany',
      summary: 'Also open to a member of a suspended company.',
      access: 'employer',
    },
    ({ dependencies, user }) =>
      user.companyId && removeMember(dependencies, user.companyId, user.id),
  ),
  api.post(
    '/team/join-requests/:joinRequestId/approve',
    { operationId: 'approveJoinRequest', access: 'companyAdmin', params: JoinRequestParams },
    ({ dependencies, user, params }) =>
      approveJoinRequest(dependencies, user.companyId, params.joinRequestId),
  ),
  api.post(
    '/team/join-requests/:joinRequestId/decline',
    { operationId: 'declineJoinRequest', access: 'companyAdmin', params: JoinRequestParams },
    ({ dependencies, user, params }) =>
      declineJoinRequest(dependencies, user.companyId, params.joinRequestId),
  ),
];

const joiningRoutes: Route[] = [
  api.get(
    '/join-options',
    {
      operationId: 'getJoinOptions',
      access: 'employer',
      topics: ['company'],
      response: JoinOptions,
    },
    ({ dependencies, user }) => getJoinOptions(dependencies, user),
  ),
  api.post(
    '/seats/:seatId/accept',
    { operationId: 'acceptSeat', access: 'employer', params: SeatParams, response: User },
    ({ dependencies, user, params }) => acceptSeat(dependencies, user, params.seatId),
  ),
  api.post(
    '/seats/:seatId/decline',
    { operationId: 'declineSeat', access: 'employer', params: SeatParams },
    ({ dependencies, user, params }) => declineSeat(dependencies, user, params.seatId),
  ),
  api.put(
    '/join-request',
    { operationId: 'requestToJoin', access: 'employer', body: JoinRequestInput },
    ({ dependencies, user, body }) => requestToJoin(dependencies, user, body),
  ),
  api.delete(
    '/join-request',
    { operationId: 'cancelJoinRequest', access: 'employer' },
    ({ dependencies, user }) => cancelJoinRequest(dependencies, user.id),
  ),
  api.post(
    '/credit-code-disputes',
    { operationId: 'fileDispute', access: 'employer', body: DisputeInput },
    ({ dependencies, user, body }) => fileDispute(dependencies, user, body),
  ),
];

export const teamRoutes: Route[] = [...memberRoutes, ...joiningRoutes];
