import { EventEmitter } from 'node:events';

/** Events emitted here reach the app as if the server had sent them. */
export const serverEvents = new EventEmitter();

export function io(): unknown {
  return {
    on: (event: string, listener: () => void) => serverEvents.on(event, listener),
    disconnect: () => serverEvents.removeAllListeners(),
  };
}
