import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { api, type Route } from '../../http/route.ts';

const Health = z.object({ status: z.literal('ok') });
const HEALTHY = { status: 'ok' } as const;

async function assertReady({ db, videoStore, logger }: Dependencies): Promise<void> {
  try {
    await Promise.all([db.execute(sql`select 1`), videoStore.assertWritable()]);
  } catch (err) {
    logger.warn({ err }, 'readiness check failed');
    throw new HttpError(503, 'service_unavailable', 'the database or the store is unavailable');
  }
}

export const healthRoutes: Route[] = [
  api.get(
    '/healthz',
    {
      operationId: 'checkHealth',
      summary: 'Answers once the process has migrated and is serving',
      access: 'public',
      response: Health,
    },
    () => HEALTHY,
  ),
  api.get(
    '/readyz',
    {
      operationId: 'checkReadiness',
      summary: 'Also checks the database and the storage directory',
      access: 'public',
      response: Health,
    },
    async ({ dependencies }) => {
      await assertReady(dependencies);
      return HEALTHY;
    },
  ),
];
