import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { server } from './server.ts';

/** A supertest agent that sends the account's token. Without an account it is signed out. */
export function request(account?, url = server.url) {
  const agent = supertest.agent(url);
  return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
}

/** Resolves to the body of a successful response, and rejects with the error of any other. */
export async function getBody(pendingRequest) {
  const { status, body } = await pendingRequest;
  if (status >= 300) throw new Error(`status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Opens a socket for the current test. `changes` collects its `change` events. */
export async function connectSocket(account, url = server.url) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: account.token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const changes = [];
  socket.on('change', (change) => changes.push(change));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { socket, changes };
}
