import type { Dependencies } from '../dependencies.ts';
import { getRoomName, type Audience } from './realtime.ts';

/** Tells the audience's clients that their session has ended, and closes their sockets. */
export function disconnectAudience(dependencies: Dependencies, audience: Audience): void {
  dependencies.afterCommit(() => {
    const sockets = dependencies.realtime.in(getRoomName(audience));
    sockets.emit('signed-out');
    sockets.disconnectSockets();
  });
}

/** Subscribes the open sockets of a user who has just joined a company to its events. */
export function subscribeToCompany(
  dependencies: Dependencies,
  userId: string,
  companyId: string,
): void {
  dependencies.afterCommit(() => {
    dependencies.realtime.in(getRoomName({ userId })).socketsJoin(getRoomName({ companyId }));
  });
}

/** Asks every server process. A process that does not answer counts as having no socket. */
export async function isAudienceConnected(
  { realtime, logger }: Dependencies,
  audience: Audience,
): Promise<boolean> {
  const roomName = getRoomName(audience);
  if (realtime.sockets.adapter.rooms.has(roomName)) return true;
  try {
    const sockets = await realtime.in(roomName).timeout(1000).fetchSockets();
    return sockets.length > 0;
  } catch (err) {
    logger.warn({ err }, 'presence query timed out');
    return false;
  }
}
