import { QueryClient } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';

import { connectRealtime } from '../src/api/realtime';

const socket = Object.assign(new EventEmitter(), {
  connect: () => socket.emit('connect_error', new Error('unauthorized')),
});
vi.mock('socket.io-client', () => ({ io: () => socket }));

test('signs out when the server disconnects a revoked session without an event', () => {
  const onSignedOut = vi.fn();
  connectRealtime({ baseUrl: '', token: 'revoked', queryClient: new QueryClient(), onSignedOut });

  socket.emit('disconnect', 'io server disconnect');

  expect(onSignedOut).toHaveBeenCalledOnce();
});
