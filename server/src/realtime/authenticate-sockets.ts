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

async function joinRooms(dependencies: Dependencies, socket: Socket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  const user = typeof token === 'string' && (await authenticateToken(dependencies, token));
  if (!user) return false;
  await socket.join(listAudiences(user).map(getRoomName));
  return true;
}

export function authenticateSockets(dependencies: Dependencies): void {
  dependencies.realtime.use((socket, next) => {
    joinRooms(dependencies, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : new Error('unauthorized')),
      (err: unknown) => {
        dependencies.logger.warn({ err }, 'socket authentication failed');
        // Clients reconnect after a closed transport, but not after a middleware error.
        socket.conn.close();
      },
    );
  });
}
