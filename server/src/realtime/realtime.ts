import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

export type Realtime = Server;

export type Audience =
  | { userId: string }
  | { companyId: string }
  | { sessionId: string }
  | { role: 'expert' | 'operator' };

export function getRoomName(audience: Audience): string {
  if ('userId' in audience) return `user:${audience.userId}`;
  if ('companyId' in audience) return `company:${audience.companyId}`;
  if ('sessionId' in audience) return `session:${audience.sessionId}`;
  return `role:${audience.role}`;
}

/** Events reach the sockets of every server process through PostgreSQL's NOTIFY. */
export function createRealtime(pool: pg.Pool, logger: Logger): Realtime {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, {
      errorHandler: (err) => logger.warn({ err }, 'real-time adapter error'),
    }),
  });
}
