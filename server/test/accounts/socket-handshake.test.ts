import { expect, test } from 'vitest';
import { revokeUserSessions } from '../../src/modules/accounts/sessions.ts';
import { createCandidate } from '../support/accounts.ts';
import { connectSocket } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

test('a session revoked during the handshake loses its socket', async () => {
  const candidate = await createCandidate();
  server.dependencies.realtime.use(async (_socket, next) => {
    await revokeUserSessions(server.dependencies, candidate.id);
    next();
  });

  const { socket } = await connectSocket(candidate);

  await expect.poll(() => socket.connected).toBe(false);
});
