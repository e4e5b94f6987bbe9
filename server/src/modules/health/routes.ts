import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';

const Health = z.object({ status: z.literal('ok') });

export const healthRoutes: Route[] = [
  api.get(
    '/healthz',
    { operationId: 'checkHealth', access: 'public', response: Health },
    () => ({ status: 'ok' }) as const,
  ),
];
