import { createPageSchema } from '../../../http/pagination.ts';
import { api, type Route } from '../../../http/route.ts';
import { AuditEntry, AuditQuery } from './schemas.ts';
import { listAuditEntries } from './service.ts';

export const auditRoutes: Route[] = [
  api.get(
    '/operator/audit-entries',
    {
      operationId: 'listAuditEntries',
      access: 'operator',
      topics: ['operations'],
      query: AuditQuery,
      response: createPageSchema(AuditEntry),
    },
    ({ dependencies, query }) => listAuditEntries(dependencies, query),
  ),
];
