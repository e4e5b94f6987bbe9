import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { deleteAccount } from '../../workflows/delete-account.ts';
import { exportAccount } from '../../workflows/export-account.ts';

export const privacyRoutes: Route[] = [
  api.get(
    '/me/export',
    {
      operationId: 'exportMyData',
      access: 'authenticated',
      response: z.record(z.string(), z.unknown()),
    },
    ({ dependencies, user }) => exportAccount(dependencies, user),
  ),
  api.delete(
    '/me',
    { operationId: 'deleteMe', access: 'authenticated' },
    ({ dependencies, user }) => deleteAccount(dependencies, user),
  ),
];
