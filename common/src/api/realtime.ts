import type { QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import type { ChangeTopic } from './generated';
import { invalidateTopics, refetchChangedQueries } from './queryClient';

interface RealtimeOptions {
  baseUrl: string;
  token: string;
  queryClient: QueryClient;
  onSignedOut: () => void;
}

/** Keeps queryClient current with the server's change events. Returns a function that disconnects. */
export function connectRealtime({
  baseUrl,
  token,
  queryClient,
  onSignedOut,
}: RealtimeOptions): () => void {
  const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true });

  // Events are not replayed, so anything may have changed before this connection was made.
  socket.on('connect', () => void refetchChangedQueries(queryClient));
  socket.on('change', ({ topic }: { topic: ChangeTopic }) => {
    void invalidateTopics(queryClient, [topic]);
  });
  socket.on('signed-out', onSignedOut);
  // The server's disconnect can overtake its signed-out event, and socket.io does not reconnect after
  // one by itself. The new handshake then decides whether the session still holds.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  // A token that was revoked while no socket was open is refused at the handshake.
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') onSignedOut();
  });

  return () => {
    socket.disconnect();
  };
}
