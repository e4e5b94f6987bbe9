import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../../http/pagination.ts';
import { api, type Route } from '../../../http/route.ts';
import { StaffInput, StaffMember } from './schemas.ts';
import { addStaffMember, listStaff, removeStaffMember } from './service.ts';

export const staffRoutes: Route[] = [
  api.get(
    '/operator/staff',
    {
      operationId: 'listStaff',
      access: 'operator',
      topics: ['operations'],
      query: PageQuery,
      response: createPageSchema(StaffMember),
    },
    ({ dependencies, query }) => listStaff(dependencies, query),
  ),
  api.post(
    '/operator/staff',
    { operationId: 'addStaffMember', access: 'operator', body: StaffInput, response: StaffMember },
    ({ dependencies, user, body }) => addStaffMember(dependencies, user.id, body),
  ),
  api.delete(
    '/operator/staff/:staffId',
    {
      operationId: 'removeStaffMember',
      access: 'operator',
      params: z.object({ staffId: z.uuid() }),
    },
    ({ dependencies, user, params }) => removeStaffMember(dependencies, user.id, params.staffId),
  ),
];
