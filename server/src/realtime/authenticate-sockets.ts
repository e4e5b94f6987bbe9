import type { Socket } from 'socket.io';
import type { Dependencies } from '../dependencies.ts';
import { authenticateToken, type SessionPrincipal } from '../modules/accounts/sessions.ts';
import { getRoomName, type Audience } from './realtime.ts';

function listAudiences(user: SessionPrincipal): Audience[] {
  const audiences: Audience[] = [{ userId: user.id }, { sessionId: user.sessionId }];
  if (user.companyId !== null) audiences.push({ companyId: user.companyId });
  if (user.role === 'expert' || user.role === 'operator') audiences.push({ role: user.role });
  return audiences;
}

/** Calls `onRefused` unless the socket's token is valid. Returns whether the rooms were joined. */
async function joinRooms(
  dependencies: Dependencies,
  socket: Socket,
  onRefused: () => void,
): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  try {
    const user = typeof token === 'string' && (await authenticateToken(dependencies, token));
    if (user) await socket.join(listAudiences(user).map(getRoomName));
    else onRefused();
    return Boolean(user);
  } catch (err) {
    dependencies.logger.warn({ err }, 'socket authentication failed');
    // Clients reconnect after a closed transport, but not after a middleware error.
    socket.conn.close();
    return false;
  }
}

export function authenticateSockets(dependencies: Dependencies): void {
  dependencies.realtime.use(async (socket, next) => {
    if (await joinRooms(dependencies, socket, () => next(new Error('unauthorized')))) next();
  });
  // A revocation or a new company membership that commits during the handshake does not reach the
  // socket, which is not connected yet. So the token is checked once more.
  dependencies.realtime.on('connection', (socket) =>
    joinRooms(dependencies, socket, () => {
      socket.emit('signed-out');
      socket.disconnect();
    }),
  );
}
