import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { getRoomName, type Audience } from './realtime.ts';

export const ChangeTopic = z
  .enum([
    'account',
    'company',
    'notifications',
    'interviews',
    'reports',
    'openings',
    'applications',
    'shares',
    'pool',
    'downloads',
    'orders',
    'consents',
    'threads',
    'messages',
    'queue',
    'resume',
    'courses',
    'points',
    'rewards',
    'integration',
    'operations',
  ])
  .meta({ id: 'ChangeTopic' });
export type ChangeTopic = z.infer<typeof ChangeTopic>;

/** Payload of the `change` socket event. It holds no data: clients refetch. */
export const Change = z
  .object({ topic: ChangeTopic, id: z.string().optional() })
  .meta({ id: 'Change' });

export function publishChange(
  dependencies: Dependencies,
  audience: Audience,
  topic: ChangeTopic,
  id?: string,
): void {
  dependencies.afterCommit(() => {
    dependencies.realtime.to(getRoomName(audience)).emit('change', { topic, id });
  });
}
