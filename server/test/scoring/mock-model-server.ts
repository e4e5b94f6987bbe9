import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type Responder = (response: ServerResponse) => void;

interface RecordedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer<ArrayBuffer>;
}

/** Starts a loopback server that records its requests and stops when the test ends. */
export async function startMockModelServer(respond: Responder) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const body = Buffer.from(await buffer(request));
    requests.push({ path: request.url, headers: request.headers, body });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function respondWithJson(body: unknown, status = 200): Responder {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Transport failures that both adapters must report. */
export const TRANSPORT_FAILURES: { title: string; respond: Responder; expected: object }[] = [
  {
    title: 'HTTP 429',
    respond: respondWithJson({ error: { message: 'busy' } }, 429),
    expected: { code: 'http_status', httpStatus: 429 },
  },
  {
    title: 'HTTP 500',
    respond: respondWithJson({ error: { message: 'out of memory' } }, 500),
    expected: { code: 'http_status', httpStatus: 500 },
  },
  {
    title: 'a redirect',
    respond: (response) => response.writeHead(307, { Location: '/other' }).end(),
    expected: { code: 'http_status', httpStatus: 307 },
  },
  {
    title: 'a connection that closes in the middle of the body',
    respond: (response) =>
      response.writeHead(200, { 'Content-Length': 500 }).write('{"te', () => response.destroy()),
    expected: { code: 'connection_failed' },
  },
  {
    title: 'an HTML body',
    respond: (response) => response.end('<html>Sign in</html>'),
    expected: { code: 'malformed_response' },
  },
  {
    title: 'JSON of another protocol',
    respond: respondWithJson({ status: 'ok' }),
    expected: { code: 'malformed_response' },
  },
];
